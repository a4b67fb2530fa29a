import { v4 as createUuid } from 'uuid';

import { buildTombstoneRemoval } from '../data/recordRepository';
import { buildStreamRequeue, countUnsyncedRecords } from '../data/syncQueueRepository';
import { createAuthHeaders } from '../sync/authSession';
import {
  deleteCredentials,
  deleteRouteKey,
  readCredentials,
  writeCredentials,
} from '../sync/secrets';
import { selectAccountState, selectAuthSessionId } from './accountSelectors';
import { updateProfile } from './records';
import { selectDeviceState } from './selectors';
import { runAuthorized } from './sync';

/** @typedef {{accountId: string, email: string, token: string}} SignIn A verified sign-in. */

const UNLINKED_STATE = {
  accountId: undefined,
  authSessionId: undefined,
  lastSyncAt: undefined,
  routeKeyId: undefined,
  wasRouteSyncStopped: undefined,
};

/**
 * Resolves whether removing this phone's progress would remove the only copy of any of it.
 * @param {SignIn} signIn A sign-in to a different account.
 */
export function hasProgressWithoutBackup(signIn) {
  return async (dispatch, getState, { storage }) => {
    const { email, wasTokenRefused } = selectAccountState(getState());
    const { reflectionDrafts = {} } = selectDeviceState(getState());
    // An address gets a new account id only after its previous account was deleted.
    const mayBeDeleted = wasTokenRefused || email === signIn.email;
    const { pendingCount, rejectedCount } = await countUnsyncedRecords(storage.database, [
      'progress',
    ]);
    return mayBeDeleted || pendingCount + rejectedCount + Object.keys(reflectionDrafts).length > 0;
  };
}

/** @param {SignIn} signIn */
export function linkAccount({ accountId, email, token }, { shouldRemoveProgress = false } = {}) {
  return async (dispatch, getState, { services, storage }) => {
    const authSessionId = createUuid();
    const replacedCredentials = await readCredentials(services.keychain);
    await writeCredentials(services.keychain, { authSessionId, token });
    await storage.runTransaction(() => {
      const previous = selectAccountState(getState());
      const isAccountChange = (previous.lastAccountId ?? accountId) !== accountId;
      return {
        // A deletion made under one account must not delete another account's copy.
        statements: [
          ...(isAccountChange ? [buildTombstoneRemoval()] : []),
          buildStreamRequeue('progress'),
        ],
        removedStreams: shouldRemoveProgress ? ['progress'] : [],
        deviceState: shouldRemoveProgress ? { reflectionDrafts: undefined } : {},
        accountState: {
          ...(previous.accountId !== accountId && UNLINKED_STATE),
          ...(previous.lastAccountId !== accountId && { isProfileJoinPending: true }),
          ...(shouldRemoveProgress && { goalCandidates: undefined }),
          accountId,
          lastAccountId: accountId,
          email,
          authSessionId,
          progressCursor: undefined,
          lastSyncAt: undefined,
          wasTokenRefused: undefined,
        },
      };
    });
    if (replacedCredentials) {
      await dispatch(revokeToken(replacedCredentials.token));
    }
  };
}

/** Resolves the goalCandidates that joining two profiles left. */
export function chooseGoals(goals) {
  return async (dispatch, getState, { storage }) => {
    await dispatch(updateProfile({ goals }));
    await storage.runTransaction(() => ({ accountState: { goalCandidates: undefined } }));
  };
}

/** Keeps all local data. SyncLifecycle then revokes the token. */
export function unlinkAccount() {
  return (dispatch, getState, { storage }) =>
    storage.runTransaction(() => ({ accountState: UNLINKED_STATE }));
}

/** Resolves whether the token is now invalid; it is not when the server could not be reached. */
function revokeToken(token) {
  return (dispatch, getState, { api }) =>
    api.DELETE('/auth/session', { headers: createAuthHeaders(token) }).then(
      () => true,
      error => error.code === 'unauthorized',
    );
}

/** @param {SignIn} signIn Its token is revoked unless the user went on to link its account. */
export function revokeUnlinkedSignIn({ accountId, token }) {
  return async (dispatch, getState) => {
    if (selectAccountState(getState()).accountId !== accountId) {
      await dispatch(revokeToken(token));
    }
  };
}

/**
 * Revokes and deletes a token that no auth session uses: one left by unlinking, or by an earlier
 * installation, since the iOS keychain outlives the database.
 */
export function discardUnusedToken() {
  return async (dispatch, getState, { services: { keychain } }) => {
    const credentials = await readCredentials(keychain);
    if (!credentials || credentials.authSessionId === selectAuthSessionId(getState())) {
      return;
    }
    const isRevoked = await dispatch(revokeToken(credentials.token));
    // A sign-in may have replaced the token during the request.
    if (isRevoked && (await readCredentials(keychain))?.token === credentials.token) {
      await deleteCredentials(keychain);
    }
  };
}

export function fetchAccount() {
  return runAuthorized(async ({ api, headers }) => (await api.GET('/account', { headers })).data);
}

export function revokeOtherSessions() {
  return runAuthorized(({ api, headers }) => api.DELETE('/auth/other-sessions', { headers }));
}

/** Keeps all local data, which counts as not backed up from then on. */
export function deleteCloudAccount() {
  return runAuthorized(async ({ api, headers, storage, keychain, getAccountState }) => {
    const { accountId } = getAccountState();
    await api.DELETE('/account', { headers });
    await storage.runTransaction(() => ({
      statements: [buildStreamRequeue('progress')],
      accountState: { ...UNLINKED_STATE, email: undefined },
    }));
    await deleteRouteKey(keychain, accountId);
  });
}
