import { v5 as deriveUuid } from 'uuid';

import { getRecordKey, STREAM_BY_TYPE } from '../../data/recordTypes';
import { buildRestoredRecordWrite } from '../../data/restoredRecordRepository';
import { applyEdit } from '../localEdits';
import { createTombstone, hasSameVersions, mergeRecords } from '../merge';
import { areSeparateProfiles, joinProfiles } from '../profileJoin';

const RESTORED_ID_NAMESPACE = '8f6d1c52-7a0e-4b3d-9c41-5e2b7d90a6f3';
const SYNCED_STREAMS = ['progress', 'routes'];

const REFERENCE_BY_TYPE = new Map([
  ['profile', { field: 'activeStepId', type: 'step' }],
  ['driveSession', { field: 'stepId', type: 'step' }],
  ['route', { field: 'stepId', type: 'step' }],
  ['mapNote', { field: 'routeId', type: 'route' }],
]);

/**
 * A tombstone is final, so a deleted record comes back under another id. That id is derived, so
 * restoring twice or on two phones gives one record.
 */
export function resolveLiveId(recordsByKey, { type, id }) {
  let liveId = id;
  while (recordsByKey.get(getRecordKey({ type, id: liveId }))?.deleted) {
    liveId = deriveUuid(liveId, RESTORED_ID_NAMESPACE);
  }
  return liveId;
}

function remapReference(recordsByKey, record, nowMs) {
  const { field, type } = REFERENCE_BY_TYPE.get(record.type) ?? {};
  if (!field || !record.data[field]) {
    return record;
  }
  const id = resolveLiveId(recordsByKey, { type, id: record.data[field] });
  if (!recordsByKey.has(getRecordKey({ type, id }))) {
    return record;
  }
  return applyEdit(record, { ...record, data: { [field]: id } }, nowMs) ?? record;
}

/**
 * Merges a record into its restored copy when the phone has one and the file has the other, as
 * with exports from before a deletion and after its restore.
 */
function mergeRestoredCopies(recordsByKey, storedRecords, importedRecords) {
  const importedKeys = new Set(importedRecords.map(getRecordKey));
  const storedOnlyKeys = [...storedRecords.keys()].filter(key => !importedKeys.has(key));
  const importedOnlyKeys = [...importedKeys].filter(key => !storedRecords.has(key));
  if (storedOnlyKeys.length === 0 || importedOnlyKeys.length === 0) {
    return;
  }

  for (const key of [...storedOnlyKeys, ...importedOnlyKeys]) {
    const original = recordsByKey.get(key);
    const derived = { ...original, id: deriveUuid(original.id, RESTORED_ID_NAMESPACE) };
    if (!original.deleted && recordsByKey.has(getRecordKey(derived))) {
      const copy = { ...original, id: resolveLiveId(recordsByKey, derived) };
      const copyKey = getRecordKey(copy);
      recordsByKey.set(copyKey, mergeRecords(recordsByKey.get(copyKey), copy));
      recordsByKey.set(key, createTombstone(original));
    }
  }
}

/** Includes unchanged records, whose deletion on another phone this one may not have pulled yet. */
function buildRestoredRecordWrites(recordsByKey, importedRecords) {
  return importedRecords
    .map(record => ({ type: record.type, id: resolveLiveId(recordsByKey, record) }))
    .filter(({ type }) => SYNCED_STREAMS.includes(STREAM_BY_TYPE[type]))
    .map(reference => buildRestoredRecordWrite(reference, STREAM_BY_TYPE[reference.type]));
}

/**
 * Merges the records of an export into the stored ones.
 * @param {Map<string, import('../../data/recordTypes').StoredRecord>} storedRecords
 * @param {import('../../data/recordTypes').SyncRecord[]} importedRecords
 * @returns {import('../../data/storage').ChangeSet}
 */
export function prepareRestore(storedRecords, importedRecords, { goalCandidates, nowMs }) {
  const recordsByKey = new Map(storedRecords);
  const accountState = {};
  for (const record of importedRecords) {
    const imported = { ...record, id: resolveLiveId(storedRecords, record) };
    const key = getRecordKey(imported);
    const local = recordsByKey.get(key);
    if (local?.type === 'profile' && areSeparateProfiles(local, imported)) {
      const joined = joinProfiles(local, imported, { goalCandidates, nowMs });
      recordsByKey.set(key, joined.profile);
      accountState.goalCandidates = joined.goalCandidates;
    } else {
      recordsByKey.set(key, mergeRecords(local, imported));
    }
  }
  mergeRestoredCopies(recordsByKey, storedRecords, importedRecords);

  const records = [];
  for (const [key, merged] of recordsByKey) {
    const record = remapReference(recordsByKey, merged, nowMs);
    const stored = storedRecords.get(key);
    if (!stored || !hasSameVersions(record, stored)) {
      // An unknown type may hold locations, so it is kept but not uploaded.
      const stream = stored?.stream ?? STREAM_BY_TYPE[record.type] ?? 'local';
      records.push({ ...record, stream, syncStatus: 'pending' });
    }
  }
  const statements = buildRestoredRecordWrites(recordsByKey, importedRecords);
  return { records, accountState, statements };
}
