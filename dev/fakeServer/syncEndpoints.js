import { STREAM_BY_TYPE } from '../../src/data/recordTypes';
import { findInvalidField } from '../../src/data/recordValidation';
import { requireAccount } from './authEndpoints';
import { HttpError } from './HttpError';
import { appendRecord, createRecordLog, readPage } from './recordLog';

const MAX_PUSH_RECORD_COUNT = 200;

function getRejectionCode(stream, record) {
  if (STREAM_BY_TYPE[record.type] !== stream) {
    return 'unknown_type';
  }
  const isValid =
    stream === 'routes'
      ? record.deleted || Object.keys(record.data).join() === 'ciphertext'
      : findInvalidField(record) === null;
  return isValid ? null : 'invalid_record';
}

/** @returns {import('./createFakeServer').Endpoints} */
export function createSyncEndpoints(state, { pageSize, publishEvent }) {
  function requireRouteKey({ token, query }) {
    const account = requireAccount(state, token);
    if (!account.routeKeyId || account.routeKeyId !== query.keyId) {
      throw new HttpError(409, 'route_key_mismatch');
    }
    return account;
  }

  function pushRecords(account, stream, { token, body }) {
    if (body.records.length > MAX_PUSH_RECORD_COUNT) {
      throw new HttpError(400, 'invalid_request', { field: 'records' });
    }
    const rejected = [];
    for (const record of body.records) {
      const code = getRejectionCode(stream, record);
      if (code) {
        rejected.push({ id: record.id, code });
      } else {
        appendRecord(account[stream], record);
      }
    }
    if (rejected.length < body.records.length) {
      publishEvent(token);
    }
    return { rejected };
  }

  return {
    'GET /sync/progress': ({ token, query }) =>
      readPage(requireAccount(state, token).progress, query.cursor, pageSize),

    'PUT /sync/progress': request =>
      pushRecords(requireAccount(state, request.token), 'progress', request),

    'GET /sync/routes': request =>
      readPage(requireRouteKey(request).routes, request.query.cursor, pageSize),

    'PUT /sync/routes': request => pushRecords(requireRouteKey(request), 'routes', request),

    'DELETE /sync/routes': ({ token }) => {
      const account = requireAccount(state, token);
      account.routes = createRecordLog();
      delete account.routeKeyId;
      publishEvent(token);
    },

    'PUT /sync/routes/key': ({ token, body }) => {
      const account = requireAccount(state, token);
      account.routeKeyId ??= body.keyId;
      if (account.routeKeyId !== body.keyId) {
        throw new HttpError(409, 'route_key_mismatch');
      }
    },
  };
}
