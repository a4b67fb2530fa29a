import isEqual from 'fast-deep-equal';

import { readRecords } from '../data/recordRepository';
import { getRecordKey, STREAM_BY_TYPE } from '../data/recordTypes';
import { createTombstone } from './merge';
import { createVersion } from './versions';

/** @typedef {{type: string, id: string, data?: object, deleted?: true}} Edit */

export function markPending(record) {
  return { ...record, stream: STREAM_BY_TYPE[record.type], syncStatus: 'pending' };
}

/**
 * Gives a new version to each field whose value the edit changes.
 * @param {import('../data/recordTypes').SyncRecord | undefined} record
 * @param {Edit} edit
 * @returns The edited record, or null when the edit has no effect.
 */
export function applyEdit(record, edit, nowMs) {
  if (record?.deleted) {
    return null;
  }
  if (edit.deleted) {
    return createTombstone(edit);
  }

  const changedFields = Object.entries(edit.data).filter(
    ([field, value]) =>
      field !== 'id' && value !== undefined && !isEqual(value, record?.data[field]),
  );
  if (changedFields.length === 0) {
    return null;
  }

  const data = { ...record?.data };
  const versions = { ...record?.versions };
  for (const [field, value] of changedFields) {
    data[field] = value;
    versions[field] = createVersion(versions[field], nowMs);
  }
  return { type: edit.type, id: edit.id, deleted: false, data, versions };
}

/**
 * Applies edits, in order, to the stored records.
 * @param {Edit[]} edits
 * @returns {Promise<import('../data/recordTypes').StoredRecord[]>} The records to write.
 */
export async function prepareEdits(database, edits, nowMs) {
  const storedRecords = await readRecords(database, edits);
  const editedRecords = new Map();
  for (const edit of edits) {
    const key = getRecordKey(edit);
    const edited = applyEdit(editedRecords.get(key) ?? storedRecords.get(key), edit, nowMs);
    if (edited) {
      editedRecords.set(key, markPending(edited));
    }
  }
  return [...editedRecords.values()];
}
