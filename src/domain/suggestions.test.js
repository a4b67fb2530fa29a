import { getMaxSuggestedLevel, getNextDrive, getStepAdvice, suggestTemplates } from './suggestions';

function createCompletion(level, comfort, fields) {
  return {
    stepId: 'completed',
    situation: 'bridges',
    outcome: 'complete',
    level,
    comfort,
    ...fields,
  };
}

function createStep(id, level, fields) {
  return { id, level, situation: 'bridges', status: 'planned', ...fields };
}

describe('getMaxSuggestedLevel', () => {
  it.each([
    ['no history', [], 1],
    ['a completion with comfort 3', [createCompletion(1, 3)], 1],
    ['a completion with comfort 4', [createCompletion(1, 4)], 2],
    ['a repeat with comfort 5', [createCompletion(1, 5, { outcome: 'repeat' })], 1],
    ['a completion in another situation', [createCompletion(4, 5, { situation: 'rain' })], 1],
    ['a lower completion after a higher one', [createCompletion(1, 5), createCompletion(4, 4)], 5],
    ['a completion of the last level', [createCompletion(10, 5)], 10],
  ])('follows %s', (description, driveSessions, expectedLevel) => {
    expect(getMaxSuggestedLevel('bridges', driveSessions)).toBe(expectedLevel);
  });
});

describe('suggestTemplates', () => {
  const templates = [
    ...[1, 1, 1, 2, 3].map((level, index) => createStep(`bridge${index}`, level)),
    createStep('rain', 1, { situation: 'rain' }),
  ];

  function suggestIds(input) {
    const defaults = { templates, situation: 'bridges', steps: [], driveSessions: [] };
    return suggestTemplates({ ...defaults, ...input }).map(template => template.id);
  }

  it('starts with the first level of the situation', () => {
    expect(suggestIds()).toEqual(['bridge0', 'bridge1', 'bridge2']);
  });

  it('omits a template that is on the ladder', () => {
    expect(suggestIds({ steps: [{ templateId: 'bridge1' }] })).toEqual(['bridge0', 'bridge2']);
  });

  it('goes one level above a comfortable completion', () => {
    const ids = suggestIds({ driveSessions: [createCompletion(1, 4)] });

    expect(ids).toEqual(['bridge1', 'bridge2', 'bridge3']);
  });
});

describe('getNextDrive', () => {
  const completed = createStep('completed', 2, { status: 'completed' });
  const sameLevel = createStep('sameLevel', 2);
  const higher = createStep('higher', 3);

  function chooseDrive(input) {
    const defaults = { driveSessions: [], activeStepId: null, situations: ['bridges'] };
    return getNextDrive({ ...defaults, ...input });
  }

  it('prefers the active step to a lower planned one', () => {
    const nextDrive = chooseDrive({ ladder: [sameLevel, higher], activeStepId: 'higher' });

    expect(nextDrive).toEqual({ kind: 'active', step: higher });
  });

  it('takes the lowest planned step within the chosen situations', () => {
    const ladder = [createStep('rain', 1, { situation: 'rain' }), completed, sameLevel, higher];

    expect(chooseDrive({ ladder })).toEqual({ kind: 'planned', step: sameLevel });
  });

  it('offers a higher step after a completion with comfort 4', () => {
    const nextDrive = chooseDrive({
      ladder: [completed, higher],
      driveSessions: [createCompletion(2, 4)],
    });

    expect(nextDrive).toEqual({ kind: 'planned', step: higher });
  });

  it('only lists a higher step after a completion with comfort 3', () => {
    const nextDrive = chooseDrive({
      ladder: [completed, higher],
      driveSessions: [createCompletion(2, 3)],
    });

    expect(nextDrive).toMatchObject({ kind: 'sameLevel', step: completed, higherStep: higher });
  });

  it('offers a planned step of the same level after a completion with comfort 3', () => {
    const nextDrive = chooseDrive({
      ladder: [completed, sameLevel, higher],
      driveSessions: [createCompletion(2, 3)],
    });

    expect(nextDrive).toEqual({ kind: 'planned', step: sameLevel });
  });

  it('does not raise the level because of comfort in another situation', () => {
    const driveSessions = [
      createCompletion(1, 5, { stepId: 'rain', situation: 'rain' }),
      createCompletion(2, 3),
    ];

    expect(chooseDrive({ ladder: [completed, higher], driveSessions }).kind).toBe('sameLevel');
  });

  it('keeps the level when the completed step was deleted', () => {
    const nextDrive = chooseDrive({ ladder: [higher], driveSessions: [createCompletion(2, 3)] });

    expect(nextDrive).toMatchObject({ kind: 'sameLevel', level: 2, step: undefined });
  });

  it('ignores the activeStepId of a deleted step', () => {
    expect(chooseDrive({ ladder: [], activeStepId: 'deleted' })).toEqual({ kind: 'none' });
  });
});

describe('getStepAdvice', () => {
  it('suggests a first try without a reflection', () => {
    expect(getStepAdvice(undefined)).toBe('first');
  });

  it.each([
    [2, 'smaller'],
    [3, 'quieter'],
    [4, 'same'],
  ])('follows comfort %i with %s', (comfort, expectedAdvice) => {
    expect(getStepAdvice({ comfort, outcome: 'repeat' })).toBe(expectedAdvice);
  });
});
