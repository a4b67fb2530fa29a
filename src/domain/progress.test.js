import { isReturningAfterAbsence, listSituationTotals } from './progress';

describe('isReturningAfterAbsence', () => {
  const now = new Date(2027, 0, 31, 12);
  const createSessions = (...dates) => dates.map(date => ({ startedAt: date.toISOString() }));
  const oldSessions = createSessions(new Date(2027, 0, 1, 12));
  const recentSessions = createSessions(new Date(2027, 0, 2, 12));

  it.each([
    ['true 30 days after the last drive', oldSessions, [], true],
    ['false 29 days after the last drive', recentSessions, [], false],
    ['false when an exercise is more recent', oldSessions, recentSessions, false],
    ['false without a history', [], [], false],
  ])('is %s', (_, driveSessions, exerciseSessions, expectedResult) => {
    expect(isReturningAfterAbsence({ driveSessions, exerciseSessions, now })).toBe(expectedResult);
  });
});

describe('listSituationTotals', () => {
  it('counts each situation separately', () => {
    const ladder = [
      { situation: 'bridges', status: 'completed' },
      { situation: 'bridges', status: 'active' },
      { situation: 'rain', status: 'planned' },
    ];

    expect(listSituationTotals(ladder, [{ situation: 'bridges' }])).toEqual([
      { situation: 'bridges', completedCount: 1, stepCount: 2, reflectionCount: 1 },
      { situation: 'rain', completedCount: 0, stepCount: 1, reflectionCount: 0 },
    ]);
  });

  it('keeps a situation whose steps were deleted', () => {
    expect(listSituationTotals([], [{ situation: 'night' }])).toMatchObject([
      { situation: 'night', reflectionCount: 1 },
    ]);
  });
});
