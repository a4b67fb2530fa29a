import { MIN_LEVEL } from './ladder';

/**
 * Picks a tip for `step`, or a first-level tip for `situations` when there is no step.
 * Consecutive values of `rotationIndex` cycle through the tips that fit.
 */
export function pickTip({ tips, step, situations, rotationIndex }) {
  const relevantSituations = step ? [step.situation] : situations;
  const level = step?.level ?? MIN_LEVEL;
  const candidates = tips.filter(
    tip => relevantSituations.includes(tip.situation) && tip.minLevel <= level,
  );
  return candidates[rotationIndex % candidates.length];
}
