import { createStepRecord } from '../../dev/sampleData/practiceRecords';
import { expect, test } from '../support/fixtures';
import { locateButton, MORNING, openLadder, parkCar, pressButtons, simulateSpeed } from './actions';

const OPTIONS = { time: MORNING, records: [createStepRecord()] };

const locateLock = page => page.getByRole('dialog', { name: 'Driving' });

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

// With the clock paused, a hold has the same duration on a machine of any speed.
async function holdOnPausedClock(page, durationMs) {
  await page.mouse.down();
  await page.clock.runFor(durationMs);
  await page.mouse.up();
  await page.clock.runFor(3000);
}

test('a 1.5 s hold does not unlock, and a 2 s hold does', async ({ openDevice }) => {
  const device = await openDevice(OPTIONS);
  const { page } = device;
  await pressButtons(page, 'Start step', 'I’m ready');
  await simulateSpeed(device, 0, 12);
  await locateButton(page, 'I’m parked').hover();
  await page.clock.pauseAt('2027-01-09T09:10');

  await holdOnPausedClock(page, 1500);
  await expect(locateLock(page)).toBeVisible();

  await holdOnPausedClock(page, 2000);
  await expect(page.getByRole('heading', { name: 'You’re parked.' })).toBeVisible();
});

test('a tap on the tab area does nothing', async ({ openDevice }) => {
  const device = await openDevice(OPTIONS);
  const { page } = device;
  const tabCenter = await getCenter(page.getByRole('tab', { name: 'Settings' }));
  await simulateSpeed(device, 30, 7);
  await expect(locateLock(page)).toBeVisible();

  await page.mouse.click(...tabCenter);
  await parkCar(device);

  await expect(page.getByRole('tab', { selected: true })).toHaveText('Home');
});

test('the lock covers an open dialog', async ({ openDevice }) => {
  const device = await openDevice(OPTIONS);
  const { page } = device;
  await openLadder(page);
  await pressButtons(page, /^Cross short bridge/, 'Delete step');
  await locateButton(page, 'Delete step').hover();
  const confirmCenter = await getCenter(locateButton(page, 'Delete step'));
  await simulateSpeed(device, 30, 7);
  await expect(locateLock(page)).toBeVisible();

  await page.mouse.click(...confirmCenter);
  await parkCar(device);

  await expect(page.getByRole('dialog', { name: 'Delete this step?' })).toBeVisible();
});

test('the lock covers and ends an exercise', async ({ openDevice }) => {
  const device = await openDevice(OPTIONS);
  await pressButtons(device.page, '2-minute prep');

  await simulateSpeed(device, 30, 7);
  await expect(locateLock(device.page)).toBeVisible();
  await parkCar(device);

  await expect(device.page.getByRole('heading', { name: 'Good morning' })).toBeVisible();
});

test('the lock and its drive survive a restart', async ({ openDevice }) => {
  const device = await openDevice(OPTIONS);
  await pressButtons(device.page, 'Start step', 'I’m ready');
  await simulateSpeed(device, 30, 7);

  await device.restartApp();
  await expect(locateLock(device.page)).toBeVisible();
  await parkCar(device);

  await expect(device.page.getByRole('heading', { name: 'You’re parked.' })).toBeVisible();
});
