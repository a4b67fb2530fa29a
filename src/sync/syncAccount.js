import { prepareOrphanNoteDeletion } from './orphanNotes';
import { createProgressStream } from './progressStream';
import { getRouteKeyId } from './routeKey';
import { createRouteStream } from './routeStream';
import { readRouteKey } from './secrets';
import { syncStream } from './syncStream';

function stopRouteSync({ storage, getAccountState }, routeKeyId) {
  return storage.runTransaction(() =>
    getAccountState().routeKeyId === routeKeyId
      ? { accountState: { routeKeyId: undefined, wasRouteSyncStopped: true } }
      : {},
  );
}

async function syncRoutes(session) {
  const { accountId, routeKeyId, routesCursor } = session.getAccountState();
  const key = await readRouteKey(session.keychain, accountId);
  if (!key || getRouteKeyId(key) !== routeKeyId) {
    await stopRouteSync(session, routeKeyId);
    return;
  }

  try {
    await syncStream(session, createRouteStream(session, key));
    if (session.getAccountState().routesCursor !== routesCursor) {
      await session.storage.runTransaction(() =>
        prepareOrphanNoteDeletion(session.storage.database),
      );
    }
  } catch (error) {
    if (error.code !== 'route_key_mismatch') {
      throw error;
    }
    // Registering the key again would undo another phone's deletion of the cloud routes.
    await stopRouteSync(session, routeKeyId);
  }
}

/**
 * Syncs progress, and routes when route sync is on.
 * @param {import('./authSession').AuthSession} session
 */
export async function syncAccount(session, onProgress) {
  await syncStream(session, createProgressStream(session), onProgress);
  if (session.getAccountState().routeKeyId) {
    await syncRoutes(session);
  }
  await session.storage.runTransaction(() => {
    session.assertCurrent();
    return { accountState: { lastSyncAt: new Date().toISOString() } };
  });
}
