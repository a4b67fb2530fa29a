import { createApiClient } from '../../src/data/api/client';
import { linkAccount } from '../../src/store/account';
import { createAppStore } from '../../src/store/createStore';
import { commitChanges } from '../../src/store/records';
import { runSync } from '../../src/store/sync';
import { createFakeServices } from '../fakes';

export const EMAIL = 'sam@example.com';

/**
 * Creates a phone's store and services without its screens. It syncs only when told to.
 * @param {{handleRequest: Function, getSignInCode: Function}} server
 */
export async function createHeadlessDevice(server, records = []) {
  const services = createFakeServices({ server });
  const api = createApiClient(services);
  let store = await createAppStore(services);
  await store.dispatch(commitChanges({ records }));

  async function verifyEmail(email) {
    await api.POST('/auth/request-code', { body: { email } });
    const code = await server.getSignInCode(email);
    const { data } = await api.POST('/auth/verify', { body: { email, code } });
    return { ...data, email };
  }

  return {
    services,
    verifyEmail,
    getStore: () => store,
    dispatch: action => store.dispatch(action),
    select: selector => selector(store.getState()),
    runSync: () => store.dispatch(runSync()),
    editRecord: (record, data) => store.dispatch(commitChanges({ records: [{ ...record, data }] })),
    async signIn(email = EMAIL, linkOptions = {}) {
      const signIn = await verifyEmail(email);
      await store.dispatch(linkAccount(signIn, linkOptions));
    },
    async restartApp() {
      store = await createAppStore(services);
    },
  };
}

export async function createSyncedDevice(server, records, email = EMAIL) {
  const device = await createHeadlessDevice(server, records);
  await device.signIn(email);
  await device.runSync();
  return device;
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.runSync();
  }
}

/** Runs action once, after the server has handled the device's next request with that method. */
export function interceptNextResponse({ services: { network } }, method, action) {
  const { fetch } = network;
  const removeInterceptor = () => {
    network.fetch = fetch;
  };
  network.fetch = async request => {
    const response = await fetch(request);
    if (request.method === method) {
      removeInterceptor();
      await action();
    }
    return response;
  };
  return removeInterceptor;
}
