import { readValues } from '../../data/keyValueRepository';
import { readAllRecords } from '../../data/recordRepository';
import { getRecordKey } from '../../data/recordTypes';
import { buildRestoredRecordReset, readRestoredRecords } from '../../data/restoredRecordRepository';
import { markPending } from '../localEdits';
import { createTombstone } from '../merge';
import { prepareRestore, resolveLiveId } from './restore';

/** A draft is keyed by the id of its step or drive session. */
async function remapReflectionDrafts(database, recordsByKey, movedRecords) {
  const { reflectionDrafts = {} } = await readValues(database, 'device_state');
  for (const record of movedRecords.filter(({ id }) => id in reflectionDrafts)) {
    reflectionDrafts[resolveLiveId(recordsByKey, record)] = reflectionDrafts[record.id];
    delete reflectionDrafts[record.id];
  }
  return reflectionDrafts;
}

/**
 * Runs after a complete pull of stream, which has returned every deletion made before a restore.
 * Applies the tombstones that the pull deferred and restores those records under derived ids.
 * Later tombstones apply as usual.
 * @returns {Promise<import('../../data/storage').ChangeSet>}
 */
export async function prepareRestoreCompletion(database, stream, nowMs) {
  const references = await readRestoredRecords(database, stream);
  const statements = references.length > 0 ? [buildRestoredRecordReset(stream)] : [];
  const deletedKeys = references.filter(record => record.hasRemoteTombstone).map(getRecordKey);
  if (deletedKeys.length === 0) {
    return { statements };
  }

  const recordsByKey = await readAllRecords(database);
  const movedRecords = deletedKeys
    .map(key => recordsByKey.get(key))
    .filter(record => record && !record.deleted);
  const tombstones = movedRecords.map(record => markPending(createTombstone(record)));
  tombstones.forEach(tombstone => recordsByKey.set(getRecordKey(tombstone), tombstone));

  const { records } = prepareRestore(recordsByKey, movedRecords, { nowMs });
  const reflectionDrafts = await remapReflectionDrafts(database, recordsByKey, movedRecords);
  return { statements, records: [...tombstones, ...records], deviceState: { reflectionDrafts } };
}
