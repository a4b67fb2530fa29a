import { MAX_GOAL_COUNT } from '../domain/goals';
import { applyEdit } from './localEdits';
import { hasSameVersions, mergeRecords } from './merge';

function joinLists(first = [], second = []) {
  const existingItems = new Set(first.map(item => item.toLowerCase()));
  return [...first, ...second.filter(item => !existingItems.has(item.toLowerCase()))];
}

/** Copies of one profile share its createdAt, which is absent until onboarding ends. */
export function areSeparateProfiles(left, right) {
  const hasSameOrigin = left.data.createdAt && left.data.createdAt === right.data.createdAt;
  return !hasSameOrigin && !hasSameVersions(left, right);
}

/**
 * Merges two profiles that began separately, where the newer list must not replace the older.
 * When the joined goals exceed the limit, primary keeps its own and the user picks from
 * goalCandidates, which include those of an earlier join that is still unresolved.
 * @returns {{profile: import('../data/recordTypes').SyncRecord, goalCandidates?: string[]}}
 */
export function joinProfiles(primary, secondary, { goalCandidates, nowMs }) {
  const goals = joinLists(joinLists(primary.data.goals, secondary.data.goals), goalCandidates);
  const hasTooManyGoals = goals.length > MAX_GOAL_COUNT;
  const merged = mergeRecords(primary, secondary);
  const data = {
    situations:
      merged.data.situations && joinLists(primary.data.situations, secondary.data.situations),
    goals: merged.data.goals && (hasTooManyGoals ? primary.data.goals : goals),
    createdAt: [primary.data.createdAt, secondary.data.createdAt].sort()[0],
  };
  return {
    profile: applyEdit(merged, { ...merged, data }, nowMs) ?? merged,
    goalCandidates: hasTooManyGoals ? goals : undefined,
  };
}
