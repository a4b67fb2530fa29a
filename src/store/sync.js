import { buildRejectedRequeue, countUnsyncedRecords } from '../data/syncQueueRepository';
import { runWithAuthSession, SyncCancelledError } from '../sync/authSession';
import { syncAccount } from '../sync/syncAccount';
import { selectAccountState, selectIsRouteSyncOn } from './accountSelectors';
import { pullProgressed, syncFinished, syncStarted } from './syncSlice';

/** @param {(session: import('../sync/authSession').AuthSession) => Promise<any>} operation */
export function runAuthorized(operation) {
  return (dispatch, getState, { api, storage, services }) => {
    const getAccountState = () => selectAccountState(getState());
    const context = { api, storage, keychain: services.keychain, getAccountState };
    return runWithAuthSession(context, operation);
  };
}

function getErrorCode(error) {
  // The account state already describes an auth session that has ended.
  const hasSessionEnded = error instanceof SyncCancelledError || error.code === 'unauthorized';
  return hasSessionEnded ? null : (error.code ?? 'internal');
}

/**
 * Syncs once, after any sync that is running. A failure is reported in the sync state.
 * @returns A thunk that resolves {isComplete, error?}.
 */
export function runSync() {
  return (dispatch, getState, { storage, syncMutex }) =>
    syncMutex.runExclusive(async () => {
      const reportProgress = progress => dispatch(pullProgressed(progress));
      let counts;

      async function updateCounts() {
        const streams = selectIsRouteSyncOn(getState()) ? ['progress', 'routes'] : ['progress'];
        counts = await countUnsyncedRecords(storage.database, streams);
      }

      dispatch(syncStarted());
      try {
        const syncThunk = runAuthorized(session => syncAccount(session, reportProgress));
        await dispatch(syncThunk).finally(updateCounts);
        dispatch(syncFinished({ ...counts, errorCode: null }));
        return { isComplete: counts.pendingCount === 0 };
      } catch (error) {
        dispatch(syncFinished({ ...counts, errorCode: getErrorCode(error) }));
        return { isComplete: false, error };
      }
    });
}

/** Syncs at the user's request, which also retries rejected records. Rejects on failure. */
export function syncNow() {
  return async (dispatch, getState, { storage }) => {
    await storage.runTransaction(() => ({ statements: [buildRejectedRequeue()] }));
    const { error } = await dispatch(runSync());
    if (error) {
      throw error;
    }
  };
}
