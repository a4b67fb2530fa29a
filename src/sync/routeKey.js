import { equalBytes } from '@noble/ciphers/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, randomBytes } from '@noble/hashes/utils.js';
import { base32crockford, utf8 } from '@scure/base';

const KEY_BYTE_COUNT = 32;
const CHECKSUM_BYTE_COUNT = 3;
const KEY_ID_BYTE_COUNT = 16;
// White space, ASCII punctuation, typographic dashes and quotes, and invisible format characters.
const SEPARATOR_PATTERN = /[\s.,_"'\u00ad\u200b-\u201f\u202a-\u202e\u2060-\u2069\u2212-]/g;

export const RECOVERY_KEY_LENGTH = 56;

export function generateRouteKey() {
  return randomBytes(KEY_BYTE_COUNT);
}

/** Derives the identifier by which the server tells keys apart without learning them. */
export function getRouteKeyId(key) {
  const digest = hmac(sha256, key, utf8.decode('layby-route-key-id'));
  return bytesToHex(digest.subarray(0, KEY_ID_BYTE_COUNT));
}

function getChecksum(key) {
  return sha256(key).subarray(0, CHECKSUM_BYTE_COUNT);
}

/** @returns {string} 14 groups of 4 characters, separated by spaces. */
export function formatRecoveryKey(key) {
  const characters = base32crockford.encode(concatBytes(key, getChecksum(key)));
  return characters.match(/.{4}/g).join(' ');
}

/**
 * Accepts any spacing and case, and reads O as 0 and I or L as 1.
 * @returns {{key: Uint8Array} | {error: {code: 'character', character: string}
 *   | {code: 'length', length: number} | {code: 'checksum'}}}
 */
export function parseRecoveryKey(text) {
  const characters = text.normalize('NFKC').replace(SEPARATOR_PATTERN, '');
  const character = [...characters].find(candidate => !/[0-9A-TV-Z]/i.test(candidate));
  if (character) {
    return { error: { code: 'character', character } };
  }
  if (characters.length !== RECOVERY_KEY_LENGTH) {
    return { error: { code: 'length', length: characters.length } };
  }

  const bytes = base32crockford.decode(characters);
  const key = bytes.slice(0, KEY_BYTE_COUNT);
  const isIntact = equalBytes(getChecksum(key), bytes.subarray(KEY_BYTE_COUNT));
  return isIntact ? { key } : { error: { code: 'checksum' } };
}
