import { NativeModules } from 'react-native';

import { loadSqlite } from '../../../dev/fakes/database';
import { migrateDatabase } from '../../data/migrateDatabase';
import { MIGRATIONS } from '../../data/migrations';

// The library's JavaScript runs unchanged; sql.js replaces only its native module.
function createNativeModule(connection) {
  function executeStatement({ sql, params }) {
    try {
      const [{ columns, values } = { values: [] }] = connection.exec(sql, params);
      const rows = values.map(row =>
        Object.fromEntries(columns.map((column, index) => [column, row[index]])),
      );
      return { type: 'success', result: { rows } };
    } catch ({ message }) {
      return { type: 'error', result: { message } };
    }
  }

  return {
    open: jest.fn((_options, onSuccess) => setImmediate(onSuccess)),
    backgroundExecuteSqlBatch: ({ executes }, onSuccess) =>
      setImmediate(() => onSuccess(executes.map(executeStatement))),
  };
}

async function createService({ file } = {}) {
  const { Database } = await loadSqlite();
  NativeModules.SQLite = createNativeModule(new Database(file));

  // The library keeps its open connections in module state.
  let service;
  jest.isolateModules(() => {
    jest.doMock('react-native', () => ({ NativeModules }));
    service = require('./database').createDatabaseService();
  });
  return service;
}

async function openNotesDatabase() {
  const database = await (await createService()).openDatabase();
  await database.executeBatch([['CREATE TABLE notes (id TEXT PRIMARY KEY, text TEXT)']]);
  return database;
}

const INSERT_NOTE = 'INSERT INTO notes VALUES (?, ?)';

it('opens the file in the directory that iCloud does not back up', async () => {
  await openNotesDatabase();

  const [options] = NativeModules.SQLite.open.mock.lastCall;
  expect(options).toMatchObject({ name: 'layby.db', dblocation: 'nosync' });
});

it('rejects a failed open and succeeds on a retry', async () => {
  const service = await createService();
  NativeModules.SQLite.open.mockImplementationOnce((_options, _onSuccess, onError) =>
    setImmediate(onError),
  );

  await expect(service.openDatabase()).rejects.toThrow('Could not open database');

  const database = await service.openDatabase();
  await expect(database.query('SELECT 1 AS value')).resolves.toEqual([{ value: 1 }]);
});

it('queries the rows that a batch wrote', async () => {
  const database = await openNotesDatabase();

  await database.executeBatch([
    [INSERT_NOTE, ['a', "It's fine"]],
    [INSERT_NOTE, ['b', null]],
  ]);

  const rows = await database.query('SELECT * FROM notes WHERE id = ?', ['a']);
  expect(rows).toEqual([{ id: 'a', text: "It's fine" }]);
});

it('rolls back the whole batch when one statement fails', async () => {
  const database = await openNotesDatabase();

  const batch = database.executeBatch(['a', 'a', 'b'].map(id => [INSERT_NOTE, [id, '']]));

  await expect(batch).rejects.toMatchObject({ message: expect.stringContaining('UNIQUE') });
  await expect(database.query('SELECT * FROM notes')).resolves.toEqual([]);
});

it('resolves an empty batch', async () => {
  const database = await openNotesDatabase();

  await expect(database.executeBatch([])).resolves.toBeUndefined();
});

it('rejects a query on a corrupt file', async () => {
  const service = await createService({ file: new Uint8Array(4096).fill(1) });
  const database = await service.openDatabase();

  await expect(database.query('PRAGMA user_version')).rejects.toMatchObject({
    message: 'file is not a database',
  });
});

it("runs the app's migrations", async () => {
  const database = await (await createService()).openDatabase();

  await migrateDatabase(database);

  const rows = await database.query('PRAGMA user_version');
  expect(rows).toEqual([{ user_version: MIGRATIONS.length }]);
});
