import { v4 as createUuid } from 'uuid';

import { getRecordKey } from '../../src/data/recordTypes';
import { mergeRecords } from '../../src/sync/merge';
import { HttpError } from './HttpError';

/** One account's records of one stream. It is plain data, so that a backup can clone it. */
export function createRecordLog() {
  return { revision: 0, entriesByKey: {}, revisionsByCursor: {} };
}

export function appendRecord(log, record) {
  const key = getRecordKey(record);
  log.revision += 1;
  log.entriesByKey[key] = {
    revision: log.revision,
    record: mergeRecords(log.entriesByKey[key]?.record, record),
  };
}

export function readPage(log, cursor, pageSize) {
  const startRevision = cursor ? log.revisionsByCursor[cursor] : 0;
  if (startRevision === undefined) {
    throw new HttpError(410, 'cursor_unknown');
  }

  const entries = Object.values(log.entriesByKey)
    .filter(entry => entry.revision > startRevision)
    .sort((left, right) => left.revision - right.revision);
  const page = entries.slice(0, pageSize);
  const nextCursor = cursor && page.length === 0 ? cursor : createUuid();
  log.revisionsByCursor[nextCursor] = page.at(-1)?.revision ?? startRevision;
  return {
    records: page.filter(entry => !entry.isBlobMissing).map(entry => entry.record),
    cursor: nextCursor,
    hasMore: entries.length > page.length,
    remainingCount: entries.length - page.length,
  };
}

export function listLiveRecords(log) {
  return Object.values(log.entriesByKey)
    .filter(entry => !entry.isBlobMissing)
    .map(entry => entry.record)
    .filter(record => !record.deleted);
}

export function listMissingRecords(log) {
  return Object.values(log.entriesByKey)
    .filter(entry => entry.isBlobMissing)
    .map(({ record: { type, id } }) => ({ type, id }));
}
