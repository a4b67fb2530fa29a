import {
  PRIVATE_TEXT_PATTERN,
  SAMPLE_RECORDS,
  SAMPLE_ROUTE,
} from '../../dev/sampleData/sampleRecords';
import { expect, test } from '../support/fixtures';
import { compareRoutes, fillPlanner } from '../support/routeActions';
import {
  clickButton,
  getRouteSyncSwitch,
  linkAccount,
  openRestoreScreen,
  openTab,
  signIn,
} from './accountActions';
import { GO_SERVER, openApiSession } from './apiSession';

async function openLinkedPhone(openDevice, options) {
  const phone = await openDevice(options);
  const email = await linkAccount(phone.page);
  const session = await openApiSession(GO_SERVER, email);
  const fetchCloudExport = () => session.callApi('GET /export');
  const fetchCloudRoutes = async () => (await fetchCloudExport()).encryptedRecords;
  return { ...phone, email, fetchCloudExport, fetchCloudRoutes };
}

/** Switches route sync on, and restores the account with its recovery key on a second device. */
async function openSyncedPair(openDevice) {
  const phone = await openLinkedPhone(openDevice, { records: SAMPLE_RECORDS });
  await getRouteSyncSwitch(phone.page).click();
  await clickButton(phone.page, 'Save a copy');
  await clickButton(phone.page, 'I’ve kept it');
  const [recoveryKey] = await phone.evaluateServices(({ sharing }) => sharing.sharedTexts);
  await expect.poll(phone.fetchCloudRoutes).toHaveLength(2);

  const tablet = await openDevice({ isOnboarded: false });
  await openRestoreScreen(tablet.page);
  await signIn(tablet.page, phone.email);
  await clickButton(tablet.page, 'Unlock saved routes');
  await tablet.page.getByRole('textbox', { name: 'Recovery key' }).fill(recoveryKey.toLowerCase());
  for (const name of ['Unlock routes', 'Continue', 'Not now']) {
    await clickButton(tablet.page, name);
  }
  return { phone, tablet };
}

async function saveRoute(page) {
  await fillPlanner(page);
  await compareRoutes(page);
  await clickButton(page, /^Save$/);
  await clickButton(page.getByRole('dialog'), /^Save$/);
  await page.getByText('Route saved.').waitFor();
}

test('acceptance check 11: with route sync off, no route reaches the cloud', async ({
  openDevice,
}) => {
  const { page, email, fetchCloudExport, getRequests } = await openLinkedPhone(openDevice);

  await saveRoute(page);
  await clickButton(page, /^Back$/);
  await openTab(page, 'Settings');
  await clickButton(page, email);
  await clickButton(page, 'Sync now');
  await page.getByText('Sync finished.').waitFor();

  const expected = { records: [{ type: 'profile' }], encryptedRecords: [] };
  expect(await fetchCloudExport()).toMatchObject(expected);
  expect((await getRequests()).map(({ path }) => path)).not.toContain('/api/sync/routes');
});

test('routes reach a second device without being readable in the cloud', async ({ openDevice }) => {
  const { phone, tablet } = await openSyncedPair(openDevice);

  await openTab(tablet.page, 'Routes');

  await expect(tablet.page.getByText(SAMPLE_ROUTE.data.name)).toBeVisible();
  expect(JSON.stringify(await phone.getRequests())).not.toMatch(PRIVATE_TEXT_PATTERN);
  expect(JSON.stringify(await phone.fetchCloudExport())).not.toMatch(PRIVATE_TEXT_PATTERN);
});

test('a phone that was offline does not bring back deleted cloud routes', async ({
  openDevice,
}) => {
  const { phone, tablet } = await openSyncedPair(openDevice);
  await phone.setOnline(false);
  await openTab(tablet.page, 'Settings');
  await getRouteSyncSwitch(tablet.page).click();
  await clickButton(tablet.page, 'delete copies');
  await expect(getRouteSyncSwitch(tablet.page)).not.toBeChecked();

  await phone.setOnline(true);

  await expect(getRouteSyncSwitch(phone.page)).toHaveAccessibleName(/Your routes are still here/);
  expect(await phone.fetchCloudRoutes()).toEqual([]);
});
