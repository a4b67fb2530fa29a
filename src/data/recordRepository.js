import { getRecordKey, RECORD_TYPES } from './recordTypes';

// SQLite 3.9 accepts at most 999 parameters in a statement.
const MAX_IDS_PER_QUERY = 500;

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
  const recordsByKey = new Map();
  for (let offset = 0; offset < references.length; offset += MAX_IDS_PER_QUERY) {
    const ids = references.slice(offset, offset + MAX_IDS_PER_QUERY).map(({ id }) => id);
    const placeholders = ids.map(() => '?').join();
    const rows = await database.query(`SELECT * FROM records WHERE id IN (${placeholders})`, ids);
    rows.forEach(row => recordsByKey.set(getRecordKey(row), parseRecordRow(row)));
  }
  return recordsByKey;
}

/** @param {import('./recordTypes').StoredRecord} record */
export function buildRecordWrite({ id, type, stream, syncStatus, deleted, data, versions }) {
  return [
    `INSERT OR REPLACE INTO records (id, type, stream, sync_status, is_deleted, data, versions)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, type, stream, syncStatus, Number(deleted), JSON.stringify(data), JSON.stringify(versions)],
  ];
}
