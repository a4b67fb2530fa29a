import { readFileSync } from 'node:fs';
import path from 'node:path';
import { applySpeedSample, canConfirmParking, createMotionState, getMotionStatus } from './motion';

const { REFERENCE_DATA_DIR } = process.env;
const FAST_SPEED_MPS = 15 / 3.6;
const EVALUATION_INTERVAL_MS = 500;
const DEGRADED_TRACE = 'car-city-degraded-android';
const CAR_TRACES = [
  'car-city-android',
  'car-city-control-ios',
  DEGRADED_TRACE,
  'car-city-ios',
  'car-freeway-android',
  'car-freeway-ios',
];
const OTHER_TRACES = ['stationary-android', 'stationary-ios', 'walking-ios'];

/** Returns the status at each sample of a recording, and every 500 ms until the next one. */
function replayTrace(name) {
  const filePath = path.join(REFERENCE_DATA_DIR, 'traces', `${name}.json`);
  const { samples } = JSON.parse(readFileSync(filePath, 'utf8'));
  const evaluations = [];
  let state = createMotionState(0);

  samples.forEach(({ elapsedMs, speedMps, accuracyM }, index) => {
    const sample = { timestampMs: elapsedMs, speedMps: speedMps < 0 ? null : speedMps, accuracyM };
    const nextSampleMs = samples[index + 1]?.elapsedMs ?? elapsedMs + 1;
    state = applySpeedSample(state, sample, elapsedMs);
    for (let nowMs = elapsedMs; nowMs < nextSampleMs; nowMs += EVALUATION_INTERVAL_MS) {
      const status = getMotionStatus(state, nowMs);
      evaluations.push({ nowMs, status, isFast: speedMps > FAST_SPEED_MPS });
    }
  });
  return evaluations;
}

const describeWithTraces = REFERENCE_DATA_DIR ? describe : describe.skip;

describeWithTraces('recordings of real phones', () => {
  it.each(CAR_TRACES)('locks %s within 6 s of the first fast sample', name => {
    const evaluations = replayTrace(name);

    const firstFast = evaluations.find(({ isFast }) => isFast);
    const firstMoving = evaluations.find(({ status }) => status === 'moving');

    expect(firstMoving.nowMs - firstFast.nowMs).toBeLessThanOrEqual(6000);
  });

  it.each(OTHER_TRACES)('never locks %s', name => {
    expect(replayTrace(name).map(({ status }) => status)).not.toContain('moving');
  });

  it.each(CAR_TRACES)('never offers parking in %s while the last report is fast', name => {
    const offers = replayTrace(name).filter(
      ({ status, isFast }) => isFast && canConfirmParking(status),
    );

    expect(offers).toEqual([]);
  });

  it('reports location as unavailable for minutes in the degraded recording', () => {
    const evaluations = replayTrace(DEGRADED_TRACE).filter(
      ({ status }) => status === 'unavailable',
    );

    expect(evaluations.length * EVALUATION_INTERVAL_MS).toBeGreaterThan(120_000);
  });
});
