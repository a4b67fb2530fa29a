import { getFollowUp } from './followUp';

it.each([
  ['repeat', 2, { kind: 'hard', messageKey: 'hard' }],
  ['repeat', 3, { kind: 'repeated', messageKey: 'repeated' }],
  ['complete', 3, { kind: 'completed', messageKey: 'uncomfortable' }],
  ['complete', 4, { kind: 'completed', messageKey: 'comfortable' }],
])('acknowledges %s with comfort %i', (outcome, comfort, expectedFollowUp) => {
  const driveSession = { outcome, comfort };

  expect(getFollowUp(driveSession, [driveSession])).toEqual(expectedFollowUp);
});

it('compares a completion with a harder first drive', () => {
  const completion = { outcome: 'complete', comfort: 4 };

  const followUp = getFollowUp(completion, [completion, { comfort: 5 }, { comfort: 2 }]);

  expect(followUp).toMatchObject({ messageKey: 'improved', firstComfort: 2, comfort: 4 });
});

it('makes no comparison when the rating fell', () => {
  const completion = { outcome: 'complete', comfort: 2 };

  expect(getFollowUp(completion, [completion, { comfort: 4 }]).messageKey).toBe('uncomfortable');
});
