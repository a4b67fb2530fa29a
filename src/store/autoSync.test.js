import { createFakeServer } from '../../dev/fakeServer/createFakeServer';
import { SAMPLE_ROUTE, SAMPLE_STEP } from '../../dev/sampleData/sampleRecords';
import { createSyncedDevice, EMAIL } from '../../dev/testing/headlessDevice';
import { setAppState } from '../../dev/testing/setAppState';
import { selectSyncStatus } from './accountSelectors';
import { startAutoSync } from './autoSync';
import { selectSteps } from './selectors';

let server;
let phone;
let tablet;
let stopAutoSync;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeServer();
  phone = await createSyncedDevice(server, [SAMPLE_STEP, SAMPLE_ROUTE]);
  tablet = await createSyncedDevice(server);
  stopAutoSync = startAutoSync(phone.getStore(), phone.services);
  await jest.advanceTimersByTimeAsync(1000);
  phone.services.network.requests.length = 0;
});

afterEach(() => stopAutoSync());

const getCloudLevel = () => server.listRecords(EMAIL, 'progress')[0].data.level;
const getPhoneLevel = () => phone.select(selectSteps)[0].level;
const getRequestCount = () => phone.services.network.requests.length;

async function editOnPhone() {
  await phone.editRecord(SAMPLE_STEP, { level: 3 });
  await jest.advanceTimersByTimeAsync(500);
}

async function editOnTablet() {
  await tablet.editRecord(SAMPLE_STEP, { level: 4 });
  await tablet.runSync();
  await jest.advanceTimersByTimeAsync(500);
}

it('syncs after an edit', async () => {
  await editOnPhone();

  expect(getCloudLevel()).toBe(3);
});

it('syncs on reconnect', async () => {
  phone.services.network.setOnline(false);
  await editOnPhone();

  phone.services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(10);

  expect(getCloudLevel()).toBe(3);
});

it('syncs on a live update', async () => {
  await editOnTablet();

  expect(getPhoneLevel()).toBe(4);
});

it('waits for the foreground to fetch a change', async () => {
  await setAppState('background');
  await editOnTablet();
  expect(getPhoneLevel()).toBe(2);

  await setAppState('active');
  await jest.advanceTimersByTimeAsync(10);

  expect(getPhoneLevel()).toBe(4);
});

it('makes no request for a route edit while route sync is off', async () => {
  await phone.editRecord(SAMPLE_ROUTE, { name: 'Sunday loop' });

  await jest.advanceTimersByTimeAsync(600_000);

  expect(getRequestCount()).toBe(0);
});

it('backs off while the server fails', async () => {
  server.setFault({ mode: 'failure' });

  await editOnPhone();
  await jest.advanceTimersByTimeAsync(62_000);

  expect(getRequestCount()).toBe(6);
});

it('recovers by itself after a failure', async () => {
  server.setFault({ mode: 'failure' });
  await editOnPhone();
  expect(phone.select(selectSyncStatus)).toBe('failed');

  server.setFault({});
  await jest.advanceTimersByTimeAsync(2000);

  expect(phone.select(selectSyncStatus)).toBe('synced');
});

it('waits as long as a refusal asks', async () => {
  server.setFault({ mode: 'refusal' });

  await editOnPhone();
  await jest.advanceTimersByTimeAsync(29_000);

  expect(getRequestCount()).toBe(1);
});

it('keeps waiting after a refusal when another edit is made', async () => {
  server.setFault({ mode: 'refusal' });
  await editOnPhone();

  await phone.editRecord(SAMPLE_STEP, { level: 5 });
  await jest.advanceTimersByTimeAsync(29_000);

  expect(getRequestCount()).toBe(1);
});

it('makes no request after it is stopped', async () => {
  stopAutoSync();

  await editOnPhone();
  await editOnTablet();

  expect(getRequestCount()).toBe(0);
});
