import { findInvalidReflectionField, isOnlyCompletion, isReflectionPending } from './reflections';

describe('findInvalidReflectionField', () => {
  it('requires a rating', () => {
    expect(findInvalidReflectionField({ comfort: null, note: '' })).toBe('comfort');
  });

  it('accepts a note of 280 code points', () => {
    expect(findInvalidReflectionField({ comfort: 1, note: '🚗'.repeat(280) })).toBeNull();
  });

  it('rejects a note of 281 code points', () => {
    expect(findInvalidReflectionField({ comfort: 1, note: 'é'.repeat(281) })).toBe('note');
  });
});

describe('isOnlyCompletion', () => {
  const completion = { id: 'first', stepId: 'step', comfort: 4, outcome: 'complete' };

  it.each([
    ['a repeat', { outcome: 'repeat' }, true],
    ['the completion of another step', { stepId: 'other' }, true],
    ['a second completion', {}, false],
  ])('accounts for %s', (description, fields, expectedResult) => {
    const driveSessions = [{ ...completion, id: 'second', ...fields }, completion];

    expect(isOnlyCompletion(completion, driveSessions)).toBe(expectedResult);
  });
});

describe('isReflectionPending', () => {
  const driveSession = {
    startedAt: '2027-01-08T08:00:00.000Z',
    parkedConfirmedAt: '2027-01-08T10:00:00.000Z',
  };

  it.each([
    ['2027-01-09T09:59:00Z', true],
    ['2027-01-09T10:00:00Z', false],
  ])('lasts 24 hours from parking (%s)', (now, expectedResult) => {
    expect(isReflectionPending(driveSession, new Date(now))).toBe(expectedResult);
  });
});
