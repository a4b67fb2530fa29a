import { buildRemoteCiphertextWrite, readRemoteCiphertexts } from '../data/ciphertextRepository';
import { SyncCancelledError } from './authSession';
import { createTombstone } from './merge';
import { prepareRemoteChanges } from './remoteChanges';
import { decryptRecord, encryptRecord } from './routeCipher';
import { getRouteKeyId } from './routeKey';
import { createVersion } from './versions';

/**
 * The server keeps the ciphertext with the highest version. The field versions travel inside it,
 * so the phones still merge a route field by field.
 * @param {import('./authSession').AuthSession} session
 * @returns {import('./syncStream').StreamAdapter}
 */
export function createRouteStream(session, key) {
  const { api, headers, storage } = session;
  const keyId = getRouteKeyId(key);

  function assertCurrent() {
    session.assertCurrent();
    if (session.getAccountState().routeKeyId !== keyId) {
      throw new SyncCancelledError('routeKeyId changed');
    }
  }

  async function preparePage(page) {
    const remoteRecords = page.records.filter(record => record.deleted);
    const ciphertextWrites = [];
    for (const record of page.records.filter(({ deleted }) => !deleted)) {
      const plainRecord = decryptRecord(key, record);
      const ciphertext = { version: record.versions.ciphertext, isReadable: plainRecord !== null };
      ciphertextWrites.push(buildRemoteCiphertextWrite(record.id, ciphertext));
      if (plainRecord) {
        remoteRecords.push(plainRecord);
      }
    }
    const changes = await prepareRemoteChanges(storage.database, 'routes', remoteRecords);
    return { ...changes, statements: [...changes.statements, ...ciphertextWrites] };
  }

  function encodeRecord(record, remoteCiphertext) {
    if (remoteCiphertext && !remoteCiphertext.isReadable) {
      return null;
    }
    if (record.deleted) {
      return createTombstone(record);
    }
    return {
      type: record.type,
      id: record.id,
      deleted: false,
      data: { ciphertext: encryptRecord(key, record) },
      versions: { ciphertext: createVersion(remoteCiphertext?.version, Date.now()) },
    };
  }

  async function encodeRecords(records) {
    const remoteCiphertexts = await readRemoteCiphertexts(storage.database, records);
    return records.map(record => encodeRecord(record, remoteCiphertexts.get(record.id)));
  }

  return {
    name: 'routes',
    cursorKey: 'routesCursor',
    assertCurrent,
    fetchPage: cursor => api.GET('/sync/routes', { headers, params: { query: { keyId, cursor } } }),
    sendRecords: records =>
      api.PUT('/sync/routes', { headers, params: { query: { keyId } }, body: { records } }),
    preparePage,
    encodeRecords,
  };
}
