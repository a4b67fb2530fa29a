const INHALE_DURATION_S = 4;
const EXHALE_DURATION_S = 6;
const BREATH_DURATION_S = INHALE_DURATION_S + EXHALE_DURATION_S;
const PROMPT_DURATION_S = 3 * BREATH_DURATION_S;
const PREP_PROMPTS = ['seat', 'grip', 'firstMinute', 'permission'];

export const EXERCISE_DURATIONS_S = { reset30: 30, prep120: 120 };

/** @returns {'inhale' | 'exhale'} */
export function getBreathPhase(elapsedS) {
  return elapsedS % BREATH_DURATION_S < INHALE_DURATION_S ? 'inhale' : 'exhale';
}

/** Returns the eased size of the breath, from 0 (exhaled) to 1 (inhaled). */
export function getBreathExpansion(elapsedS) {
  'worklet';
  const offsetS = elapsedS % BREATH_DURATION_S;
  const linearExpansion =
    offsetS < INHALE_DURATION_S
      ? offsetS / INHALE_DURATION_S
      : (BREATH_DURATION_S - offsetS) / EXHALE_DURATION_S;
  return (1 - Math.cos(Math.PI * linearExpansion)) / 2;
}

/** Returns the key of the prompt at elapsedS, or undefined when there is none. */
export function getExercisePrompt(kind, elapsedS) {
  return kind === 'prep120' ? PREP_PROMPTS[Math.floor(elapsedS / PROMPT_DURATION_S)] : undefined;
}
