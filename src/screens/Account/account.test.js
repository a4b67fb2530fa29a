import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { createFakeServer } from '../../../dev/fakeServer/createFakeServer';
import { SAMPLE_RECORDS, SAMPLE_ROUTE } from '../../../dev/sampleData/sampleRecords';
import { linkAccount, openLinkScreen, signIn } from '../../../dev/testing/accountActions';
import { createSyncedDevice, EMAIL } from '../../../dev/testing/headlessDevice';
import { renderOnboardedApp } from '../../../dev/testing/renderApp';
import { advanceTime, pressButton, pressControl, typeText } from '../../../dev/testing/userActions';
import { fetchAccount } from '../../store/account';
import { registerRouteKey } from '../../store/routeSync';
import { formatRecoveryKey, generateRouteKey } from '../../sync/routeKey';

const OTHER_EMAIL = 'alex@example.com';

let server;
let services;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeServer();
  services = createFakeServices({ server });
  await renderOnboardedApp({ services, records: SAMPLE_RECORDS });
  await linkAccount(server);
});

const toggleRouteSync = () => pressControl('switch', /route sync/);

async function fetchCloudAccount(email) {
  const device = await createSyncedDevice(server, [], email);
  return device.dispatch(fetchAccount());
}

async function unlinkPhone() {
  await pressButton(/example.com/);
  await pressButton('Unlink this phone');
  await pressButton('Unlink');
}

it('says when progress was backed up', () => {
  expect(screen.getByText('Progress backed up just now')).toBeOnTheScreen();
});

it('revokes the token on unlinking', async () => {
  await unlinkPhone();
  await advanceTime(1000);

  expect(await fetchCloudAccount(EMAIL)).toMatchObject({ otherSessionCount: 0 });
});

it('explains a deletion that failed', async () => {
  await pressButton(/example.com/);
  await pressButton('Delete cloud account');
  server.setFault({ mode: 'unreachable' });

  await pressButton('Delete account');

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});

it('says that a refused deletion may already have happened', async () => {
  await pressButton(/example.com/);
  await pressButton('Delete cloud account');
  services.network.setRefusal({ status: 401, code: 'unauthorized' });

  await pressButton('Delete account');

  expect(screen.getByText(/may already be deleted/)).toBeOnTheScreen();
});

it('names the damaged item of a file', async () => {
  await pressButton(/Export as JSON/);
  const [{ content }] = services.sharing.sharedFiles;
  services.documents.setDocument({ content: content.replace('"comfort": 4', '"comfort": 9') });

  await pressButton('Restore from a file');
  await pressButton('Choose a file');

  expect(screen.getByText(/Item 2 .* “data.comfort”. Nothing was changed/)).toBeOnTheScreen();
});

describe('a cloud export without a route that the server lost', () => {
  beforeEach(async () => {
    const tablet = await createSyncedDevice(server, [SAMPLE_ROUTE]);
    await tablet.dispatch(registerRouteKey(generateRouteKey()));
    await tablet.runSync();
    server.removeBlob(EMAIL, SAMPLE_ROUTE);
    await pressButton(/example.com/);
    await pressButton(/Export cloud data/);
  });

  it('says that the file is incomplete', () => {
    expect(screen.getByText(/missing one route or map note/)).toBeOnTheScreen();
  });

  it('says so again when the file is restored', async () => {
    services.documents.setDocument({ content: services.sharing.sharedFiles[0].content });
    await pressButton('Back');

    await pressButton('Restore from a file');
    await pressButton('Choose a file');

    expect(screen.getByText(/One route or map note was already missing/)).toBeOnTheScreen();
  });
});

describe('signing in to a different account', () => {
  beforeEach(async () => {
    await unlinkPhone();
    await openLinkScreen();
    await signIn(server, OTHER_EMAIL);
  });

  it('sends progress only after the user chooses to copy it', async () => {
    await advanceTime(60_000);
    expect(server.listRecords(OTHER_EMAIL, 'progress')).toHaveLength(0);

    await pressButton(/Copy to this account/);
    await advanceTime(1000);

    expect(server.listRecords(OTHER_EMAIL, 'progress')).toHaveLength(3);
  });

  it('removes progress after a confirmation', async () => {
    await pressButton(/Remove from this phone/);
    await pressButton('Remove progress');
    await pressButton('Continue');

    expect(screen.getByRole('checkbox', { name: 'Bridges' })).not.toBeChecked();
    expect(server.listRecords(OTHER_EMAIL, 'progress')).toHaveLength(0);
  });

  it('revokes the new token when the user closes the choice', async () => {
    await pressButton('Close');
    await advanceTime(1000);

    expect(await fetchCloudAccount(OTHER_EMAIL)).toMatchObject({ otherSessionCount: 0 });
  });
});

describe('route sync', () => {
  it('registers no key when the recovery key is closed', async () => {
    await toggleRouteSync();

    await pressButton('Close');

    expect(await fetchCloudAccount(EMAIL)).not.toHaveProperty('routeKeyId');
  });

  it.each([
    [/keep copies/, 2],
    [/delete copies/, 0],
  ])('switched off with %s leaves %i cloud records', async (label, expectedCount) => {
    await toggleRouteSync();
    await pressButton('I’ve kept it');
    await advanceTime(1000);

    await toggleRouteSync();
    await pressButton(label);

    expect(screen.getByRole('switch', { name: /route sync/ })).not.toBeChecked();
    expect(server.listRecords(EMAIL, 'routes')).toHaveLength(expectedCount);
  });

  describe("with another phone's key", () => {
    beforeEach(async () => {
      const tablet = await createSyncedDevice(server);
      await tablet.dispatch(registerRouteKey(generateRouteKey()));
      await toggleRouteSync();
    });

    it.each([
      [/has 56 characters, and this has 8/, '7K2M Q9XD'],
      [/looks mistyped/, '7'.repeat(56)],
      [/isn’t this account’s current one/, formatRecoveryKey(new Uint8Array(32))],
    ])('explains a key that %s', async (expectedHint, text) => {
      await typeText('Recovery key', text);

      await pressButton('Unlock routes');

      expect(screen.getByText(expectedHint)).toBeOnTheScreen();
    });

    it('replaces a lost key and uploads the routes', async () => {
      await pressButton('I’ve lost my key');
      await pressButton(/get a new key/);
      await pressButton('I’ve kept it');
      await advanceTime(1000);

      expect(server.listRecords(EMAIL, 'routes')).toHaveLength(2);
    });
  });
});
