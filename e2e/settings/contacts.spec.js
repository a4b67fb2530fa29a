import { createContactRecord } from '../../dev/sampleData/contactRecords';
import { createStepRecord } from '../../dev/sampleData/practiceRecords';
import { locateButton, MORNING, parkCar, pressButtons } from '../practice/actions';
import { expect, test } from '../support/fixtures';
import { fillContact } from './actions';

const contact = createContactRecord();

test('a typed contact survives a restart, and can be called and messaged', async ({
  openDevice,
}) => {
  const { page, restartApp, getOpenedUrls } = await openDevice();
  await pressButtons(page, 'Trusted contacts', 'Add a contact');
  await fillContact(page, 'Dad', '202 555 0178');
  await pressButtons(page, 'Save');
  await locateButton(page, 'Call Dad').waitFor();

  await restartApp();
  await pressButtons(page, 'Trusted contacts', 'Call Dad', 'Message Dad');

  expect(await getOpenedUrls()).toEqual(['tel:+12025550178', 'sms:+12025550178']);
});

test('a picked contact is saved with the chosen number', async ({ openDevice }) => {
  const { page, getOpenedUrls } = await openDevice();
  await pressButtons(page, 'Trusted contacts', 'Add a contact');

  await pressButtons(page, /Choose from contacts/, /555-0178/, 'Save', 'Call Maya Chen');

  expect(await getOpenedUrls()).toEqual(['tel:+12025550178']);
});

test('an edit shows in the list', async ({ openDevice }) => {
  const { page } = await openDevice({ records: [contact] });
  await pressButtons(page, 'Trusted contacts', 'Edit Maya');

  await fillContact(page, 'Maya in London', '0044 20 7946 0958');
  await pressButtons(page, 'Save');

  await expect(locateButton(page, 'Call Maya in London')).toBeVisible();
  await expect(page.getByText('+44 20 7946 0958')).toBeVisible();
});

test('a contact is deleted only after a confirmation', async ({ openDevice }) => {
  const { page } = await openDevice({ records: [contact] });
  await pressButtons(page, 'Trusted contacts', 'Edit Maya', 'Delete contact', 'Cancel', 'Back');

  await pressButtons(page, 'Edit Maya', 'Delete contact');
  await locateButton(page.getByRole('dialog', { name: 'Delete Maya?' }), 'Delete contact').click();

  await expect(page.getByRole('heading', { name: 'Someone to talk to' })).toBeVisible();
});

test('the contacts are one tap from Reflection', async ({ openDevice }) => {
  const device = await openDevice({ time: MORNING, records: [contact, createStepRecord()] });
  await pressButtons(device.page, 'Start step', 'I’m ready');
  await parkCar(device);

  await pressButtons(device.page, 'Call someone');

  await expect(locateButton(device.page, 'Call Maya')).toBeVisible();
});
