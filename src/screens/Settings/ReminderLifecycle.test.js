import { createFakeServices } from '../../../dev/fakes';
import { createFakeServer } from '../../../dev/fakeServer/createFakeServer';
import { createStepRecord } from '../../../dev/sampleData/practiceRecords';
import { parkCar, startDrive } from '../../../dev/testing/driveActions';
import { createSyncedDevice } from '../../../dev/testing/headlessDevice';
import { renderOnboardedApp } from '../../../dev/testing/renderApp';
import { returnToForeground } from '../../../dev/testing/settingsActions';
import { advanceTime, openTab, pressButton, pressControl } from '../../../dev/testing/userActions';
import { updateProfile } from '../../store/records';

const SATURDAY_REMINDER = new Date('2027-01-09T10:00-05:00');
const TUESDAY_REMINDER = new Date('2027-01-12T10:00-05:00');

async function renderWithReminders({ services = createFakeServices(), records } = {}) {
  services.notifications.setPermissionStatus('granted');
  services.locale.setTimeZone('America/New_York');
  const app = await renderOnboardedApp({ services, records, profile: { remindersOn: true } });
  const getTimes = () =>
    services.notifications.getScheduledNotifications().map(({ triggerAt }) => triggerAt);
  return { ...app, getTimes };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T09:00-05:00') });
});

it('leaves no duplicates after a foreground and a restart', async () => {
  const { getTimes, restartApp } = await renderWithReminders();
  const initialTimes = getTimes();

  await returnToForeground();
  await restartApp();

  expect(initialTimes).toHaveLength(16);
  expect(getTimes()).toEqual(initialTimes);
});

it('replaces every reminder with one at the local time of a new time zone', async () => {
  const { getTimes, services } = await renderWithReminders();

  services.locale.setTimeZone('America/Los_Angeles');
  await returnToForeground();

  expect(getTimes()[0]).toEqual(new Date('2027-01-09T10:00-08:00'));
  expect(getTimes()).toHaveLength(16);
});

it('extends the schedule on a later foreground', async () => {
  const { getTimes } = await renderWithReminders();

  jest.setSystemTime(new Date('2027-06-05T09:00-04:00'));
  await returnToForeground();

  expect(getTimes()[0]).toEqual(new Date('2027-06-05T10:00-04:00'));
});

it('withholds the next reminder during a drive session, and restores it after parking', async () => {
  const { getTimes, services } = await renderWithReminders({ records: [createStepRecord()] });

  await startDrive();
  expect(getTimes()[0]).toEqual(TUESDAY_REMINDER);

  await parkCar(services);
  expect(getTimes()[0]).toEqual(SATURDAY_REMINDER);
});

it('leaves nothing scheduled when reminders are switched off during a slow run', async () => {
  const services = createFakeServices();
  const { scheduleNotification } = services.notifications;
  services.notifications.scheduleNotification = async notification => {
    await new Promise(resolve => setTimeout(resolve, 500));
    await scheduleNotification(notification);
  };
  const { getTimes } = await renderWithReminders({ services });
  await openTab('Settings');

  await pressControl('switch', /Gentle reminders/);
  await advanceTime(10_000);

  expect(getTimes()).toEqual([]);
});

describe('when another phone changes the time', () => {
  async function renderSyncedApp() {
    const server = createFakeServer();
    const otherDevice = await createSyncedDevice(server);
    // The server sends one sign-in code a minute.
    jest.advanceTimersByTime(60_000);
    const { services } = await createSyncedDevice(server);

    async function syncReminderTime(reminderTime) {
      await otherDevice.dispatch(updateProfile({ reminderTime }));
      await Promise.all([otherDevice.runSync(), advanceTime(10_000)]);
    }

    return { ...(await renderWithReminders({ services })), syncReminderTime };
  }

  it('reschedules', async () => {
    const { getTimes, syncReminderTime } = await renderSyncedApp();

    await syncReminderTime('18:30');

    expect(getTimes()[0]).toEqual(new Date('2027-01-09T18:30-05:00'));
  });

  it('keeps that time when an open schedule form saves other days', async () => {
    const { getTimes, syncReminderTime } = await renderSyncedApp();
    await openTab('Settings');
    await pressButton('Days and time');
    await pressControl('checkbox', 'Saturday');

    await syncReminderTime('18:30');
    await pressButton('Save');

    expect(getTimes()[0]).toEqual(new Date('2027-01-12T18:30-05:00'));
  });
});
