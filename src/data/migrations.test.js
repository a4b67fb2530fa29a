import { createFakeDatabase } from '../../dev/fakes/database';
import { SAMPLE_RECORDS, SAMPLE_ROUTE, SAMPLE_STEP } from '../../dev/sampleData/sampleRecords';
import { applyEdit, markPending } from '../sync/localEdits';
import { buildValueWrites } from './keyValueRepository';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { buildRecordWrite } from './recordRepository';
import { getRecordKey } from './recordTypes';
import { readRestoredKeys } from './restoredRecordRepository';

const VERSION_1_TABLES = ['records', 'remote_ciphertexts', 'device_state', 'account_state'];

async function createVersion1Database(accountState) {
  const database = await createFakeDatabase().openDatabase();
  await migrateDatabase(database, MIGRATIONS.slice(0, 1));
  await database.executeBatch([
    ...SAMPLE_RECORDS.map(edit => buildRecordWrite(markPending(applyEdit(undefined, edit, 1)))),
    ["INSERT INTO remote_ciphertexts VALUES (?, '1', 1)", [SAMPLE_ROUTE.id]],
    ...buildValueWrites('device_state', { themePreference: 'dark' }),
    ...buildValueWrites('account_state', accountState),
  ]);
  return database;
}

describe('from schema version 1', () => {
  it('keeps every row', async () => {
    const database = await createVersion1Database({ lastAccountId: 'a' });
    const readTables = () =>
      Promise.all(VERSION_1_TABLES.map(table => database.query(`SELECT * FROM ${table}`)));
    const expectedTables = await readTables();

    await migrateDatabase(database);

    expect(await readTables()).toEqual(expectedTables);
  });

  it.each([
    ['was never linked', {}, [SAMPLE_STEP, SAMPLE_ROUTE]],
    ['has never synced routes', { lastAccountId: 'a' }, [SAMPLE_ROUTE]],
    ['has synced both streams', { lastAccountId: 'a', routesCursor: 'b' }, []],
  ])('lists the records that may be restored on a phone that %s', async (_, state, expected) => {
    const database = await createVersion1Database(state);

    await migrateDatabase(database);

    expect(await readRestoredKeys(database, [SAMPLE_STEP, SAMPLE_ROUTE])).toEqual(
      new Set(expected.map(getRecordKey)),
    );
  });
});
