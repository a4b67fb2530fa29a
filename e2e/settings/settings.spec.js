import { SAMPLE_ROUTE } from '../../dev/sampleData/sampleRecords';
import { locateButton, MORNING, pressButtons } from '../practice/actions';
import { expect, test } from '../support/fixtures';
import { openSettings } from './actions';

async function openSettingsDevice(openDevice, options) {
  const device = await openDevice(options);
  await openSettings(device.page);
  return device;
}

test('edited situations show in their row', async ({ openDevice }) => {
  const { page } = await openSettingsDevice(openDevice);

  await pressButtons(page, /^Situations/);
  await page.getByRole('checkbox', { name: 'Rain' }).click();
  await pressButtons(page, 'Save');

  await expect(locateButton(page, 'Situations Bridges · Rain')).toBeVisible();
});

test('an edited goal shows in its row', async ({ openDevice }) => {
  const { page } = await openSettingsDevice(openDevice);

  await pressButtons(page, /^Goals/);
  await page.getByLabel('Goal 1').fill('Reach the coast');
  await pressButtons(page, 'Save');

  await expect(locateButton(page, 'Goals Reach the coast')).toBeVisible();
});

test('the dark theme survives a restart', async ({ openDevice }) => {
  const { page, restartApp } = await openSettingsDevice(openDevice);
  const darkTextColor = 'rgb(244, 246, 251)';

  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', darkTextColor);

  await restartApp();
  await expect(page.getByRole('heading', { name: /^Good/ })).toHaveCSS('color', darkTextColor);
});

test('the distance unit applies to routes', async ({ openDevice }) => {
  const { page } = await openSettingsDevice(openDevice, { records: [SAMPLE_ROUTE] });

  await page.getByRole('radio', { name: 'Km' }).click();
  await page.getByRole('tab', { name: 'Routes' }).click();

  await expect(page.getByText(/3\.1\skm/)).toBeVisible();
});

test('an exercise plays no haptics once they are off', async ({ openDevice }) => {
  const { page, evaluateServices } = await openSettingsDevice(openDevice, { time: MORNING });

  await page.getByRole('switch', { name: 'Vibration cues' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await pressButtons(page, '30-second reset');
  await page.getByText('Breathe in').waitFor();

  expect(await evaluateServices(({ haptics }) => haptics.playedCues)).toEqual([]);
});

test('blocked location leads to system settings', async ({ openDevice }) => {
  const { page, getOpenedUrls } = await openSettingsDevice(openDevice, {
    configureServices: ({ location }) => location.setPermissionStatus('blocked'),
  });

  await pressButtons(page, /^Location Not allowed/);

  expect(await getOpenedUrls()).toEqual(['app-settings:']);
});

test('rating and feedback open the store and the mail composer', async ({ openDevice }) => {
  const { page, getOpenedUrls } = await openSettingsDevice(openDevice);

  await page.getByRole('link', { name: 'Rate the app' }).click();
  await page.getByRole('link', { name: 'Send feedback' }).click();

  expect(await getOpenedUrls()).toEqual([
    'https://store.layby.test/layby',
    'mailto:feedback@layby.test?subject=Feedback%20on%20Layby%201.0.0',
  ]);
});

test('the version, disclaimer, privacy and credits can be read offline', async ({ openDevice }) => {
  const { page, setOnline } = await openSettingsDevice(openDevice);
  await setOnline(false);
  await expect(page.getByText('Layby 1.0.0')).toBeVisible();

  await pressButtons(page, 'Disclaimer');
  await expect(page.getByText('Use Layby while parked')).toBeVisible();

  await pressButtons(page, 'Back', 'Privacy');
  await expect(page.getByText('It keeps no record of where you drove.')).toBeVisible();

  await pressButtons(page, 'Back', 'Map credits');
  await expect(page.getByRole('link', { name: '© OpenStreetMap contributors' })).toBeVisible();
});
