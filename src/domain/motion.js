const KPH_PER_MPS = 3.6;
const MOVING_SPEED_KPH = 15;
const STATIONARY_SPEED_KPH = 2;
const MAX_ACCURACY_M = 50;
const MAX_SAMPLE_AGE_MS = 5_000;
const MAX_SAMPLE_GAP_MS = 5_000;
const MOVING_DURATION_MS = 5_000;
const STATIONARY_DURATION_MS = 10_000;
const SIGNAL_TIMEOUT_MS = 20_000;
// A signal that is lost at speed usually means a tunnel.
const SIGNAL_TIMEOUT_AT_SPEED_MS = 60_000;

/**
 * @typedef {object} MotionState
 * @property {number} lastSampleMs Time of the last valid sample, or the start of the measurement.
 * @property {number | null} fastSinceMs Start of the current run of samples above 15 km/h.
 * @property {number | null} slowSinceMs Start of the current run of samples under 2 km/h.
 */

/** @returns {MotionState} */
export function createMotionState(nowMs) {
  return { lastSampleMs: nowMs, fastSinceMs: null, slowSinceMs: null };
}

/**
 * @param {MotionState} state
 * @param {import('../services/types').SpeedSample} sample An invalid sample leaves state unchanged.
 * @returns {MotionState}
 */
export function applySpeedSample(state, { timestampMs, speedMps, accuracyM }, nowMs) {
  const isFast = speedMps > MOVING_SPEED_KPH / KPH_PER_MPS;
  const isSlow = speedMps < STATIONARY_SPEED_KPH / KPH_PER_MPS;
  const isFresh = nowMs - timestampMs <= MAX_SAMPLE_AGE_MS;
  const isValid = isFresh && speedMps !== null && (isFast || accuracyM <= MAX_ACCURACY_M);
  if (!isValid) {
    return state;
  }

  // A fix carries satellite time, which can be ahead of the phone's clock.
  const sampleMs = Math.min(timestampMs, nowMs);
  const hasGap = sampleMs - state.lastSampleMs > MAX_SAMPLE_GAP_MS;
  const previousFastSinceMs = hasGap ? null : state.fastSinceMs;
  return {
    lastSampleMs: sampleMs,
    fastSinceMs: isFast ? (previousFastSinceMs ?? sampleMs) : null,
    slowSinceMs: isSlow ? (state.slowSinceMs ?? sampleMs) : null,
  };
}

/**
 * @param {MotionState} state
 * @returns {'moving' | 'stationary' | 'unavailable' | 'indeterminate'}
 */
export function getMotionStatus({ lastSampleMs, fastSinceMs, slowSinceMs }, nowMs) {
  const sampleAgeMs = nowMs - lastSampleMs;
  const isFast = fastSinceMs !== null;
  const isSustained = isFast && lastSampleMs - fastSinceMs >= MOVING_DURATION_MS;

  if (isSustained && sampleAgeMs <= MAX_SAMPLE_GAP_MS) {
    return 'moving';
  }
  // An iPhone at rest stops reporting, so the run continues without samples.
  if (slowSinceMs !== null && nowMs - slowSinceMs >= STATIONARY_DURATION_MS) {
    return 'stationary';
  }
  const timeoutMs = isFast ? SIGNAL_TIMEOUT_AT_SPEED_MS : SIGNAL_TIMEOUT_MS;
  return sampleAgeMs >= timeoutMs ? 'unavailable' : 'indeterminate';
}

export function canConfirmParking(motionStatus) {
  return motionStatus === 'stationary' || motionStatus === 'unavailable';
}
