import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

const CREDENTIALS_NAME = 'authSession';

const getRouteKeyName = accountId => `routeKey.${accountId}`;

/**
 * The keychain and SQLite cannot be written atomically, so the token is stored with the
 * authSessionId that SQLite must hold for the token to be used.
 * @typedef {{authSessionId: string, token: string}} Credentials
 */

/** @returns {Promise<Credentials | null>} */
export async function readCredentials(keychain) {
  const secret = await keychain.getSecret(CREDENTIALS_NAME);
  return secret && JSON.parse(secret);
}

/** @param {Credentials} credentials */
export function writeCredentials(keychain, credentials) {
  return keychain.setSecret(CREDENTIALS_NAME, JSON.stringify(credentials));
}

export function deleteCredentials(keychain) {
  return keychain.deleteSecret(CREDENTIALS_NAME);
}

/** @returns {Promise<Uint8Array | null>} */
export async function readRouteKey(keychain, accountId) {
  const secret = await keychain.getSecret(getRouteKeyName(accountId));
  return secret && hexToBytes(secret);
}

export function writeRouteKey(keychain, accountId, key) {
  return keychain.setSecret(getRouteKeyName(accountId), bytesToHex(key));
}

export function deleteRouteKey(keychain, accountId) {
  return keychain.deleteSecret(getRouteKeyName(accountId));
}
