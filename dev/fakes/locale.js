export function createFakeLocale() {
  let region = 'US';
  let is24Hour = false;
  let { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

  return {
    getRegion: () => region,
    uses24HourClock: () => is24Hour,
    getTimeZone: () => timeZone,

    setRegion(value) {
      region = value;
    },
    set24HourClock(value) {
      is24Hour = value;
    },
    setTimeZone(value) {
      timeZone = value;
    },
  };
}
