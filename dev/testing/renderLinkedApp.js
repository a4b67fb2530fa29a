import { act } from '@testing-library/react-native';
import { commitChanges } from '../../src/store/records';
import { createFakeServices } from '../fakes';
import { createFakeServer } from '../fakeServer/createFakeServer';
import { linkAccount } from './accountActions';
import { createSyncedDevice } from './headlessDevice';
import { renderOnboardedApp } from './renderApp';
import { advanceTime, openTab } from './userActions';

const PULL_DURATION_MS = 2000;

/** Renders the app on Home with a linked account. `applyRemoteEdit` syncs an edit from another phone. */
export async function renderLinkedApp(records) {
  const server = createFakeServer();
  const services = createFakeServices({ server });
  await renderOnboardedApp({ services, records });
  await linkAccount(server);
  await openTab('Home');

  async function applyRemoteEdit(edit) {
    await act(async () => {
      const otherDevice = await createSyncedDevice(server);
      await otherDevice.dispatch(commitChanges({ records: [edit] }));
      await otherDevice.runSync();
    });
    await advanceTime(PULL_DURATION_MS);
  }

  return { services, applyRemoteEdit };
}
