import { PROFILE_ID } from '../data/recordTypes';
import { prepareEdits } from '../sync/localEdits';

/**
 * Commits the changes in one SQLite transaction and then updates Redux. Calls run in order. The
 * promise rejects when the write fails, and nothing has changed in that case.
 * @param {object} changes
 * @param {import('../sync/localEdits').Edit[]} [changes.records]
 *   data holds the changed fields; null clears a field and undefined leaves it.
 * @param {object} [changes.deviceState] A patch of JSON values; undefined deletes a key.
 */
export function commitChanges({ records = [], deviceState }) {
  return (dispatch, getState, { storage }) =>
    storage.runTransaction(async () => ({
      records: await prepareEdits(storage.database, records, Date.now()),
      deviceState,
    }));
}

export function saveRecord(type, id, data) {
  return commitChanges({ records: [{ type, id, data }] });
}

export function deleteRecord(type, id) {
  return commitChanges({ records: [{ type, id, deleted: true }] });
}

export function updateProfile(patch) {
  return saveRecord('profile', PROFILE_ID, patch);
}

export function updateDeviceState(patch) {
  return commitChanges({ deviceState: patch });
}
