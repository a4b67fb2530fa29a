import { ApiError } from '../data/api/ApiError';
import { buildRemoteCiphertextReset } from '../data/ciphertextRepository';
import { buildStreamRequeue } from '../data/syncQueueRepository';
import { getRouteKeyId } from '../sync/routeKey';
import { deleteRouteKey, readRouteKey, writeRouteKey } from '../sync/secrets';
import { runAuthorized } from './sync';

const ROUTE_SYNC_OFF = { accountState: { routeKeyId: undefined, wasRouteSyncStopped: undefined } };

async function fetchRouteKeyId({ api, headers }) {
  const { data: account } = await api.GET('/account', { headers });
  return account.routeKeyId;
}

async function activateRouteKey({ keychain, storage, getAccountState, assertCurrent }, key) {
  assertCurrent();
  await writeRouteKey(keychain, getAccountState().accountId, key);
  await storage.runTransaction(() => {
    assertCurrent();
    return {
      statements: [buildStreamRequeue('routes'), buildRemoteCiphertextReset()],
      accountState: {
        routeKeyId: getRouteKeyId(key),
        routesCursor: undefined,
        wasRouteSyncStopped: undefined,
      },
    };
  });
}

/**
 * Switches route sync on when the keychain holds the account's key.
 * @returns A thunk that resolves 'enabled', 'needsNewKey' or 'needsRecoveryKey'.
 */
export function enableRouteSync() {
  return runAuthorized(async session => {
    const routeKeyId = await fetchRouteKeyId(session);
    if (!routeKeyId) {
      return 'needsNewKey';
    }
    const key = await readRouteKey(session.keychain, session.getAccountState().accountId);
    if (!key || getRouteKeyId(key) !== routeKeyId) {
      return 'needsRecoveryKey';
    }
    await activateRouteKey(session, key);
    return 'enabled';
  });
}

/** Switches route sync on with a new key. Rejects with route_key_mismatch if the account has one. */
export function registerRouteKey(key) {
  return runAuthorized(async session => {
    const body = { keyId: getRouteKeyId(key) };
    await session.api.PUT('/sync/routes/key', { headers: session.headers, body });
    await activateRouteKey(session, key);
  });
}

/** Switches route sync on with an entered key. Rejects with route_key_mismatch for a wrong one. */
export function recoverRouteKey(key) {
  return runAuthorized(async session => {
    if ((await fetchRouteKeyId(session)) !== getRouteKeyId(key)) {
      throw new ApiError({ code: 'route_key_mismatch', message: 'key does not match routeKeyId' });
    }
    await activateRouteKey(session, key);
  });
}

/** Keeps the cloud copies and the key, and works offline. */
export function disableRouteSync() {
  return (dispatch, getState, { storage }) => storage.runTransaction(() => ROUTE_SYNC_OFF);
}

/** Deletes the cloud copies and the key, and keeps this phone's routes. */
export function deleteCloudRoutes() {
  return runAuthorized(async ({ api, headers, storage, keychain, getAccountState }) => {
    const { accountId } = getAccountState();
    await api.DELETE('/sync/routes', { headers });
    await storage.runTransaction(() => ROUTE_SYNC_OFF);
    await deleteRouteKey(keychain, accountId);
  });
}
