import { createFakeServices } from '../../../dev/fakes';
import { createFakeServer } from '../../../dev/fakeServer/createFakeServer';
import { createApiClient, REQUEST_TIMEOUT_MS } from './client';

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeServer();
});

function requestCode({ email = 'sam@example.com', ...options } = {}) {
  const api = createApiClient(createFakeServices({ server }));
  return api.POST('/auth/request-code', { body: { email }, ...options }).catch(error => error);
}

it('reports the code, field and status of an error response', async () => {
  const error = await requestCode({ email: 'sam' });

  expect(error).toMatchObject({ code: 'invalid_email', field: 'email', status: 400 });
});

it('reports a failed connection as offline', async () => {
  server.setFault({ mode: 'unreachable' });

  expect(await requestCode()).toMatchObject({ code: 'offline' });
});

it('reports an error page without an envelope as unavailable', async () => {
  server = { handleRequest: async () => new Response('<h1>Bad Gateway</h1>', { status: 502 }) };

  expect(await requestCode()).toMatchObject({ code: 'unavailable', status: 502 });
});

it('reports a timeout when no response arrives', async () => {
  server.setFault({ delayMs: 2 * REQUEST_TIMEOUT_MS });

  const errorPromise = requestCode();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await errorPromise).toMatchObject({ code: 'timeout' });
});

it('waits for the timeoutMs of a call', async () => {
  server.setFault({ delayMs: 2 * REQUEST_TIMEOUT_MS });

  const resultPromise = requestCode({ timeoutMs: 3 * REQUEST_TIMEOUT_MS });
  await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);

  expect((await resultPromise).response.status).toBe(202);
});

it('aborts the request when the caller cancels', async () => {
  server.setFault({ delayMs: 1000 });
  const controller = new AbortController();

  const errorPromise = requestCode({ signal: controller.signal });
  await jest.advanceTimersByTimeAsync(500);
  controller.abort();

  expect((await errorPromise).name).not.toBe('ApiError');
  expect(server.getSignInCode('sam@example.com')).toBeUndefined();
});
