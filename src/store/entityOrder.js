function compareStrings(left = '', right = '') {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

// Ties fall back to the id, so that every phone shows the same order.
const compareIds = (left, right) => compareStrings(left.id, right.id);

const compareSessions = (left, right) =>
  compareStrings(right.startedAt, left.startedAt) || compareIds(left, right);

export const COMPARATOR_BY_TYPE = {
  profile: compareIds,
  step: (left, right) =>
    left.level - right.level || left.order - right.order || compareIds(left, right),
  driveSession: compareSessions,
  exerciseSession: compareSessions,
  route: (left, right) =>
    compareStrings(right.createdAt, left.createdAt) || compareIds(left, right),
  mapNote: (left, right) =>
    compareStrings(left.createdAt, right.createdAt) || compareIds(left, right),
  contact: (left, right) => left.name.localeCompare(right.name) || compareIds(left, right),
};

/** Merges two lists that are each sorted by compare, in linear time. */
export function mergeSortedLists(entities, additions, compare) {
  const merged = [];
  let index = 0;
  for (const addition of additions) {
    while (index < entities.length && compare(entities[index], addition) < 0) {
      merged.push(entities[index++]);
    }
    merged.push(addition);
  }
  return merged.concat(entities.slice(index));
}
