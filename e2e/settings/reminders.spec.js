import { locateButton, MORNING, pressButtons } from '../practice/actions';
import { expect, test } from '../support/fixtures';
import { openSettings, pickTime } from './actions';

/** Resolves with local times such as "Sat Jan 09 2027 10:00". */
function getNextReminderTimes({ evaluateServices }) {
  return evaluateServices(({ notifications }) =>
    notifications
      .getScheduledNotifications()
      .slice(0, 2)
      .map(
        ({ triggerAt }) => `${triggerAt.toDateString()} ${triggerAt.toTimeString().slice(0, 5)}`,
      ),
  );
}

async function enableReminders(openDevice, options) {
  const device = await openDevice({ time: MORNING, ...options });
  await openSettings(device.page);
  await device.page.getByRole('switch', { name: 'Gentle reminders' }).click();
  return device;
}

test('reminders are scheduled for the chosen days and time', async ({ openDevice }) => {
  const device = await enableReminders(openDevice);
  const { page } = device;

  await pressButtons(page, 'Days and time');
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await pickTime(page, 'Time', '18:15');
  await pressButtons(page, 'Save');

  await expect(page.getByText(/Tue and Thu at 6:15\sPM/)).toBeVisible();
  await expect
    .poll(() => getNextReminderTimes(device))
    .toEqual(['Tue Jan 12 2027 18:15', 'Thu Jan 14 2027 18:15']);
});

test('quiet hours move the reminders to their end', async ({ openDevice }) => {
  const device = await enableReminders(openDevice, { profile: { reminderTime: '23:00' } });

  await pickTime(device.page, 'From', '21:30');
  await pickTime(device.page, 'Until', '08:00');
  await pressButtons(device.page, 'Save');

  await expect
    .poll(() => getNextReminderTimes(device))
    .toEqual(['Sun Jan 10 2027 08:00', 'Wed Jan 13 2027 08:00']);
});

test('quiet hours with only a start time get a hint and are not saved', async ({ openDevice }) => {
  const { page, restartApp } = await openDevice();
  await openSettings(page);

  await pickTime(page, 'From', '21:30');
  await pressButtons(page, 'Save');
  await expect(page.getByText('Add an end time to save quiet hours.')).toBeVisible();

  await restartApp();
  await openSettings(page);
  await expect(locateButton(page, 'From, Choose')).toBeVisible();
});

test('a refused notification permission leads to system settings', async ({ openDevice }) => {
  const device = await enableReminders(openDevice, {
    configureServices: ({ notifications }) => notifications.setPermissionRequestResult('blocked'),
  });

  await pressButtons(device.page, 'Open phone settings');

  expect(await device.getOpenedUrls()).toEqual(['app-settings:']);
  expect(await getNextReminderTimes(device)).toEqual([]);
});
