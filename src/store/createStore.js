import { configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { createApiClient } from '../data/api/client';
import { readValues } from '../data/keyValueRepository';
import { migrateDatabase } from '../data/migrateDatabase';
import { readEntities } from '../data/recordRepository';
import { createStorage } from '../data/storage';
import { reducers } from './reducers';
import { storageCommitted, storageLoaded } from './storageActions';

/**
 * Opens, migrates and loads the database. Rejects, deleting nothing, when the database cannot be
 * opened, or with error.code 'database_too_new' when a newer release wrote it.
 * @param {import('../services/types').Services} services
 */
export async function createAppStore(services) {
  const database = await services.database.openDatabase();
  await migrateDatabase(database);

  const storage = createStorage(database, changes => store.dispatch(storageCommitted(changes)));
  const extraArgument = {
    services,
    storage,
    api: createApiClient(services),
    syncMutex: new Mutex(),
  };
  const store = configureStore({
    reducer: reducers,
    // Both development checks traverse the whole history on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  const [entitiesByType, deviceState, accountState] = await Promise.all([
    readEntities(database),
    readValues(database, 'device_state'),
    readValues(database, 'account_state'),
  ]);
  store.dispatch(storageLoaded({ entitiesByType, deviceState, accountState }));
  return store;
}
