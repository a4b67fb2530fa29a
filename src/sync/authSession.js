import { ApiError } from '../data/api/ApiError';
import { readCredentials } from './secrets';

/**
 * @typedef {object} SyncContext
 * @property {import('../data/api/client').ApiClient} api
 * @property {import('../data/storage').Storage} storage
 * @property {import('../services/types').KeychainService} keychain
 * @property {() => object} getAccountState
 *
 * @typedef {SyncContext & {headers: object, assertCurrent: () => void}} AuthSession
 *   assertCurrent throws a SyncCancelledError once the phone has left this auth session.
 */

export class SyncCancelledError extends Error {}

export function createAuthHeaders(token) {
  return { Authorization: `Bearer ${token}` };
}

/**
 * Runs operation with the current token. A 401 or a missing token ends the auth session, which
 * leaves the account linked and its queue intact until the next sign-in.
 * @template T
 * @param {SyncContext} context
 * @param {(session: AuthSession) => Promise<T>} operation
 */
export async function runWithAuthSession(context, operation) {
  const { authSessionId } = context.getAccountState();
  const isCurrent = () => context.getAccountState().authSessionId === authSessionId;

  function assertCurrent() {
    if (!isCurrent()) {
      throw new SyncCancelledError('authSessionId changed');
    }
  }

  try {
    const credentials = await readCredentials(context.keychain);
    if (!credentials || credentials.authSessionId !== authSessionId) {
      throw new ApiError({ code: 'unauthorized', message: 'No token matches authSessionId' });
    }
    const headers = createAuthHeaders(credentials.token);
    return await operation({ ...context, headers, assertCurrent });
  } catch (error) {
    if (error.code === 'unauthorized') {
      await context.storage.runTransaction(() =>
        isCurrent() ? { accountState: { authSessionId: undefined, wasTokenRefused: true } } : {},
      );
    }
    throw error;
  }
}
