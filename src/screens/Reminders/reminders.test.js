import { screen } from '@testing-library/react-native';
import { simulateSpeed } from '../../../dev/testing/driveActions';
import { readStoredState } from '../../../dev/testing/readStoredState';
import { renderOnboardedApp } from '../../../dev/testing/renderApp';
import { pickTime, returnToForeground } from '../../../dev/testing/settingsActions';
import { openTab, pressButton, pressControl } from '../../../dev/testing/userActions';
import { selectProfile } from '../../store/selectors';

const OVERNIGHT = { quietStart: '22:00', quietEnd: '07:00' };

async function renderSettings(profile) {
  const { services } = await renderOnboardedApp({ profile });
  await openTab('Settings');
  return services;
}

async function readProfile(services) {
  return selectProfile(await readStoredState(services));
}

function toggleReminders() {
  return pressControl('switch', /Gentle reminders/);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 9) });
});

describe('the notification permission', () => {
  it('is requested only when reminders are switched on', async () => {
    const { notifications } = await renderSettings();
    expect(notifications.getPermissionRequestCount()).toBe(0);

    await toggleReminders();

    expect(notifications.getPermissionRequestCount()).toBe(1);
  });

  it('is offered on a phone where reminders were restored', async () => {
    const { notifications } = await renderSettings({ remindersOn: true });

    await pressButton('Allow notifications');

    expect(notifications.getScheduledNotifications()).toHaveLength(16);
  });

  it('takes effect on a return from system settings', async () => {
    const { notifications } = await renderSettings({ remindersOn: true });

    notifications.setPermissionStatus('granted');
    await returnToForeground();

    expect(notifications.getScheduledNotifications()).toHaveLength(16);
    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });

  it('stays blocked when Android later reports it as denied', async () => {
    const { notifications } = await renderSettings();
    notifications.setPermissionRequestResult('blocked');
    await toggleReminders();

    notifications.setPermissionStatus('denied');
    await returnToForeground();

    expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
  });
});

it('says so when the phone cannot schedule reminders', async () => {
  const { notifications } = await renderSettings();
  notifications.setFailing(true);

  await toggleReminders();

  expect(screen.getByText(/couldn’t set your reminders/)).toBeVisible();
});

it('does not save a schedule without a day', async () => {
  const services = await renderSettings({ remindersOn: true, reminderDays: [2] });
  await pressButton('Days and time');

  await pressControl('checkbox', 'Tuesday');
  await pressButton('Save');

  expect(screen.getByText('Pick at least one day to save this.')).toBeVisible();
  expect((await readProfile(services)).reminderDays).toEqual([2]);
});

it('selects every day with one tap', async () => {
  await renderSettings({ remindersOn: true });
  await pressButton('Days and time');

  await pressControl('checkbox', 'All days');
  await pressButton('Save');

  expect(screen.getByText('Every day at 10:00 AM')).toBeVisible();
});

it('closes the time picker when motion locks the app', async () => {
  const services = await renderSettings();
  await pickTime('From', '21:30');

  await simulateSpeed(services, 30, 6);

  expect(screen.queryByTestId('time-picker', { includeHiddenElements: true })).toBeNull();
});

describe('quiet hours', () => {
  it('are not saved with equal times', async () => {
    const services = await renderSettings();
    await pickTime('From', '21:30');
    await pickTime('Until', '21:30');

    await pressButton('Save');

    expect(screen.getByText('Choose two different times to save quiet hours.')).toBeVisible();
    expect((await readProfile(services)).quietHours).toBeNull();
  });

  it('take the initial times of wheels that were opened and not turned', async () => {
    const services = await renderSettings();
    await pressButton('From, Choose');
    await pressButton('Until, Choose');

    await pressButton('Save');

    expect((await readProfile(services)).quietHours).toEqual(OVERNIGHT);
  });

  it('can be switched off', async () => {
    const services = await renderSettings({ quietHours: OVERNIGHT });

    await pressButton('Clear');

    expect((await readProfile(services)).quietHours).toBeNull();
  });

  it('keep the chosen time when the save fails', async () => {
    const { database } = await renderSettings({ quietHours: OVERNIGHT });
    await pickTime('From', '21:30');
    database.setWriteFailing(true);

    await pressButton('Save');

    expect(screen.getByText(/^That didn’t save/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'From, 9:30 PM' })).toBeVisible();
  });

  it('say when a reminder inside them arrives', async () => {
    await renderSettings({ remindersOn: true, reminderTime: '23:00', quietHours: OVERNIGHT });

    expect(screen.getByText('Quiet hours move it to 7:00 AM the next day.')).toBeVisible();
  });
});
