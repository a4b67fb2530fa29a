/** @typedef {import('../data/recordTypes').SyncRecord} SyncRecord */

export function createTombstone({ type, id }) {
  return { type, id, deleted: true, data: {}, versions: {} };
}

/**
 * Merges two copies of a record: a tombstone wins, and otherwise each field's higher version.
 * server/testdata/merge-vectors.json holds this function and the server's to the same results.
 * @param {SyncRecord | undefined} local
 * @param {SyncRecord} remote
 * @returns {SyncRecord}
 */
export function mergeRecords(local, remote) {
  if (local?.deleted || remote.deleted) {
    return createTombstone(remote);
  }

  const data = { ...local?.data };
  const versions = { ...local?.versions };
  for (const [field, remoteVersion] of Object.entries(remote.versions)) {
    if (!Object.hasOwn(versions, field) || remoteVersion > versions[field]) {
      data[field] = remote.data[field];
      versions[field] = remoteVersion;
    }
  }
  return { type: remote.type, id: remote.id, deleted: false, data, versions };
}

export function hasSameVersions(left, right) {
  const fields = Object.keys(left.versions);
  return (
    left.deleted === right.deleted &&
    fields.length === Object.keys(right.versions).length &&
    fields.every(field => left.versions[field] === right.versions[field])
  );
}
