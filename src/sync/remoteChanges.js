import { readRecords } from '../data/recordRepository';
import { getRecordKey } from '../data/recordTypes';
import { buildRemoteTombstoneWrite, readRestoredKeys } from '../data/restoredRecordRepository';
import { buildStatusWrite } from '../data/syncQueueRepository';
import { hasSameVersions, mergeRecords } from './merge';

/**
 * Merges pulled records into the stored ones. This is the only code that clears a pending flag:
 * it does so when the server has returned every local version. The tombstone of a restored record
 * is deferred to prepareRestoreCompletion.
 * @returns {Promise<import('../data/storage').ChangeSet>}
 */
export async function prepareRemoteChanges(database, stream, remoteRecords) {
  const storedRecords = await readRecords(database, remoteRecords);
  const tombstones = remoteRecords.filter(record => record.deleted);
  const restoredKeys = await readRestoredKeys(database, tombstones);
  const records = [];
  const statements = [];
  for (const remote of remoteRecords) {
    const local = storedRecords.get(getRecordKey(remote));
    if (local && !local.deleted && restoredKeys.has(getRecordKey(remote))) {
      statements.push(buildRemoteTombstoneWrite(local));
      continue;
    }
    const merged = mergeRecords(local, remote);
    const syncStatus = hasSameVersions(merged, remote) ? 'synced' : 'pending';
    if (local && hasSameVersions(merged, local)) {
      statements.push(buildStatusWrite(local, syncStatus));
    } else {
      records.push({ ...merged, stream, syncStatus });
    }
  }
  return { records, statements };
}
