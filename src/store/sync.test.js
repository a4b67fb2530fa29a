import { createFakeServer } from '../../dev/fakeServer/createFakeServer';
import { createSampleHistory } from '../../dev/sampleData/createSampleHistory';
import { SAMPLE_REFLECTION, SAMPLE_STEP } from '../../dev/sampleData/sampleRecords';
import {
  createHeadlessDevice,
  createSyncedDevice,
  EMAIL,
  interceptNextResponse,
  syncInOrder,
} from '../../dev/testing/headlessDevice';
import { revokeOtherSessions } from './account';
import { selectSyncState, selectSyncStatus } from './accountSelectors';
import { commitChanges, deleteRecord } from './records';
import { selectDriveSessions, selectSteps } from './selectors';

let server;
let phone;
let tablet;

beforeEach(async () => {
  server = createFakeServer({ pageSize: 100 });
  phone = await createSyncedDevice(server, [SAMPLE_STEP]);
  tablet = await createSyncedDevice(server);
});

const getStep = device => device.select(selectSteps)[0];

it('restores a history that spans several pushes and pages', async () => {
  await phone.dispatch(commitChanges({ records: createSampleHistory({ dayCount: 250 }) }));

  await syncInOrder(phone, tablet);

  expect(tablet.select(selectDriveSessions)).toHaveLength(250);
  expect(tablet.getStore().getState().entities).toEqual(phone.getStore().getState().entities);
});

it('keeps concurrent edits of different fields, even when a whole form was saved', async () => {
  await phone.editRecord(SAMPLE_STEP, { ...SAMPLE_STEP.data, title: 'Mill Bridge' });
  await tablet.editRecord(SAMPLE_STEP, { ...SAMPLE_STEP.data, level: 3 });

  await syncInOrder(phone, tablet, phone);

  expect(getStep(phone)).toMatchObject({ title: 'Mill Bridge', level: 3 });
});

it('lets a delete win over a concurrent edit', async () => {
  await phone.dispatch(deleteRecord('step', SAMPLE_STEP.id));
  await tablet.editRecord(SAMPLE_STEP, { level: 3 });

  await syncInOrder(phone, tablet);

  expect(tablet.select(selectSteps)).toEqual([]);
});

it('sends an offline edit after a restart', async () => {
  phone.services.network.setOnline(false);
  await phone.editRecord(SAMPLE_STEP, { level: 3 });
  await phone.runSync();
  await phone.restartApp();
  phone.services.network.setOnline(true);

  await syncInOrder(phone, tablet);

  expect(getStep(tablet).level).toBe(3);
});

it('keeps an edit pending that was made during a push', async () => {
  await phone.editRecord(SAMPLE_STEP, { level: 3 });
  interceptNextResponse(phone, 'PUT', () => phone.editRecord(SAMPLE_STEP, { level: 4 }));

  await syncInOrder(phone, phone, tablet);

  expect(getStep(tablet).level).toBe(4);
});

it('sends only the edited record', async () => {
  await phone.dispatch(commitChanges({ records: [SAMPLE_REFLECTION] }));

  await phone.runSync();

  const { body } = phone.services.network.requests.findLast(({ method }) => method === 'PUT');
  expect(body.records.map(({ id }) => id)).toEqual([SAMPLE_REFLECTION.id]);
});

it('refills a server that was restored from a backup', async () => {
  const backup = server.createBackup();
  await phone.dispatch(commitChanges({ records: [SAMPLE_REFLECTION] }));
  await phone.runSync();
  server.restoreBackup(backup);

  await syncInOrder(phone, tablet);

  expect(tablet.select(selectDriveSessions)).toHaveLength(1);
});

it('sends a record again when the server loses it right after the push', async () => {
  const backup = server.createBackup();
  await phone.dispatch(commitChanges({ records: [SAMPLE_REFLECTION] }));
  interceptNextResponse(phone, 'PUT', () => server.restoreBackup(backup));

  await syncInOrder(phone, phone, tablet);

  expect(tablet.select(selectDriveSessions)).toHaveLength(1);
});

it('keeps a field that this release does not know', async () => {
  await tablet.editRecord(SAMPLE_STEP, { futureField: [1] });
  await syncInOrder(tablet, phone);

  await phone.editRecord(SAMPLE_STEP, { level: 3 });
  await phone.runSync();

  expect(server.listRecords(EMAIL, 'progress')[0].data).toMatchObject({ futureField: [1] });
});

it('discards a response that belongs to an earlier auth session', async () => {
  const device = await createHeadlessDevice(server);
  await device.signIn();
  interceptNextResponse(device, 'GET', () => device.signIn('alex@example.com'));

  await device.runSync();

  expect(device.select(selectSteps)).toEqual([]);
});

describe('a rejected record', () => {
  beforeEach(async () => {
    await phone.editRecord(SAMPLE_STEP, { level: 11 });
    await phone.dispatch(commitChanges({ records: [SAMPLE_REFLECTION] }));
    await syncInOrder(phone, tablet);
  });

  it('does not block the queue', () => {
    expect(tablet.select(selectDriveSessions)).toHaveLength(1);
  });

  it('shows as not backed up', () => {
    expect(phone.select(selectSyncState)).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
  });

  it('is retried after an edit', async () => {
    await phone.editRecord(SAMPLE_STEP, { level: 10 });

    await phone.runSync();

    expect(phone.select(selectSyncStatus)).toBe('synced');
  });
});

describe('a 401', () => {
  beforeEach(async () => {
    await tablet.dispatch(revokeOtherSessions());
    await phone.editRecord(SAMPLE_STEP, { level: 3 });
    await phone.runSync();
  });

  it('asks for a new sign-in', () => {
    expect(phone.select(selectSyncStatus)).toBe('signedOut');
  });

  it('keeps the queue for the next sign-in', async () => {
    await phone.signIn();

    await syncInOrder(phone, tablet);

    expect(getStep(tablet).level).toBe(3);
  });
});

it('stays signed in when the keychain cannot be read', async () => {
  phone.services.keychain.setFailing(true);

  await phone.runSync();

  expect(phone.select(selectSyncStatus)).toBe('failed');
});
