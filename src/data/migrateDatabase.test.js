import { createFakeDatabase } from '../../dev/fakes/database';
import { migrateDatabase } from './migrateDatabase';

const CREATE_TABLE = ['CREATE TABLE items (name TEXT)'];
const INSERT_ROW = ["INSERT INTO items VALUES ('a')"];

let database;

beforeEach(async () => {
  database = await createFakeDatabase().openDatabase();
});

it('applies each migration once', async () => {
  await migrateDatabase(database, [CREATE_TABLE, INSERT_ROW]);

  await migrateDatabase(database, [CREATE_TABLE, INSERT_ROW]);

  expect(await database.query('SELECT * FROM items')).toHaveLength(1);
});

it('rolls back a migration that fails', async () => {
  const migrations = [CREATE_TABLE, [...INSERT_ROW, 'INVALID']];

  await expect(migrateDatabase(database, migrations)).rejects.toThrow();

  expect(await database.query('SELECT * FROM items')).toEqual([]);
  expect(await database.query('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

it('rejects a newer schema and keeps its rows', async () => {
  await migrateDatabase(database, [CREATE_TABLE, INSERT_ROW]);

  await expect(migrateDatabase(database, [CREATE_TABLE])).rejects.toMatchObject({
    code: 'database_too_new',
  });
  expect(await database.query('SELECT * FROM items')).toHaveLength(1);
});
