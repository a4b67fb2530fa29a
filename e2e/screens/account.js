import { createSampleHistory } from '../../dev/sampleData/createSampleHistory';
import { SAMPLE_RECORDS, SAMPLE_ROUTE, SAMPLE_STEP } from '../../dev/sampleData/sampleRecords';
import { formatRecoveryKey, generateRouteKey } from '../../src/sync/routeKey';
import { createEmailAddress } from '../support/inbox';
import {
  chooseFile,
  clickButton,
  createCloudAccount,
  getRouteSyncSwitch,
  linkAccount,
  openLinkScreen,
  openRestoreScreen,
  openTab,
  requestCode,
  signIn,
} from '../sync/accountActions';
import { createSyncRecord } from '../sync/apiSession';

const PROGRESS_URL = '**/api/sync/progress*';

/** Defines a state that actions reach in order, and that is ready once it shows text. */
function defineState(name, actions, text, options) {
  async function reachState(device) {
    for (const action of actions) {
      await action(device.page, device);
    }
    await device.page.getByText(text).filter({ visible: true }).first().waitFor();
  }
  return { name, options, reachState };
}

const createClick = name => page => clickButton(page, name);
const openSettings = page => openTab(page, 'Settings');
const linkNewAccount = page => linkAccount(page);
const signInToNewAccount = page => signIn(page, createEmailAddress());
const toggleRouteSync = page => getRouteSyncSwitch(page).click();
const openAccount = createClick('@example.com');
const syncNow = createClick('Sync now');

function createSyncFailure(status, code) {
  return page => page.route(PROGRESS_URL, route => route.fulfill({ status, json: { code } }));
}

function stallAfterFirstPage(page) {
  const records = createSampleHistory({ dayCount: 400 }).map(edit => createSyncRecord(edit));
  const json = { records, cursor: 'next', hasMore: true, remainingCount: 640 };
  return page.route(PROGRESS_URL, async route => {
    if (!route.request().url().includes('cursor')) {
      await route.fulfill({ json });
    }
  });
}

async function signInToExistingAccount(page) {
  const [profile, ...history] = createSampleHistory({ dayCount: 24 });
  profile.data.remindersOn = true;
  const session = await createCloudAccount([profile, ...history]);
  await session.callApi('PUT /sync/routes/key', { keyId: 'a'.repeat(32) });
  await signIn(page, session.email);
}

async function enterWrongCode(page) {
  const code = await requestCode(page, createEmailAddress());
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await page.getByText('That code doesn’t match').waitFor();
  await page.clock.fastForward(61_000);
}

function createFileChoice(encryptedRecords, missingRecords) {
  const records = SAMPLE_RECORDS.map(edit => createSyncRecord(edit));
  const content = {
    format: 'layby-export',
    formatVersion: 1,
    records,
    encryptedRecords,
    missingRecords,
  };
  return page => chooseFile(page, JSON.stringify(content));
}

async function exportWithMissingRoute(page) {
  await page.route('**/export', async route => {
    const content = await (await route.fetch()).json();
    await route.fulfill({ json: { ...content, missingRecords: MISSING_RECORDS } });
  });
  await clickButton(page, 'Export cloud data');
}

const MISSING_RECORDS = [{ type: SAMPLE_ROUTE.type, id: SAMPLE_ROUTE.id }];
const TO_ACCOUNT = [linkNewAccount, openAccount];
const TO_ACCOUNT_CHOICE = [
  ...TO_ACCOUNT,
  createClick('Delete cloud account'),
  createClick('Delete account'),
  page => page.getByText('Account deleted').waitFor(),
  page => page.getByText('Account deleted').waitFor({ state: 'hidden' }),
  openLinkScreen,
  signInToNewAccount,
];
const TO_RESTORED = [openRestoreScreen, signInToExistingAccount];
const TO_KEY_ENTRY = [...TO_RESTORED, createClick('Unlock saved routes')];
const TO_RESTORE_FILE = [openSettings, createClick('Restore from a file')];
const FRESH_INSTALL = { isOnboarded: false };
const WITH_HISTORY = { sampleDayCount: 14 };

