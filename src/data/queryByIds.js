// SQLite 3.9 accepts at most 999 parameters in a statement.
const MAX_IDS_PER_QUERY = 500;

/**
 * @param {'records' | 'remote_ciphertexts' | 'restored_records'} table
 * @param {Array<{id: string}>} references
 */
export async function queryByIds(database, table, references) {
  const rows = [];
  for (let offset = 0; offset < references.length; offset += MAX_IDS_PER_QUERY) {
    const ids = references.slice(offset, offset + MAX_IDS_PER_QUERY).map(({ id }) => id);
    const sql = `SELECT * FROM ${table} WHERE id IN (${ids.map(() => '?').join()})`;
    rows.push(...(await database.query(sql, ids)));
  }
  return rows;
}
