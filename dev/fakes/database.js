import initSqlJs from 'sql.js';
import { createFailureSwitch } from './failureSwitch';

/** Compiles SQLite on the first call; later calls resolve the same module. */
export const loadSqlite = config => initSqlJs(config);

/**
 * An in-memory SQLite database that keeps its content when it is opened again.
 *
 * @param {object} [options]
 * @param {Uint8Array} [options.initialFile] A database file to start from.
 * @param {(file: Uint8Array) => Promise<void>} [options.saveFile] Called after each commit.
 * @param {object} [options.sqlJsConfig] In a browser, locates the WebAssembly file.
 */
export function createFakeDatabase({ initialFile, saveFile, sqlJsConfig } = {}) {
  const openFailure = createFailureSwitch('openDatabase');
  const writeFailure = createFailureSwitch('executeBatch');
  let connectionPromise;

  function getConnection() {
    connectionPromise ??= loadSqlite(sqlJsConfig).then(sqlite => new sqlite.Database(initialFile));
    return connectionPromise;
  }

  async function query(sql, params = []) {
    const connection = await getConnection();
    // Android binds every SELECT parameter as a string, and null as ''.
    const stringParams = params.map(param => String(param ?? ''));
    const statement = connection.prepare(sql, stringParams);
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    statement.free();
    return rows;
  }

  async function executeBatch(statements) {
    const connection = await getConnection();
    writeFailure.throwIfFailing();
    connection.run('BEGIN');
    try {
      statements.forEach(([sql, params]) => connection.run(sql, params));
      connection.run('COMMIT');
    } catch (error) {
      connection.run('ROLLBACK');
      throw error;
    }
    await saveFile?.(connection.export());
  }

  return {
    async openDatabase() {
      openFailure.throwIfFailing();
      return { query, executeBatch };
    },

    query,
    setOpenFailing: openFailure.setFailing,
    setWriteFailing: writeFailure.setFailing,
  };
}
