import { createAction } from '@reduxjs/toolkit';

/** Payload: {entitiesByType, deviceState, accountState}, as read at start-up. */
export const storageLoaded = createAction('storage/loaded');

/** Payload: the ChangeSet that SQLite has committed. */
export const storageCommitted = createAction('storage/committed');
