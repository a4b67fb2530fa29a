import { utf8 } from '@scure/base';

import { STREAM_BY_TYPE } from '../../data/recordTypes';
import { findInvalidField } from '../../data/recordValidation';

const FORMAT = 'layby-export';
const FORMAT_VERSION = 1;
const DERIVED_STEP_FIELDS = ['status', 'attempts', 'completedAt'];
const ZONED_TIME = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:\d\d)$/;
const MAX_EXPORT_SIZE_MB = 64;
// The server's limits, on which readEntities relies to keep a result row readable on Android.
const MAX_PROGRESS_RECORD_BYTES = 16 * 1024;
const MAX_RECORD_BYTES = 1024 * 1024;

export class ExportFileError extends Error {
  /**
   * @param {'too_large' | 'unreadable' | 'wrong_encoding' | 'not_json' | 'wrong_format'
   *   | 'newer_format' | 'invalid_record' | 'record_too_large' | 'wrong_key'
   *   | 'invalid_ciphertext'} code
   */
  constructor(code, details = {}) {
    super(`Cannot restore the file: ${code} ${JSON.stringify(details)}`);
    this.code = code;
    this.details = details;
  }
}

function addDerivedFields(record, derivedStep) {
  const derivedFields = DERIVED_STEP_FIELDS.map(field => [field, derivedStep[field]]);
  return { ...record, data: { ...record.data, ...Object.fromEntries(derivedFields) } };
}

// Lists sort timestamps as strings, and some JSON tools rewrite them in local time.
function normalizeTimestamp(field, value) {
  const isTimestamp = field.endsWith('At') && typeof value === 'string' && ZONED_TIME.test(value);
  return (isTimestamp && new Date(value.replace(' ', 'T')).toJSON()) || value;
}

function normalizeRecord(record) {
  if (!record?.data) {
    return record;
  }
  const fields = Object.entries(record.data)
    .filter(([field]) => record.type !== 'step' || !DERIVED_STEP_FIELDS.includes(field))
    .map(([field, value]) => [field, normalizeTimestamp(field, value)]);
  return { ...record, data: Object.fromEntries(fields) };
}

/**
 * @param {object} content
 * @param {import('../../data/recordTypes').SyncRecord[]} content.records
 * @param {Array<{id: string}>} content.ladder The steps with their derived fields.
 */
export function buildExport({ records, ladder, account, exportedAt }) {
  const stepsById = new Map(ladder.map(step => [step.id, step]));
  return {
    format: FORMAT,
    formatVersion: FORMAT_VERSION,
    exportedAt,
    account,
    records: records.map(record =>
      stepsById.has(record.id) ? addDerivedFields(record, stepsById.get(record.id)) : record,
    ),
  };
}

/** U+FFFD is escaped, so that a literal one shows that the file was saved in another encoding. */
export function serializeExport(content) {
  return JSON.stringify(content, null, 2).replaceAll('\ufffd', '\\ufffd');
}

export function assertExportSize(sizeBytes) {
  if (sizeBytes > MAX_EXPORT_SIZE_MB * 1024 * 1024) {
    throw new ExportFileError('too_large', { maxSizeMb: MAX_EXPORT_SIZE_MB });
  }
}

function isOversized({ type, data, versions }) {
  const maxBytes =
    STREAM_BY_TYPE[type] === 'progress' ? MAX_PROGRESS_RECORD_BYTES : MAX_RECORD_BYTES;
  return utf8.decode(JSON.stringify([data, versions])).length > maxBytes;
}

function parseJson(text) {
  try {
    // trim also removes a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    // UTF-16 that is read as UTF-8 has a NUL after each ASCII character.
    const isUtf16 = text.includes([...FORMAT].join('\0'));
    throw new ExportFileError(isUtf16 ? 'wrong_encoding' : 'not_json');
  }
}

/** Counts the records that the server had lost. Phone exports and older cloud exports list none. */
export function countMissingRecords({ missingRecords }) {
  return Array.isArray(missingRecords) ? missingRecords.length : 0;
}

/** Validates a phone or cloud export in full. Throws an ExportFileError. */
export function parseExport(text) {
  assertExportSize(text.length);
  const content = parseJson(text);
  if (content?.format === FORMAT && content.formatVersion > FORMAT_VERSION) {
    throw new ExportFileError('newer_format');
  }
  const { format, formatVersion, account, records, encryptedRecords = [] } = content ?? {};
  const hasRecordLists = Array.isArray(records) && Array.isArray(encryptedRecords);
  if (format !== FORMAT || formatVersion !== FORMAT_VERSION || !hasRecordLists) {
    throw new ExportFileError('wrong_format');
  }
  if (text.includes('\ufffd')) {
    throw new ExportFileError('wrong_encoding');
  }

  const plainRecords = records.map(normalizeRecord);
  plainRecords.forEach((record, index) => {
    const field = findInvalidField(record);
    if (field) {
      throw new ExportFileError('invalid_record', { recordNumber: index + 1, field });
    }
    if (isOversized(record)) {
      throw new ExportFileError('record_too_large', { recordNumber: index + 1 });
    }
  });
  return {
    accountId: account?.accountId,
    routeKeyId: account?.routeKeyId,
    records: plainRecords.filter(record => !record.deleted),
    encryptedRecords,
    missingCount: countMissingRecords(content),
  };
}
