import { createFakeNetwork } from './network';

const SEARCH_URL = 'https://api.layby.test/places/search';
const echoServer = { handleRequest: async request => Response.json(await request.json()) };

const buildRequest = signal =>
  new Request(SEARCH_URL, { method: 'POST', body: '{"query":"Mill"}', signal });

beforeEach(() => jest.useFakeTimers());

it('records a request without consuming its body', async () => {
  const network = createFakeNetwork(echoServer);

  const response = await network.fetch(buildRequest());

  expect(await response.json()).toEqual({ query: 'Mill' });
  expect(network.requests).toMatchObject([{ path: '/places/search', body: { query: 'Mill' } }]);
});

it('rejects a request while offline', async () => {
  const network = createFakeNetwork(echoServer);
  network.setOnline(false);

  await expect(network.fetch(buildRequest())).rejects.toThrow('Network request failed');
});

it('rejects a delayed request when its signal aborts', async () => {
  const network = createFakeNetwork(echoServer);
  const controller = new AbortController();
  network.setDelayMs(60_000);
  const result = network.fetch(buildRequest(controller.signal));
  await jest.advanceTimersByTimeAsync(1000);

  controller.abort();

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});
