// docs/data-formats.md lists the keys of the account state.
export const selectAccountState = state => state.accountState;
export const selectAuthSessionId = state => state.accountState.authSessionId;
export const selectIsRouteSyncOn = state => Boolean(state.accountState.routeKeyId);
export const selectSyncState = state => state.sync;

/** Changes whenever a stream that is switched on has new records to send. */
export function selectQueueSignature({ accountState: { routeKeyId }, sync: { queueRevisions } }) {
  return [queueRevisions.progress, routeKeyId, routeKeyId && queueRevisions.routes].join();
}

/** @returns {'unlinked' | 'signedOut' | 'offline' | 'failed' | 'syncing' | 'rejected' | 'synced'} */
export function selectSyncStatus({ accountState, sync }) {
  if (!accountState.accountId) {
    return 'unlinked';
  }
  if (!accountState.authSessionId) {
    return 'signedOut';
  }
  if (sync.errorCode) {
    return sync.errorCode === 'offline' ? 'offline' : 'failed';
  }
  if (sync.isRunning || sync.pendingCount > 0 || !accountState.lastSyncAt) {
    return 'syncing';
  }
  return sync.rejectedCount > 0 ? 'rejected' : 'synced';
}
