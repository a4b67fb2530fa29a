import { deriveLadder, getLadderProgress, getNextOrder, planStepMove } from './ladder';

const STEPS = [
  { id: 'a', level: 1, order: 0 },
  { id: 'b', level: 1, order: 1 },
  { id: 'c', level: 3, order: 4 },
];

function createReflection(stepId, outcome, reflectedAt = '2027-01-05T10:00:00.000Z') {
  return { stepId, outcome, comfort: 3, reflectedAt };
}

describe('deriveLadder', () => {
  it('marks only activeStepId as active', () => {
    const ladder = deriveLadder(STEPS, [], 'b');

    expect(ladder.map(step => step.status)).toEqual(['planned', 'active', 'planned']);
  });

  it('counts the reflections that chose repeat as attempts', () => {
    const driveSessions = ['complete', 'repeat', 'repeat'].map(outcome =>
      createReflection('a', outcome),
    );

    expect(deriveLadder(STEPS, driveSessions, null)[0].attempts).toBe(2);
  });

  it('ignores a drive session without a reflection', () => {
    const [step] = deriveLadder(STEPS, [{ stepId: 'a', comfort: null, outcome: null }], null);

    expect(step).toMatchObject({ status: 'planned', attempts: 0, completedAt: null });
  });

  it('keeps a step completed when it is practised again', () => {
    const driveSessions = [createReflection('a', 'repeat'), createReflection('a', 'complete')];

    expect(deriveLadder(STEPS, driveSessions, 'a')[0].status).toBe('completed');
  });

  it('takes completedAt from the first completion', () => {
    const driveSessions = [
      createReflection('a', 'complete', '2027-01-07T10:00:00.000Z'),
      createReflection('a', 'complete', '2027-01-02T10:00:00.000Z'),
    ];

    const [step] = deriveLadder(STEPS, driveSessions, null);

    expect(step.completedAt).toBe('2027-01-02T10:00:00.000Z');
  });
});

describe('getLadderProgress', () => {
  it('does not count the completion of a deleted step', () => {
    const driveSessions = [createReflection('a', 'complete'), createReflection('x', 'complete')];

    const progress = getLadderProgress(deriveLadder(STEPS, driveSessions, null));

    expect(progress).toEqual({ completedCount: 1, stepCount: 3 });
  });
});

describe('getNextOrder', () => {
  it('follows the highest order of the level', () => {
    expect(getNextOrder(STEPS, 3)).toBe(5);
  });

  it('starts an empty level at 0', () => {
    expect(getNextOrder(STEPS, 2)).toBe(0);
  });
});

describe('planStepMove', () => {
  it('swaps two steps of one level', () => {
    expect(planStepMove(STEPS, 'a', 1)).toEqual([
      { id: 'b', level: 1, order: 0 },
      { id: 'a', level: 1, order: 1 },
    ]);
  });

  it('gives a step the level of the neighbour that it passes', () => {
    expect(planStepMove(STEPS, 'c', -1)).toEqual([
      { id: 'a', level: 1, order: 0 },
      { id: 'c', level: 1, order: 1 },
      { id: 'b', level: 1, order: 2 },
    ]);
  });

  it('changes nothing at the end of the ladder', () => {
    expect(planStepMove(STEPS, 'c', 1)).toEqual([]);
  });

  it('changes nothing for a deleted step', () => {
    expect(planStepMove(STEPS, 'x', 1)).toEqual([]);
  });
});
