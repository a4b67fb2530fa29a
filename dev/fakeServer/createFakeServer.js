import { getRecordKey } from '../../src/data/recordTypes';
import { createAccountEndpoints } from './accountEndpoints';
import { createAuthEndpoints } from './authEndpoints';
import { createEventHub } from './eventHub';
import { HttpError } from './HttpError';
import { createMapEndpoints } from './mapEndpoints';
import { listLiveRecords } from './recordLog';
import { createSyncEndpoints } from './syncEndpoints';

/**
 * @typedef {Record<string, (request: {body: any, query: object, token?: string}) => any>} Endpoints
 *   Keyed by 'METHOD /path'. An endpoint returns a JSON body, a Response or nothing (204), or
 *   throws an HttpError.
 *
 * @typedef {object} Fault
 * @property {number} [delayMs]
 * @property {'unreachable' | 'failure' | 'refusal'} [mode] No response, 500 or 429.
 */

const cloneJson = value => JSON.parse(JSON.stringify(value));

async function applyFault({ delayMs, mode }, signal) {
  if (delayMs) {
    await new Promise(resolve => {
      setTimeout(resolve, delayMs);
      signal.addEventListener('abort', resolve);
    });
  }
  if (signal.aborted || mode === 'unreachable') {
    throw new TypeError('Network request failed');
  }
  if (mode === 'failure') {
    throw new HttpError(500, 'internal');
  }
  if (mode === 'refusal') {
    throw new HttpError(429, 'rate_limited', { retryAfterS: 30 });
  }
}

/** Creates an in-memory server with the routes of server/openapi.yaml. */
export function createFakeServer({ pageSize = 1000 } = {}) {
  const state = { accountsByEmail: {}, codesByEmail: {} };
  const { openWebSocket, publishEvent } = createEventHub(state);
  const endpoints = {
    ...createMapEndpoints(),
    ...createAuthEndpoints(state),
    ...createAccountEndpoints(state),
    ...createSyncEndpoints(state, { pageSize, publishEvent }),
  };
  let fault = {};

  async function callEndpoint(request) {
    const url = new URL(request.url);
    const endpoint = endpoints[`${request.method} ${url.pathname}`];
    if (!endpoint) {
      throw new HttpError(404, 'not_found');
    }
    const text = await request.text();
    return endpoint({
      body: text ? JSON.parse(text) : undefined,
      query: Object.fromEntries(url.searchParams),
      token: request.headers.get('Authorization')?.replace('Bearer ', ''),
    });
  }

  async function handleRequest(request) {
    try {
      await applyFault(fault, request.signal);
      const result = (await callEndpoint(request)) ?? new Response(null, { status: 204 });
      return result instanceof Response ? result : Response.json(result);
    } catch (error) {
      if (error instanceof HttpError) {
        return Response.json(error.envelope, { status: error.status });
      }
      throw error;
    }
  }

  return {
    handleRequest,
    openWebSocket: () => openWebSocket({ isReachable: !fault.mode }),

    /** @param {Fault} value An empty object restores normal service. */
    setFault(value) {
      fault = value;
    },
    getSignInCode: email => state.codesByEmail[email]?.code,
    /** @param {'progress' | 'routes'} stream */
    listRecords: (email, stream) => listLiveRecords(state.accountsByEmail[email][stream]),
    /** Loses the ciphertext of a route or map note until a phone pushes it again. */
    removeBlob(email, record) {
      state.accountsByEmail[email].routes.entriesByKey[getRecordKey(record)].isBlobMissing = true;
    },
    createBackup: () => cloneJson(state),
    restoreBackup(backup) {
      Object.assign(state, cloneJson(backup));
    },
  };
}
