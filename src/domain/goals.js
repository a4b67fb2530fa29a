import { MAX_TEXT_LENGTHS, countCodePoints, normalizeLine } from './text';

export const MAX_GOAL_COUNT = 3;

/** Returns the distinct, non-empty goals among inputs. */
export function normalizeGoals(inputs) {
  return [...new Set(inputs.map(normalizeLine).filter(Boolean))];
}

export function areGoalsValid(goals) {
  return (
    goals.length > 0 &&
    goals.length <= MAX_GOAL_COUNT &&
    goals.every(goal => countCodePoints(goal) <= MAX_TEXT_LENGTHS.goal)
  );
}
