import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes, managedNonce } from '@noble/ciphers/utils.js';
import { base64, utf8 } from '@scure/base';

const FORMAT_VERSION = 1;

function createCipher(key, { type, id }) {
  const associatedData = utf8.decode(`${FORMAT_VERSION}/${type}/${id}`);
  return managedNonce(xchacha20poly1305)(key, associatedData);
}

/** @returns {string} Base64 of the format version, a random nonce, the ciphertext and its tag. */
export function encryptRecord(key, record) {
  const plaintext = utf8.decode(JSON.stringify({ data: record.data, versions: record.versions }));
  const sealed = createCipher(key, record).encrypt(plaintext);
  return base64.encode(concatBytes(Uint8Array.of(FORMAT_VERSION), sealed));
}

/**
 * @param {import('../data/recordTypes').SyncRecord} record Its data is {ciphertext}.
 * @returns The plain record, or null for another key, another format version or altered bytes.
 */
export function decryptRecord(key, record) {
  try {
    const bytes = base64.decode(record.data.ciphertext);
    if (bytes[0] !== FORMAT_VERSION) {
      return null;
    }
    const plaintext = createCipher(key, record).decrypt(bytes.subarray(1));
    const { data, versions } = JSON.parse(utf8.encode(plaintext));
    return { type: record.type, id: record.id, deleted: false, data, versions };
  } catch {
    return null;
  }
}
