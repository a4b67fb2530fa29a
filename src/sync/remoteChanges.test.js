import { createFakeDatabase } from '../../dev/fakes/database';
import { migrateDatabase } from '../data/migrateDatabase';
import { prepareRemoteChanges } from './remoteChanges';
import { createVersion } from './versions';

it('stores a record of an unknown type in the stream that delivered it', async () => {
  const database = await createFakeDatabase().openDatabase();
  await migrateDatabase(database);
  const versions = { mood: createVersion(undefined, 1) };
  const remote = { type: 'futureType', id: 'a', deleted: false, data: { mood: 3 }, versions };

  const { records } = await prepareRemoteChanges(database, 'progress', [remote]);

  expect(records).toEqual([{ ...remote, stream: 'progress', syncStatus: 'synced' }]);
});
