import { lightFormat } from 'date-fns/lightFormat';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

import { readAllRecords } from '../data/recordRepository';
import { toSyncRecord } from '../data/recordTypes';
import { deriveLadder } from '../domain/ladder';
import {
  assertExportSize,
  buildExport,
  countMissingRecords,
  ExportFileError,
  parseExport,
  serializeExport,
} from '../sync/export/exportFile';
import { prepareRestore } from '../sync/export/restore';
import { decryptRecord } from '../sync/routeCipher';
import { getRouteKeyId } from '../sync/routeKey';
import { readRouteKey } from '../sync/secrets';
import { selectAccountState, selectIsRouteSyncOn } from './accountSelectors';
import { selectDriveSessions, selectProfile, selectSteps } from './selectors';
import { runAuthorized, runSync } from './sync';
import { restoreCommitted } from './syncSlice';

// Years of history arrive as one response of several megabytes.
const CLOUD_EXPORT_TIMEOUT_MS = 180_000;

function shareExport({ locale, sharing }, namePrefix, content) {
  const zonedNow = toZonedTime(new Date(), locale.getTimeZone());
  return sharing.shareFile({
    name: `${namePrefix}-${lightFormat(zonedNow, 'yyyy-MM-dd')}.json`,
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
    await shareExport(services, 'layby-export', content);
  };
}

function fetchCloudExport() {
  return runAuthorized(async ({ api, headers }) => {
    const { data } = await api.GET('/export', { headers, timeoutMs: CLOUD_EXPORT_TIMEOUT_MS });
    return data;
  });
}

/** @returns A thunk that resolves {missingCount}, the number of records that the file lacks. */
export function shareCloudExport() {
  return async (dispatch, getState, { services }) => {
    let content = await dispatch(fetchCloudExport());
    if (countMissingRecords(content) > 0 && selectIsRouteSyncOn(getState())) {
      // The export has reset the route cursors, so this sync pushes every route of the phone.
      await dispatch(runSync());
      content = await dispatch(fetchCloudExport());
    }
    await shareExport(services, 'layby-cloud-export', content);
    return { missingCount: countMissingRecords(content) };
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
    dispatch(restoreCommitted());
    return changes.records.filter(record => !record.deleted).length;
  };
}

function decryptRecords(key, encryptedRecords) {
  const plainRecords = encryptedRecords.map(record => key && decryptRecord(key, record));
  return {
    records: plainRecords.filter(Boolean),
    undecryptedRecords: encryptedRecords.filter((_, index) => !plainRecords[index]),
  };
}

/**
 * @typedef {object} RestoreResult
 * @property {number} changedCount
 * @property {number} missingCount The records that the server had lost before a cloud export.
 * @property {string} [routeKeyId] The id of the key that a cloud export was encrypted with.
 * @property {object[]} undecryptedRecords The records of a cloud export that need the recovery key.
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
    const { records, undecryptedRecords } = decryptRecords(key, content.encryptedRecords);
    const changedCount = await dispatch(restoreRecords([...content.records, ...records]));
    const { missingCount, routeKeyId } = content;
    return { changedCount, missingCount, undecryptedRecords, routeKeyId };
  };
}

/**
 * @param {RestoreResult} result
 * @returns A thunk that resolves the updated RestoreResult, or rejects when key decrypts no record.
 */
export function restoreEncryptedRecords(key, result) {
  return async dispatch => {
    const { records, undecryptedRecords } = decryptRecords(key, result.undecryptedRecords);
    if (records.length === 0) {
      const isCorrectKey = getRouteKeyId(key) === result.routeKeyId;
      throw new ExportFileError(isCorrectKey ? 'invalid_ciphertext' : 'wrong_key');
    }
    const changedCount = result.changedCount + (await dispatch(restoreRecords(records)));
    return { ...result, changedCount, undecryptedRecords };
  };
}
