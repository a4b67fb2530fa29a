import { MIN_LEVEL } from './ladder';
import { countCodePoints, MAX_TEXT_LENGTHS } from './text';

function truncateTitle(title) {
  if (countCodePoints(title) <= MAX_TEXT_LENGTHS.stepTitle) {
    return title;
  }
  const prefix = Array.from(title)
    .slice(0, MAX_TEXT_LENGTHS.stepTitle - 1)
    .join('');
  return `${prefix.replace(/,? \S*$/, '')}…`;
}

/** Returns the fields of a step one level below `step`. A long `title` is cut at a word. */
export function createSmallerStep(step, title) {
  return {
    title: truncateTitle(title),
    situation: step.situation,
    level: Math.max(MIN_LEVEL, step.level - 1),
    isStationary: Boolean(step.isStationary),
  };
}
