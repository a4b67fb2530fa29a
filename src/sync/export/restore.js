import { v5 as deriveUuid } from 'uuid';

import { getRecordKey, STREAM_BY_TYPE } from '../../data/recordTypes';
import { applyEdit } from '../localEdits';
import { hasSameVersions, mergeRecords } from '../merge';
import { joinProfiles } from '../profileJoin';

const RESTORED_ID_NAMESPACE = '8f6d1c52-7a0e-4b3d-9c41-5e2b7d90a6f3';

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
function resolveLiveId(recordsByKey, { type, id }) {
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

function isSeparateProfile(local, imported) {
  return local?.type === 'profile' && local.data.createdAt !== imported.data.createdAt;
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
    if (isSeparateProfile(local, imported)) {
      const joined = joinProfiles(local, imported, { goalCandidates, nowMs });
      recordsByKey.set(key, joined.profile);
      accountState.goalCandidates = joined.goalCandidates;
    } else {
      recordsByKey.set(key, mergeRecords(local, imported));
    }
  }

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
  return { records, accountState };
}
