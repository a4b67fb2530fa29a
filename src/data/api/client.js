import createClient from 'openapi-fetch';

import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 20_000;

/** @typedef {import('openapi-fetch').Client<import('./schema').paths>} ApiClient */

// Hermes has neither AbortSignal.timeout nor AbortSignal.any.
async function fetchWithTimeout(network, request) {
  const { timeoutMs = REQUEST_TIMEOUT_MS } = request;
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timeoutId = setTimeout(abortRequest, timeoutMs);
  request.signal.addEventListener('abort', abortRequest);
  if (request.signal.aborted) {
    abortRequest();
  }

  try {
    return await network.fetch(new Request(request, { signal: controller.signal }));
  } catch (error) {
    if (request.signal.aborted) {
      throw error;
    }
    throw controller.signal.aborted
      ? new ApiError({ code: 'timeout', message: `No response within ${timeoutMs} ms` })
      : new ApiError({ code: 'offline', message: error.message });
  } finally {
    clearTimeout(timeoutId);
    request.signal.removeEventListener('abort', abortRequest);
  }
}

async function rejectFailedResponse({ response }) {
  if (response.ok) {
    return;
  }
  // A proxy's error page has no error envelope.
  const envelope = await response.json().catch(() => null);
  const { status } = response;
  throw new ApiError({ code: 'unavailable', message: `HTTP ${status}`, ...envelope, status });
}

/**
 * Creates a client whose calls resolve to { data } or reject with an ApiError. A call that is
 * cancelled through its signal rejects with the abort error, and a call's timeoutMs option replaces
 * the default. The client holds no token.
 * @param {Pick<import('../../services/types').Services, 'config' | 'network'>} services
 * @returns {ApiClient}
 */
export function createApiClient({ config, network }) {
  const client = createClient({
    baseUrl: config.apiUrl,
    fetch: request => fetchWithTimeout(network, request),
  });
  client.use({ onResponse: rejectFailedResponse });
  return client;
}
