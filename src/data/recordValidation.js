import { boolean, pattern, record as dictionary, string, type, validate } from 'superstruct';

import { DATA_SCHEMA_BY_TYPE, UUID } from './recordSchemas';
import { PROFILE_ID, RECORD_TYPES } from './recordTypes';

const IDENTIFIER = pattern(string(), /^[a-z][A-Za-z0-9]{0,63}$/);
// A counter that starts with 9 could outgrow its 15 digits on a later edit.
const VERSION = pattern(string(), /^[0-8]\d{14}-[0-9a-f]{8}$/);

const RECORD_SCHEMA = type({
  type: IDENTIFIER,
  id: UUID,
  deleted: boolean(),
  data: type({}),
  versions: dictionary(IDENTIFIER, VERSION),
});

/**
 * Validates a record from outside the app. The data of an unknown type is not checked.
 * @returns {string | null} The path of the first invalid field, such as 'data.level'.
 */
export function findInvalidField(record) {
  const [recordError] = validate(record, RECORD_SCHEMA);
  if (recordError) {
    return recordError.path.join('.') || 'type';
  }
  if ((record.type === 'profile') !== (record.id === PROFILE_ID)) {
    return 'id';
  }
  if (record.deleted) {
    return record.type === 'profile' ? 'deleted' : null;
  }

  if (RECORD_TYPES.includes(record.type)) {
    const [dataError] = validate(record.data, DATA_SCHEMA_BY_TYPE[record.type]);
    if (dataError) {
      return ['data', ...dataError.path].join('.');
    }
  }
  const unpairedField = Object.keys({ ...record.data, ...record.versions }).find(
    field => Object.hasOwn(record.data, field) !== Object.hasOwn(record.versions, field),
  );
  return unpairedField === undefined ? null : `versions.${unpairedField}`;
}
