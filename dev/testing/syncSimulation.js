import { v4 as createUuid } from 'uuid';

import { hasProgressWithoutBackup, linkAccount } from '../../src/store/account';
import { selectAccountState } from '../../src/store/accountSelectors';
import { deleteRecord, saveRecord, updateProfile } from '../../src/store/records';
import { registerRouteKey } from '../../src/store/routeSync';
import { createFakeServer } from '../fakeServer/createFakeServer';
import { SAMPLE_REFLECTION, SAMPLE_ROUTE, SAMPLE_STEP } from '../sampleData/sampleRecords';
import { createHeadlessDevice, EMAIL, interceptNextResponse, syncInOrder } from './headlessDevice';

const OTHER_EMAIL = 'alex@example.com';
const ROUTE_KEY = new Uint8Array(32).fill(1);
const SETTLE_ROUND_COUNT = 3;
const SAMPLE_BY_TYPE = { step: SAMPLE_STEP, driveSession: SAMPLE_REFLECTION, route: SAMPLE_ROUTE };
const TEXT_FIELD_BY_TYPE = { step: 'title', driveSession: 'note', route: 'name' };

/** Applies the next of faults to each sync request. */
function createLossyServer(server, faults) {
  const sentPushes = [];

  async function handleRequest(request) {
    const fault = faults.shift();
    if (request.method === 'PUT' && !request.url.endsWith('/key')) {
      sentPushes.push(request.clone());
    }
    if (fault === 'dropRequest') {
      throw new TypeError('Request dropped');
    }
    const response = await server.handleRequest(request);
    if (fault === 'dropResponse') {
      throw new TypeError('Response dropped');
    }
    return response;
  }

  async function repeatPush(index) {
    if (sentPushes.length > 0) {
      await server.handleRequest(sentPushes[index % sentPushes.length].clone());
    }
  }

  return { ...server, handleRequest, repeatPush };
}

/** Signs in like a user who removes this phone's progress only when it is backed up. */
async function switchAccount(device, email, canRemoveProgress) {
  const signIn = await device.verifyEmail(email);
  const shouldRemoveProgress =
    canRemoveProgress && !(await device.dispatch(hasProgressWithoutBackup(signIn)));
  await device.dispatch(linkAccount(signIn, { shouldRemoveProgress }));
  await device.dispatch(registerRouteKey(ROUTE_KEY));
  return shouldRemoveProgress;
}

async function syncWithActionAfterPush(device, action) {
  const removeInterceptor = interceptNextResponse(device, 'PUT', action);
  await device.runSync();
  removeInterceptor();
}

/** Creates three phones on one account, and the commands that a property test runs on them. */
export async function createSyncSimulation(random) {
  const faults = [];
  const server = createLossyServer(createFakeServer({ pageSize: 3 }), faults);
  const devices = [];
  for (let index = 0; index < 3; index++) {
    devices.push(await createHeadlessDevice(server));
    await switchAccount(devices[index], EMAIL, false);
  }
  const liveIdsByType = { step: new Set(), driveSession: new Set(), route: new Set() };
  const overwrittenValues = [];
  let backup = server.createBackup();

  function pickId(device, type, index) {
    const entities = device.select(state => state.entities[type]);
    return entities[index % entities.length]?.id;
  }

  const commands = {
    async createRecord(device, { type }) {
      const id = createUuid({ random: random.getBytes(16) });
      await device.dispatch(saveRecord(type, id, SAMPLE_BY_TYPE[type].data));
      liveIdsByType[type].add(id);
    },
    async editRecord(device, { type, index, data }) {
      const id = pickId(device, type, index);
      if (id) {
        const field = TEXT_FIELD_BY_TYPE[type];
        const entity = device.select(state => state.entities[type].find(item => item.id === id));
        overwrittenValues.push({ type, id, field, value: entity[field] });
        const uniqueText = `Edit ${overwrittenValues.length}`;
        await device.dispatch(saveRecord(type, id, { ...data, [field]: uniqueText }));
      }
    },
    async deleteRecord(device, { type, index }) {
      const id = pickId(device, type, index);
      if (id) {
        await device.dispatch(deleteRecord(type, id));
        liveIdsByType[type].delete(id);
      }
    },
    activateStep: (device, { index }) =>
      device.dispatch(updateProfile({ activeStepId: pickId(device, 'step', index) })),
    async runSync(device, { requestFaults }) {
      faults.push(...requestFaults);
      await device.runSync();
      faults.length = 0;
    },
    runOverlappingSyncs: () => Promise.all(devices.map(device => device.runSync())),
    editDuringSync: (device, edit) =>
      syncWithActionAfterPush(device, () => commands.editRecord(device, edit)),
    restoreServerDuringSync: device => syncWithActionAfterPush(device, commands.restoreServer),
    repeatPush: (device, { index }) => server.repeatPush(index),
    restartApp: device => device.restartApp(),
    async switchAccount(device, { prefersRemoval }) {
      const isLeaving = device.select(selectAccountState).email === EMAIL;
      // No protocol recovers progress that is removed from its last phone and lost by the server,
      // so a removal follows a complete sync and is followed by a backup.
      const canRemove = isLeaving && prefersRemoval && (await device.runSync()).isComplete;
      if (await switchAccount(device, isLeaving ? OTHER_EMAIL : EMAIL, canRemove)) {
        backup = server.createBackup();
      }
    },
    backUpServer() {
      backup = server.createBackup();
    },
    restoreServer: () => server.restoreBackup(backup),
  };

  /** Brings every phone back to the first account and syncs without faults. */
  async function settleDevices() {
    for (const device of devices) {
      await device.runSync();
      const { authSessionId, email } = device.select(selectAccountState);
      if (!authSessionId || email !== EMAIL) {
        await switchAccount(device, EMAIL, false);
      }
    }
    for (let round = 0; round < SETTLE_ROUND_COUNT; round++) {
      await syncInOrder(...devices);
    }
  }

  return { devices, commands, liveIdsByType, overwrittenValues, settleDevices };
}
