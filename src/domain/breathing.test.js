import {
  EXERCISE_DURATIONS_S,
  getBreathExpansion,
  getBreathPhase,
  getExercisePrompt,
} from './breathing';

function listPhases(durationS) {
  return Array.from({ length: durationS }, (_, elapsedS) => getBreathPhase(elapsedS));
}

it('inhales for 4 s and exhales for 6 s', () => {
  expect(listPhases(10)).toEqual([...Array(4).fill('inhale'), ...Array(6).fill('exhale')]);
});

it.each([
  ['reset30', 3],
  ['prep120', 12],
])('gives %s %i breaths that end on an exhale', (kind, breathCount) => {
  const phases = listPhases(EXERCISE_DURATIONS_S[kind]);

  const transitions = phases.filter((phase, index) => phase !== phases[index - 1]);

  expect(transitions).toEqual(Array(breathCount).fill(['inhale', 'exhale']).flat());
});

it.each([
  [0, 0],
  [2, 0.5],
  [4, 1],
  [7, 0.5],
  [30, 0],
])('has at %i s an expansion of %d', (elapsedS, expectedExpansion) => {
  expect(getBreathExpansion(elapsedS)).toBeCloseTo(expectedExpansion);
});

it('changes the prompt of the prep every 30 s', () => {
  const prompts = [29, 30, 60, 119].map(elapsedS => getExercisePrompt('prep120', elapsedS));

  expect(prompts).toEqual(['seat', 'grip', 'firstMinute', 'permission']);
});

it('has no prompt in the reset', () => {
  expect(getExercisePrompt('reset30', 0)).toBeUndefined();
});
