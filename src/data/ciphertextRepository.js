import { queryByIds } from './queryByIds';

/**
 * @typedef {{version: string, isReadable: boolean}} RemoteCiphertext
 *   What the last pull showed of a record's encrypted copy on the server.
 */

/** @returns {Promise<Map<string, RemoteCiphertext>>} By record id. */
export async function readRemoteCiphertexts(database, references) {
  const rows = await queryByIds(database, 'remote_ciphertexts', references);
  return new Map(
    rows.map(row => [row.id, { version: row.version, isReadable: row.is_readable === 1 }]),
  );
}

/** @param {RemoteCiphertext} ciphertext */
export function buildRemoteCiphertextWrite(id, { version, isReadable }) {
  return [
    'INSERT OR REPLACE INTO remote_ciphertexts (id, version, is_readable) VALUES (?, ?, ?)',
    [id, version, Number(isReadable)],
  ];
}

export function buildRemoteCiphertextReset() {
  return ['DELETE FROM remote_ciphertexts'];
}
