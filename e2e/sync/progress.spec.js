import { SAMPLE_REFLECTION, SAMPLE_STEP } from '../../dev/sampleData/sampleRecords';
import { expect, test } from '../support/fixtures';
import {
  chooseFile,
  clickButton,
  exportData,
  linkAccount,
  openRestoreScreen,
  openTab,
  signIn,
} from './accountActions';

const records = [SAMPLE_STEP, SAMPLE_REFLECTION];

const getStep = (page, title) => page.getByRole('button', { name: `${title}, level` });

async function addStep(page, title) {
  await openTab(page, 'Practice');
  await clickButton(page, 'Add a step');
  await page.getByLabel('What will you do?').fill(title);
  await clickButton(page, /^Save$/);
  await getStep(page, title).waitFor();
}

async function restoreAccount(openDevice, email) {
  const device = await openDevice({ isOnboarded: false });
  await openRestoreScreen(device.page);
  await signIn(device.page, email);
  await clickButton(device.page, 'Continue');
  await clickButton(device.page, 'Not now');
  await openTab(device.page, 'Practice');
  return device;
}

test('acceptance check 12: a second device restores steps and reflections', async ({
  openDevice,
}) => {
  const phone = await openDevice({ records });
  const email = await linkAccount(phone.page);

  const tablet = await restoreAccount(openDevice, email);

  await expect(getStep(tablet.page, SAMPLE_STEP.data.title)).toHaveAccessibleName(/Completed/);
  const { records: restoredRecords } = JSON.parse(await exportData(tablet));
  expect(restoredRecords).toContainEqual(expect.objectContaining(SAMPLE_REFLECTION));
});

test('an edit appears on the other device without a reload', async ({ openDevice }) => {
  const phone = await openDevice({ records });
  const tablet = await restoreAccount(openDevice, await linkAccount(phone.page));

  await addStep(phone.page, 'Cross Mill Bridge');

  await expect(getStep(tablet.page, 'Cross Mill Bridge')).toBeVisible();
});

test('an offline edit is sent after a restart', async ({ openDevice }) => {
  const phone = await openDevice({ records });
  const tablet = await restoreAccount(openDevice, await linkAccount(phone.page));
  await phone.setOnline(false);
  await addStep(phone.page, 'Cross Mill Bridge');

  await phone.restartApp();

  await expect(getStep(tablet.page, 'Cross Mill Bridge')).toBeVisible();
});

test('a phone that was signed out sends its queue after a new sign-in', async ({ openDevice }) => {
  const phone = await openDevice({ records });
  const email = await linkAccount(phone.page);
  const tablet = await restoreAccount(openDevice, email);
  await openTab(tablet.page, 'Settings');
  for (const name of [email, 'Sign out other phones', 'Sign them out', /^Back$/]) {
    await clickButton(tablet.page, name);
  }
  await addStep(phone.page, 'Cross Mill Bridge');

  await openTab(phone.page, 'Settings');
  await clickButton(phone.page, 'Sign in again to keep backing up');
  await clickButton(phone.page, /^Sign in again$/);
  await signIn(phone.page, email);

  await openTab(tablet.page, 'Practice');
  await expect(getStep(tablet.page, 'Cross Mill Bridge')).toBeVisible();
});

test('deleting the account leaves the local data intact', async ({ openDevice }) => {
  const phone = await openDevice({ records });
  const expectedRecords = JSON.parse(await exportData(phone)).records;
  const email = await linkAccount(phone.page);

  for (const name of [email, 'Delete cloud account', 'Delete account']) {
    await clickButton(phone.page, name);
  }

  await expect(phone.page.getByRole('button', { name: 'Link an account' })).toBeVisible();
  expect(JSON.parse(await exportData(phone)).records).toEqual(expectedRecords);
});

test('an export that was saved again on Windows restores on a new phone', async ({
  openDevice,
}) => {
  const text = await exportData(await openDevice({ records, sampleDayCount: 30 }));
  const newPhone = await openDevice({ isOnboarded: false });

  await openRestoreScreen(newPhone.page);
  await clickButton(newPhone.page, 'Restore from a file instead');
  await chooseFile(newPhone.page, `\ufeff${text.replaceAll('\n', '\r\n')}`);
  await clickButton(newPhone.page, 'Continue');
  await clickButton(newPhone.page, 'Not now');

  expect(JSON.parse(await exportData(newPhone)).records).toEqual(JSON.parse(text).records);
});
