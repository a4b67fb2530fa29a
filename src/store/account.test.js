import { createFakeServer } from '../../dev/fakeServer/createFakeServer';
import { SAMPLE_RECORDS, SAMPLE_STEP } from '../../dev/sampleData/sampleRecords';
import {
  createHeadlessDevice,
  createSyncedDevice,
  EMAIL,
  interceptNextResponse,
  syncInOrder,
} from '../../dev/testing/headlessDevice';
import { PROFILE_ID } from '../data/recordTypes';
import {
  deleteCloudAccount,
  discardUnusedToken,
  fetchAccount,
  hasProgressWithoutBackup,
  unlinkAccount,
} from './account';
import { selectAccountState } from './accountSelectors';
import { deleteRecord, updateDeviceState, updateProfile } from './records';
import { selectContacts, selectProfile, selectRoutes, selectSteps } from './selectors';

const OTHER_EMAIL = 'alex@example.com';

const createProfile = data => ({ type: 'profile', id: PROFILE_ID, data });

let server;
let phone;

beforeEach(async () => {
  server = createFakeServer();
  const profile = createProfile({ situations: ['bridges'], goals: ['A', 'B'], hapticsOn: false });
  phone = await createSyncedDevice(server, [profile, ...SAMPLE_RECORDS]);
});

describe('a first sign-in', () => {
  it('joins situations and goals on both phones', async () => {
    const profile = createProfile({ situations: ['rain'], goals: ['b', 'C'] });
    await createSyncedDevice(server, [profile]);

    await phone.runSync();

    expect(phone.select(selectProfile)).toMatchObject({
      situations: ['bridges', 'rain'],
      goals: ['A', 'B', 'C'],
    });
  });

  it('joins a profile that reaches the account after the first pull', async () => {
    const device = await createHeadlessDevice(server, [createProfile({ goals: ['C'] })]);
    await device.signIn(OTHER_EMAIL);
    interceptNextResponse(device, 'GET', () => device.services.network.setOnline(false));
    await device.runSync();
    await createSyncedDevice(server, [createProfile({ goals: ['D'] })], OTHER_EMAIL);

    device.services.network.setOnline(true);
    await device.runSync();

    expect(device.select(selectProfile).goals).toEqual(['D', 'C']);
  });

  it('keeps the cloud goals and lists candidates when the goals exceed three', async () => {
    const tablet = await createSyncedDevice(server, [createProfile({ goals: ['C', 'D'] })]);

    expect(tablet.select(selectProfile).goals).toEqual(['A', 'B']);
    expect(tablet.select(selectAccountState).goalCandidates).toEqual(['A', 'B', 'C', 'D']);
  });

  it('keeps unresolved goal candidates through another join', async () => {
    const tablet = await createSyncedDevice(server, [createProfile({ goals: ['C', 'D'] })]);
    await createSyncedDevice(server, [createProfile({ goals: ['A'] })], OTHER_EMAIL);

    await tablet.signIn(OTHER_EMAIL);
    await tablet.runSync();

    expect(tablet.select(selectAccountState).goalCandidates).toEqual(['A', 'B', 'C', 'D']);
  });

  it('does not override a cloud setting with an untouched default', async () => {
    const tablet = await createSyncedDevice(server, [createProfile({ goals: ['C'] })]);

    expect(tablet.select(selectProfile).hapticsOn).toBe(false);
  });
});

it('does not bring back a removed situation when the same account is linked again', async () => {
  await phone.dispatch(unlinkAccount());
  await phone.dispatch(updateProfile({ situations: ['night'] }));

  await phone.signIn();
  await phone.runSync();

  expect(phone.select(selectProfile).situations).toEqual(['night']);
});

