import { parseRecordRow } from './recordRepository';

// The sync queue is the set of records whose sync_status is 'pending'.

/** Reads up to limit pending records after afterRowId, each with its rowId. */
export async function readPendingRecords(database, stream, { afterRowId, limit }) {
  const rows = await database.query(
    `SELECT rowid AS row_id, * FROM records
     WHERE stream = ? AND sync_status = 'pending' AND rowid > ? ORDER BY rowid LIMIT ?`,
    [stream, String(afterRowId), String(limit)],
  );
  return rows.map(row => ({ ...parseRecordRow(row), rowId: row.row_id }));
}

export async function countUnsyncedRecords(database, streams) {
  const rows = await database.query(
    `SELECT sync_status, count(*) AS row_count FROM records
     WHERE stream IN (${streams.map(() => '?').join()}) AND sync_status IN ('pending', 'rejected')
     GROUP BY sync_status`,
    streams,
  );
  const getCount = status => rows.find(row => row.sync_status === status)?.row_count ?? 0;
  return { pendingCount: getCount('pending'), rejectedCount: getCount('rejected') };
}

/** The statement has no effect on a record that was edited after it was read. */
export function buildStatusWrite({ id, type, versions }, syncStatus) {
  return [
    'UPDATE records SET sync_status = ? WHERE id = ? AND type = ? AND versions = ?',
    [syncStatus, id, type, JSON.stringify(versions)],
  ];
}

export function buildStreamRequeue(stream) {
  return ["UPDATE records SET sync_status = 'pending' WHERE stream = ?", [stream]];
}

export function buildRejectedRequeue() {
  return ["UPDATE records SET sync_status = 'pending' WHERE sync_status = 'rejected'"];
}