export const screenStates = [
  defineState('sign-in', [openLinkScreen], 'E-mail address'),
  defineState(
    'sign-in-hint',
    [openRestoreScreen, createClick('Send code')],
    'Enter an address',
    FRESH_INSTALL,
  ),
  defineState(
    'code',
    [
      openLinkScreen,
      page => requestCode(page, createEmailAddress()),
      page => page.getByLabel('Six-digit code').fill('481'),
    ],
    'You can ask for a new code',
  ),
  defineState('code-wrong', [openLinkScreen, enterWrongCode], 'Send a new code', {
    time: '2027-01-09T09:00',
  }),
  defineState('choice', TO_ACCOUNT_CHOICE, 'Copy to this account', WITH_HISTORY),
  defineState(
    'choice-remove',
    [...TO_ACCOUNT_CHOICE, createClick('Remove from this phone')],
    'Remove it for good',
    WITH_HISTORY,
  ),
  defineState(
    'restoring',
    [stallAfterFirstPage, openRestoreScreen, signInToNewAccount],
    'items',
    FRESH_INSTALL,
  ),
  defineState(
    'restoring-paused',
    [createSyncFailure(500, 'internal'), openRestoreScreen, signInToNewAccount],
    'Try again',
    FRESH_INSTALL,
  ),
  defineState('restored', TO_RESTORED, 'Unlock saved routes', FRESH_INSTALL),
  defineState('restored-empty', [openLinkScreen, signInToNewAccount], 'No steps or drives yet'),
  defineState(
    'goals',
    [
      openLinkScreen,
      signInToExistingAccount,
      createClick('Choose your goals'),
      page => page.getByRole('checkbox', { name: 'school' }).click(),
      page => page.getByRole('checkbox', { name: 'coast' }).click(),
    ],
    'Choose one fewer',
    {
      profile: { goals: ['Do the school run', 'Drive the whole family to the coast next summer'] },
    },
  ),
  defineState('account', TO_ACCOUNT, 'Only this phone'),
  defineState(
    'account-offline',
    [...TO_ACCOUNT, (page, { setOnline }) => setOnline(false)],
    'Layby catches up',
  ),
  defineState(
    'account-failed',
    [...TO_ACCOUNT, createSyncFailure(500, 'internal'), syncNow],
    'The last backup didn’t finish',
  ),
  defineState(
    'account-signed-out',
    [
      linkNewAccount,
      createSyncFailure(401, 'unauthorized'),
      (page, { restartApp }) => restartApp(),
      openSettings,
      openAccount,
    ],
    'This phone was signed out',
  ),
  defineState('account-rejected', TO_ACCOUNT, 'Your account may be full', {
    records: [{ ...SAMPLE_STEP, data: { ...SAMPLE_STEP.data, title: 'a'.repeat(61) } }],
  }),
  defineState(
    'export-incomplete',
    [...TO_ACCOUNT, exportWithMissingRoute],
    'This export is missing',
  ),
  defineState('other-phones', [...TO_ACCOUNT, createClick('other phones')], 'Sign them out'),
  defineState('unlink', [...TO_ACCOUNT, createClick('Unlink this phone')], 'Unlink this phone?'),
  defineState('delete', [...TO_ACCOUNT, createClick('Delete cloud account')], 'Delete account'),
  defineState('route-sync-no-account', [openSettings, toggleRouteSync], 'needs an account'),
  defineState('recovery-key', [linkNewAccount, toggleRouteSync], 'Save a copy'),
  defineState(
    'route-sync-off',
    [linkNewAccount, toggleRouteSync, createClick('I’ve kept it'), toggleRouteSync],
    'Switch off route sync?',
  ),
  defineState('key-entry', TO_KEY_ENTRY, 'I’ve lost my key', FRESH_INSTALL),
  defineState(
    'key-wrong',
    [
      ...TO_KEY_ENTRY,
      page => page.getByLabel('Recovery key').fill(formatRecoveryKey(generateRouteKey())),
      createClick('Unlock routes'),
    ],
    'typed correctly',
    FRESH_INSTALL,
  ),
  defineState(
    'key-reset',
    [...TO_KEY_ENTRY, createClick('I’ve lost my key')],
    'Start again',
    FRESH_INSTALL,
  ),
  defineState('file', TO_RESTORE_FILE, 'Nothing is removed'),
  defineState(
    'file-incomplete',
    [...TO_RESTORE_FILE, createFileChoice([], MISSING_RECORDS)],
    'already missing',
  ),
  defineState(
    'file-bad',
    [...TO_RESTORE_FILE, page => chooseFile(page, '{')],
    'Nothing was changed',
  ),
  defineState('file-restored', [...TO_RESTORE_FILE, createFileChoice([])], 'added or updated'),
  defineState(
    'file-locked',
    [
      ...TO_RESTORE_FILE,
      createFileChoice([createSyncRecord({ ...SAMPLE_ROUTE, data: { ciphertext: 'AQID' } })]),
    ],
    'also holds encrypted routes',
  ),
];
