const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;

/**
 * The delay doubles with each failure. Its upper half is random, so that phones do not retry
 * together after an outage.
 * @param {number} failureCount At least 1.
 */
export function getBackoffDelayMs(failureCount) {
  const ceilingMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return (ceilingMs * (1 + Math.random())) / 2;
}
