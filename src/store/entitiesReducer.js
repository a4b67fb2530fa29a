import { RECORD_TYPES, STREAM_BY_TYPE } from '../data/recordTypes';
import { COMPARATOR_BY_TYPE, mergeSortedLists } from './entityOrder';
import { storageCommitted, storageLoaded } from './storageActions';

function mapTypes(getEntities) {
  return Object.fromEntries(RECORD_TYPES.map(type => [type, getEntities(type)]));
}

function applyRecords(entities, records, compare) {
  if (records.length === 0) {
    return entities;
  }
  const changedIds = new Set(records.map(record => record.id));
  const unchanged = entities.filter(entity => !changedIds.has(entity.id));
  const changed = records
    .filter(record => !record.deleted)
    .map(record => ({ ...record.data, id: record.id }));
  return mergeSortedLists(unchanged, changed.sort(compare), compare);
}

/**
 * Holds one sorted list of entities per record type. It is a plain reducer because Immer would
 * traverse and freeze years of history at start-up.
 */
export function entitiesReducer(state = mapTypes(() => []), action) {
  if (storageLoaded.match(action)) {
    const { entitiesByType } = action.payload;
    return mapTypes(type => [...entitiesByType[type]].sort(COMPARATOR_BY_TYPE[type]));
  }
  if (storageCommitted.match(action)) {
    return mapTypes(type => {
      if (action.payload.removedStreams.includes(STREAM_BY_TYPE[type])) {
        return [];
      }
      const records = action.payload.records.filter(record => record.type === type);
      return applyRecords(state[type], records, COMPARATOR_BY_TYPE[type]);
    });
  }
  return state;
}
