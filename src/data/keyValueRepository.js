/** @typedef {'device_state' | 'account_state'} KeyValueTable */

/** @param {KeyValueTable} table */
export async function readValues(database, table) {
  const rows = await database.query(`SELECT key, value FROM ${table}`);
  return Object.fromEntries(rows.map(row => [row.key, JSON.parse(row.value)]));
}

/**
 * @param {KeyValueTable} table
 * @param {object} patch A key whose value is undefined is deleted.
 */
export function buildValueWrites(table, patch = {}) {
  return Object.entries(patch).map(([key, value]) =>
    value === undefined
      ? [`DELETE FROM ${table} WHERE key = ?`, [key]]
      : [
          `INSERT OR REPLACE INTO ${table} (key, value) VALUES (?, ?)`,
          [key, JSON.stringify(value)],
        ],
  );
}
