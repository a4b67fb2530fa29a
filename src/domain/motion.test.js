import fc from 'fast-check';
import { applySpeedSample, canConfirmParking, createMotionState, getMotionStatus } from './motion';

/** Returns one sample for each second from startS to endS. */
function createSamples(startS, endS, speedKph, accuracyM = 5) {
  return Array.from({ length: endS - startS + 1 }, (_, index) => ({
    timestampMs: (startS + index) * 1000,
    speedMps: speedKph === null ? null : speedKph / 3.6,
    accuracyM,
  }));
}

function getStatusAt(nowS, ...sampleLists) {
  const state = sampleLists
    .flat()
    .reduce(
      (current, sample) => applySpeedSample(current, sample, sample.timestampMs),
      createMotionState(0),
    );
  return getMotionStatus(state, nowS * 1000);
}

describe('moving', () => {
  it('starts after 5 s above 15 km/h', () => {
    expect(getStatusAt(5, createSamples(0, 5, 15.1))).toBe('moving');
  });

  it('does not start after 4 s', () => {
    expect(getStatusAt(5, createSamples(0, 4, 90))).toBe('indeterminate');
  });

  it('does not start at exactly 15 km/h', () => {
    expect(getStatusAt(9, createSamples(0, 9, 15))).toBe('indeterminate');
  });

  it('restarts the count after a slower sample', () => {
    const samples = [createSamples(0, 3, 30), createSamples(4, 4, 10), createSamples(5, 9, 30)];

    expect(getStatusAt(9, ...samples)).toBe('indeterminate');
  });

  it.each([
    [5, 'moving'],
    [6, 'indeterminate'],
  ])('treats two fast samples %i s apart as %s', (gapS, expectedStatus) => {
    const samples = [createSamples(0, 0, 30), createSamples(gapS, gapS, 30)];

    expect(getStatusAt(gapS, ...samples)).toBe(expectedStatus);
  });

  it('accepts fast samples of any accuracy', () => {
    expect(getStatusAt(5, createSamples(0, 5, 30, 400))).toBe('moving');
  });

  it('starts when the fixes are ahead of the clock', () => {
    const state = createSamples(600, 605, 30).reduce(
      (current, sample, index) => applySpeedSample(current, sample, index * 1000),
      createMotionState(0),
    );

    expect(getMotionStatus(state, 5000)).toBe('moving');
  });
});

describe('stationary', () => {
  it.each([
    [9, 'indeterminate'],
    [10, 'stationary'],
  ])('treats %i s under 2 km/h as %s', (durationS, expectedStatus) => {
    expect(getStatusAt(durationS, createSamples(0, durationS, 1.9))).toBe(expectedStatus);
  });

  it('does not start at exactly 2 km/h', () => {
    expect(getStatusAt(30, createSamples(0, 30, 2))).toBe('indeterminate');
  });

  it('starts when no sample follows a slow one', () => {
    expect(getStatusAt(10, createSamples(0, 0, 0))).toBe('stationary');
  });

  it('ends with the first sample at walking pace', () => {
    expect(getStatusAt(21, createSamples(0, 20, 0), createSamples(21, 21, 4))).toBe(
      'indeterminate',
    );
  });
});

describe('unavailable', () => {
  it.each([
    [19, 'indeterminate'],
    [20, 'unavailable'],
  ])('treats %i s without a sample as %s', (nowS, expectedStatus) => {
    expect(getStatusAt(nowS)).toBe(expectedStatus);
  });

  it.each([
    [59, 'indeterminate'],
    [60, 'unavailable'],
  ])('treats %i s after a fast sample as %s', (gapS, expectedStatus) => {
    expect(getStatusAt(10 + gapS, createSamples(0, 10, 80))).toBe(expectedStatus);
  });
});

describe('applySpeedSample', () => {
  it.each([
    ['an unknown speed', { timestampMs: 9000, speedMps: null, accuracyM: 5 }],
    [
      'a slow fix that is less accurate than 50 m',
      { timestampMs: 9000, speedMps: 0, accuracyM: 51 },
    ],
    ['a stale fix', { timestampMs: 1000, speedMps: 20, accuracyM: 5 }],
  ])('ignores %s', (description, sample) => {
    const state = createMotionState(0);

    expect(applySpeedSample(state, sample, 9000)).toBe(state);
  });
});

it('never allows parking within 10 s of a sample above 15 km/h', () => {
  const speedKph = fc.option(fc.constantFrom(0, 1, 5, 40));
  const createRun = (speeds, startS) =>
    speeds.flatMap((speed, index) => createSamples(startS + index, startS + index, speed));

  fc.assert(
    fc.property(
      fc.array(speedKph, { maxLength: 30 }),
      fc.array(speedKph, { maxLength: 10 }),
      (speedsBefore, speedsAfter) => {
        const samples = [createRun(speedsBefore, 0), createRun([16, ...speedsAfter], 30)];
        expect(canConfirmParking(getStatusAt(40, ...samples))).toBe(false);
      },
    ),
    { seed: 1 },
  );
});
