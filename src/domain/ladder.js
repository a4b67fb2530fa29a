import { isCompletion, isReflected } from './reflections';
import { countCodePoints, MAX_TEXT_LENGTHS } from './text';

export const MIN_LEVEL = 1;
export const MAX_LEVEL = 10;

/**
 * Adds `status`, `attempts` and `completedAt` to each step. A step keeps its first
 * completion, and stays completed when it is practised again.
 */
export function deriveLadder(steps, driveSessions, activeStepId) {
  const ladder = steps.map(step => ({
    ...step,
    status: step.id === activeStepId ? 'active' : 'planned',
    attempts: 0,
    completedAt: null,
  }));
  const stepsById = new Map(ladder.map(step => [step.id, step]));

  for (const driveSession of driveSessions) {
    const step = stepsById.get(driveSession.stepId);
    if (step && isCompletion(driveSession)) {
      const completedAt = driveSession.reflectedAt ?? driveSession.startedAt;
      step.status = 'completed';
      if (!step.completedAt || completedAt < step.completedAt) {
        step.completedAt = completedAt;
      }
    } else if (step && isReflected(driveSession)) {
      step.attempts += 1;
    }
  }
  return ladder;
}

export function getLadderProgress(ladder) {
  return {
    completedCount: ladder.filter(step => step.status === 'completed').length,
    stepCount: ladder.length,
  };
}

export function isStepTitleValid(title) {
  return title !== '' && countCodePoints(title) <= MAX_TEXT_LENGTHS.stepTitle;
}

/** Returns the `order` that puts a step after all steps of `level`. */
export function getNextOrder(steps, level) {
  return Math.max(-1, ...steps.filter(step => step.level === level).map(step => step.order)) + 1;
}

/**
 * Moves a step past its neighbour, whose level it takes.
 * @param {object[]} steps In ladder order.
 * @param {-1 | 1} offset
 * @returns {Array<{id: string, level: number, order: number}>}
 *   The position of every step of that level; empty when there is no neighbour.
 */
export function planStepMove(steps, stepId, offset) {
  const index = steps.findIndex(step => step.id === stepId);
  const neighbor = steps[index + offset];
  if (index === -1 || !neighbor) {
    return [];
  }
  const reordered = [...steps];
  reordered[index] = neighbor;
  reordered[index + offset] = { ...steps[index], level: neighbor.level };
  return reordered
    .filter(step => step.level === neighbor.level)
    .map(({ id, level }, order) => ({ id, level, order }));
}