describe('a different account', () => {
  const checkForOnlyCopy = async (email = OTHER_EMAIL) =>
    phone.dispatch(hasProgressWithoutBackup(await phone.verifyEmail(email)));

  it('receives a copy of the progress', async () => {
    await phone.signIn(OTHER_EMAIL);

    await phone.runSync();

    expect(server.listRecords(OTHER_EMAIL, 'progress')).toHaveLength(3);
  });

  it('can replace the progress, leaving routes and contacts', async () => {
    await phone.signIn(OTHER_EMAIL, { shouldRemoveProgress: true });

    expect(phone.select(selectSteps)).toEqual([]);
    expect(phone.select(selectRoutes)).toHaveLength(1);
    expect(phone.select(selectContacts)).toHaveLength(1);
  });

  it('leaves removed progress restorable from the first account', async () => {
    await phone.signIn(OTHER_EMAIL, { shouldRemoveProgress: true });
    await phone.runSync();

    await phone.signIn(EMAIL);
    await phone.runSync();

    expect(phone.select(selectSteps)).toHaveLength(1);
  });

  it("does not delete the first account's copy of a record", async () => {
    await phone.signIn(OTHER_EMAIL);
    await phone.dispatch(deleteRecord('step', SAMPLE_STEP.id));

    await phone.signIn(EMAIL);
    await phone.runSync();

    expect(phone.select(selectSteps)).toHaveLength(1);
  });

  it('reports a reflection draft as not backed up', async () => {
    await phone.dispatch(updateDeviceState({ reflectionDrafts: { a: { note: 'Calm' } } }));

    expect(await checkForOnlyCopy()).toBe(true);
  });

  it('reports progress as not backed up after a 401', async () => {
    const tablet = await createSyncedDevice(server);
    await tablet.dispatch(deleteCloudAccount());
    await phone.runSync();

    expect(await checkForOnlyCopy()).toBe(true);
  });

  it('reports synced progress as backed up', async () => {
    expect(await checkForOnlyCopy()).toBe(false);
  });

  it('reports an unsynced edit as not backed up', async () => {
    await phone.editRecord(SAMPLE_STEP, { level: 3 });

    expect(await checkForOnlyCopy()).toBe(true);
  });

  it('reports progress as not backed up after its account was deleted', async () => {
    await phone.dispatch(deleteCloudAccount());

    expect(await checkForOnlyCopy()).toBe(true);
  });

  it('reports progress as not backed up when its address has a new account', async () => {
    const tablet = await createSyncedDevice(server);
    await tablet.dispatch(deleteCloudAccount());

    expect(await checkForOnlyCopy(EMAIL)).toBe(true);
  });
});

it('keeps the data of every phone when the account is deleted', async () => {
  const tablet = await createSyncedDevice(server);
  const getEntities = () => [phone, tablet].map(device => device.getStore().getState().entities);
  const expectedEntities = getEntities();

  await phone.dispatch(deleteCloudAccount());
  await syncInOrder(phone, tablet);
  await Promise.all([phone.restartApp(), tablet.restartApp()]);

  expect(getEntities()).toEqual(expectedEntities);
});

it('revokes the token of an offline unlink once the server is reachable', async () => {
  const tablet = await createSyncedDevice(server);
  phone.services.network.setOnline(false);
  await phone.dispatch(unlinkAccount());
  await phone.dispatch(discardUnusedToken());
  phone.services.network.setOnline(true);

  await phone.dispatch(discardUnusedToken());

  expect(await tablet.dispatch(fetchAccount())).toMatchObject({ otherSessionCount: 0 });
});

it('revokes the token that a new sign-in replaces', async () => {
  await phone.dispatch(unlinkAccount());

  await phone.signIn();

  expect(await phone.dispatch(fetchAccount())).toMatchObject({ otherSessionCount: 0 });
});

it('deletes a token that survived a reinstall', async () => {
  const reinstalled = await createHeadlessDevice(server);
  const { secrets } = reinstalled.services.keychain;
  phone.services.keychain.secrets.forEach((value, name) => secrets.set(name, value));

  await reinstalled.dispatch(discardUnusedToken());

  expect(secrets.size).toBe(0);
});
