import SQLite from 'react-native-sqlite-storage';

// This module uses the library's callbacks. In its promise mode, openDatabase resolves even when
// the file cannot be opened.

// connection.executeSql never calls back when its own preliminary statement fails, whereas
// readTransaction reports every failure.
function queryRows(connection, sql, params) {
  return new Promise((resolve, reject) => {
    connection.readTransaction(transaction => {
      transaction.executeSql(sql, params, (_transaction, result) => resolve(result.rows.raw()));
    }, reject);
  });
}

async function openDatabase() {
  const connection = await new Promise((resolve, reject) => {
    // On iOS, location 'default' is a directory that is excluded from iCloud backup.
    SQLite.openDatabase({ name: 'layby.db', location: 'default' }, resolve, reject);
  });

  return {
    query: (sql, params = []) => queryRows(connection, sql, params),
    executeBatch: statements =>
      new Promise((resolve, reject) => connection.sqlBatch(statements, resolve, reject)),
  };
}

/** @returns {import('../types').DatabaseService} */
export function createDatabaseService() {
  return { openDatabase };
}
