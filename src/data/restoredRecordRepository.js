import { queryByIds } from './queryByIds';
import { getRecordKey } from './recordTypes';

// restored_records lists the records restored from a file since their stream's last complete pull.

/** @returns {Promise<Set<string>>} The getRecordKey of each listed record among references. */
export async function readRestoredKeys(database, references) {
  const rows = await queryByIds(database, 'restored_records', references);
  return new Set(rows.map(getRecordKey));
}

/** @returns {Promise<Array<{type: string, id: string, hasRemoteTombstone: boolean}>>} */
export async function readRestoredRecords(database, stream) {
  const rows = await database.query('SELECT * FROM restored_records WHERE stream = ?', [stream]);
  return rows.map(row => ({
    type: row.type,
    id: row.id,
    hasRemoteTombstone: row.has_remote_tombstone === 1,
  }));
}

export function buildRestoredRecordWrite({ id, type }, stream) {
  return [
    'INSERT OR IGNORE INTO restored_records (id, type, stream) VALUES (?, ?, ?)',
    [id, type, stream],
  ];
}

export function buildRemoteTombstoneWrite({ id, type }) {
  return [
    'UPDATE restored_records SET has_remote_tombstone = 1 WHERE id = ? AND type = ?',
    [id, type],
  ];
}

export function buildRestoredRecordReset(stream) {
  return ['DELETE FROM restored_records WHERE stream = ?', [stream]];
}
