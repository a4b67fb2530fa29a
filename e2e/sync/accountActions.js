import { readFile } from 'node:fs/promises';

import { createEmailAddress } from '../support/inbox';
import { createSyncRecord, GO_SERVER, openApiSession, readNextCode } from './apiSession';

const PUSH_RECORD_COUNT = 200;

export const clickButton = (page, name) => page.getByRole('button', { name }).click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const getRouteSyncSwitch = page => page.getByRole('switch', { name: 'route sync' });

/** Creates an account that holds edits, as if another phone had synced them. */
export async function createCloudAccount(edits) {
  const session = await openApiSession(GO_SERVER);
  for (let offset = 0; offset < edits.length; offset += PUSH_RECORD_COUNT) {
    const batch = edits.slice(offset, offset + PUSH_RECORD_COUNT);
    const records = batch.map(edit => createSyncRecord(edit));
    await session.callApi('PUT /sync/progress', { records });
  }
  return session;
}

export async function openLinkScreen(page) {
  await openTab(page, 'Settings');
  await clickButton(page, 'Link an account');
}

export async function openRestoreScreen(page) {
  await page.getByRole('checkbox').click();
  await clickButton(page, 'I already have an account');
}

export async function requestCode(page, email) {
  await page.getByLabel('E-mail address').fill(email);
  await clickButton(page, 'Send code');
  return readNextCode(email);
}

export async function signIn(page, email) {
  await page.getByLabel('Six-digit code').fill(await requestCode(page, email));
}

/** Links an account from Settings, returns to Settings and resolves the address. */
export async function linkAccount(page, email = createEmailAddress()) {
  await openLinkScreen(page);
  await signIn(page, email);
  await clickButton(page, 'Continue');
  return email;
}

export async function chooseFile(page, content) {
  const chooserPromise = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a file');
  const file = { name: 'export.json', mimeType: 'application/json', buffer: Buffer.from(content) };
  await (await chooserPromise).setFiles(file);
}

/** Resolves the text of the file that "Export as JSON" shares. */
export async function exportData({ page }) {
  await openTab(page, 'Settings');
  const downloadPromise = page.waitForEvent('download');
  await clickButton(page, 'Export as JSON');
  return readFile(await (await downloadPromise).path(), 'utf8');
}
