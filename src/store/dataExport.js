import { lightFormat } from 'date-fns/lightFormat';

import { readAllRecords } from '../data/recordRepository';
import { toSyncRecord } from '../data/recordTypes';
import { deriveLadder } from '../domain/ladder';
import {
  assertExportSize,
  buildExport,
  ExportFileError,
  parseExport,
  serializeExport,
} from '../sync/export/exportFile';
import { prepareRestore } from '../sync/export/restore';
import { decryptRecord } from '../sync/routeCipher';
import { readRouteKey } from '../sync/secrets';
import { selectAccountState, selectIsRouteSyncOn } from './accountSelectors';
import { selectDriveSessions, selectProfile, selectSteps } from './selectors';
import { runAuthorized } from './sync';

// Years of history arrive as one response of several megabytes.
const CLOUD_EXPORT_TIMEOUT_MS = 180_000;

function shareExport(sharing, namePrefix, content) {
  return sharing.shareFile({
    name: `${namePrefix}-${lightFormat(new Date(), 'yyyy-MM-dd')}.json`,
    mimeType: 'application/json',
    content: serializeExport(content),
  });
}

export function shareLocalExport() {
  return async (dispatch, getState, { services, storage }) => {
    const storedRecords = await readAllRecords(storage.database);
    const state = getState();
    const { accountId = null, lastSyncAt = null } = selectAccountState(state);
    const { activeStepId } = selectProfile(state);
    const content = buildExport({
      records: [...storedRecords.values()].filter(record => !record.deleted).map(toSyncRecord),
      ladder: deriveLadder(selectSteps(state), selectDriveSessions(state), activeStepId),
      account: { accountUid: accountId, lastSyncAt, routeSyncOn: selectIsRouteSyncOn(state) },
      exportedAt: new Date().toISOString(),
    });
    await shareExport(services.sharing, 'layby-export', content);
  };
}

export function shareCloudExport() {
  return async (dispatch, getState, { services }) => {
    const fetchExport = ({ api, headers }) =>
      api.GET('/export', { headers, timeoutMs: CLOUD_EXPORT_TIMEOUT_MS });
    const { data } = await dispatch(runAuthorized(fetchExport));
    await shareExport(services.sharing, 'layby-cloud-export', data);
  };
}

function restoreRecords(records) {
  return async (dispatch, getState, { storage }) => {
    let changes;
    await storage.runTransaction(async () => {
      const storedRecords = await readAllRecords(storage.database);
      const { goalCandidates } = selectAccountState(getState());
      changes = prepareRestore(storedRecords, records, { goalCandidates, nowMs: Date.now() });
      return changes;
    });
    return changes.records.length;
  };
}

function decryptRecords(key, encryptedRecords) {
  const plainRecords = encryptedRecords.map(record => key && decryptRecord(key, record));
  return {
    records: plainRecords.filter(Boolean),
    lockedRecords: encryptedRecords.filter((_, index) => !plainRecords[index]),
  };
}

/**
 * @typedef {object} RestoreResult
 * @property {number} changedCount
 * @property {object[]} lockedRecords The records of a cloud export that need the recovery key.
 */

/** @returns A thunk that resolves a RestoreResult, or null when the user cancels the picker. */
export function restoreFromFile() {
  return async (dispatch, getState, { services: { documents, keychain } }) => {
    const file = await documents.pickDocument();
    if (!file) {
      return null;
    }
    assertExportSize(file.sizeBytes);
    const text = await file.readText().catch(error => {
      throw new ExportFileError('unreadable', { cause: error.message });
    });

    const content = parseExport(text);
    const key = content.accountId && (await readRouteKey(keychain, content.accountId));
    const { records, lockedRecords } = decryptRecords(key, content.encryptedRecords);
    const changedCount = await dispatch(restoreRecords([...content.records, ...records]));
    return { changedCount, lockedRecords };
  };
}

/** @returns A thunk that resolves a RestoreResult, or rejects when key decrypts no record. */
export function restoreLockedRecords(key, encryptedRecords) {
  return async dispatch => {
    const { records, lockedRecords } = decryptRecords(key, encryptedRecords);
    if (records.length === 0) {
      throw new ExportFileError('wrong_key');
    }
    return { changedCount: await dispatch(restoreRecords(records)), lockedRecords };
  };
}
