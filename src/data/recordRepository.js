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

// The cost of a query grows with its row count, so each row holds up to 100 entities as JSON.
// Android cannot read a row over 2 MB: a progress record is at most 16 kB, and a route gets its own.
const ENTITY_GROUPS_QUERY = `
  SELECT '[' || group_concat('["' || type || '","' || id || '",' || data || ']') || ']' AS json
  FROM records WHERE is_deleted = 0
  GROUP BY CASE stream WHEN 'progress' THEN rowid / 100 ELSE -rowid END`;

/** Reads the live records of each known type as flat entities, without their versions. */
export async function readEntities(database) {
  const entitiesByType = new Map(RECORD_TYPES.map(type => [type, []]));
  for (const row of await database.query(ENTITY_GROUPS_QUERY)) {
    for (const [type, id, entity] of JSON.parse(row.json)) {
      entity.id = id;
      entitiesByType.get(type)?.push(entity);
    }
  }
  return Object.fromEntries(entitiesByType);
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

export async function readMapNotes(database) {
  const rows = await database.query(
    "SELECT * FROM records WHERE stream = 'routes' AND type = 'mapNote' AND is_deleted = 0",
  );
  return rows.map(parseRecordRow);
}

export function buildTombstoneRemoval() {
  return ['DELETE FROM records WHERE is_deleted = 1'];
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
