// Jest gives a test a copy of process, whose env does not reach Node's Date.
const { env } = process.getBuiltinModule('node:process');

const SYSTEM_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

export function setTimeZone(timeZone) {
  env.TZ = timeZone;
}

export function restoreTimeZone() {
  setTimeZone(SYSTEM_TIME_ZONE);
}
