import { createReducer } from '@reduxjs/toolkit';

import { storageCommitted, storageLoaded } from './storageActions';

/** @param {'deviceState' | 'accountState'} name The property of the storage actions' payloads. */
export function createKeyValueReducer(name) {
  return createReducer({}, builder =>
    builder
      .addCase(storageLoaded, (state, { payload }) => payload[name])
      .addCase(storageCommitted, (state, { payload }) => {
        Object.assign(state, payload[name]);
      }),
  );
}
