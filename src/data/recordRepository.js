import { queryByIds } from './queryByIds';
import { getRecordKey, RECORD_TYPES } from './recordTypes';

/** @returns {import('./recordTypes').StoredRecord} */
export function parseRecordRow(row) {
  return {
    type: row.type,
    id: row.id,
    deleted: row.is_deleted === 1,
    data: JSON.parse(row.data),
    versions: JSON.parse(row.versions),
    stream: row.stream,
    syncStatus: row.sync_status,
  };
}

function indexRecordRows(rows) {
  return new Map(rows.map(row => [getRecordKey(row), parseRecordRow(row)]));
}

/** Reads the live records of each known type as flat entities, without their versions. */
export async function readEntities(database) {
  const rows = await database.query('SELECT type, id, data FROM records WHERE is_deleted = 0');
  const entitiesByType = Object.fromEntries(RECORD_TYPES.map(type => [type, []]));
  for (const row of rows) {
    const entity = JSON.parse(row.data);
    entity.id = row.id;
    entitiesByType[row.type]?.push(entity);
  }
  return entitiesByType;
}

/**
 * @param {Array<{id: string}>} references
 * @returns {Promise<Map<string, import('./recordTypes').StoredRecord>>}
 *   The stored records and tombstones, by getRecordKey.
 */
export async function readRecords(database, references) {
  return indexRecordRows(await queryByIds(database, 'records', references));
}

export async function readAllRecords(database) {
  return indexRecordRows(await database.query('SELECT * FROM records ORDER BY type, id'));
}

export function buildStreamRemoval(stream) {
  return ['DELETE FROM records WHERE stream = ?', [stream]];
}

/** @param {import('./recordTypes').StoredRecord} record */
export function buildRecordWrite({ id, type, stream, syncStatus, deleted, data, versions }) {
  return [
    `INSERT OR REPLACE INTO records (id, type, stream, sync_status, is_deleted, data, versions)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, type, stream, syncStatus, Number(deleted), JSON.stringify(data), JSON.stringify(versions)],
  ];
}
