import { NIL } from 'uuid';

/**
 * @typedef {import('./api/schema').components['schemas']['SyncRecord']} SyncRecord
 * @typedef {'progress' | 'routes' | 'local'} Stream
 *   The endpoint through which a record syncs. Records of 'local' never leave the phone.
 * @typedef {SyncRecord & {stream: Stream, syncStatus: 'pending' | 'synced' | 'rejected'}} StoredRecord
 */

export const PROFILE_ID = NIL;

/** @type {Record<string, Stream>} */
export const STREAM_BY_TYPE = {
  profile: 'progress',
  step: 'progress',
  driveSession: 'progress',
  exerciseSession: 'progress',
  route: 'routes',
  mapNote: 'routes',
  contact: 'local',
};

export const RECORD_TYPES = Object.keys(STREAM_BY_TYPE);

export function getRecordKey({ type, id }) {
  return `${type}/${id}`;
}

/** @returns {SyncRecord} The record without its local bookkeeping. */
export function toSyncRecord({ type, id, deleted, data, versions }) {
  return { type, id, deleted, data, versions };
}
