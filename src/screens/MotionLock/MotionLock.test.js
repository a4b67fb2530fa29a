import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createFakeServices } from '../../../dev/fakes';
import { createStepRecord } from '../../../dev/sampleData/practiceRecords';
import {
  MOVING_REMINDER,
  parkCar,
  queryParkedControl,
  simulateSpeed,
  startDrive,
} from '../../../dev/testing/driveActions';
import { renderOnboardedApp } from '../../../dev/testing/renderApp';
import { setAppState } from '../../../dev/testing/setAppState';
import { advanceTime, openTab, pressButton, typeText } from '../../../dev/testing/userActions';

beforeEach(() => {
  jest.useFakeTimers();
});

const queryReminder = () => screen.queryByText(MOVING_REMINDER);

async function renderLockedApp() {
  const app = await renderOnboardedApp();
  await simulateSpeed(app.services, 30, 6);
  return app;
}

describe('locking', () => {
  it('covers an open dialog, which is still open after unlocking', async () => {
    const { services } = await renderOnboardedApp({ records: [createStepRecord()] });
    await pressButton(/Next drive/);
    await pressButton('Delete step');

    await simulateSpeed(services, 30, 6);
    expect(screen.queryByText('Delete this step?')).toBeNull();

    await parkCar(services);
    expect(screen.getByText('Delete this step?')).toBeVisible();
  });

  it('keeps unsaved input', async () => {
    const { services } = await renderOnboardedApp();
    await openTab('Practice');
    await pressButton('Add a step');
    await typeText('What will you do?', 'Half a ti');

    await simulateSpeed(services, 30, 6);
    await parkCar(services);

    expect(screen.getByLabelText('What will you do?')).toHaveDisplayValue('Half a ti');
  });

  it('dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await renderLockedApp();

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('dismisses a keyboard that a covered screen opens later', async () => {
    await renderLockedApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await act(async () =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 300 } }),
    );

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('takes Back on Android', async () => {
    const { services } = await renderOnboardedApp();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const platform = jest.replaceProperty(Platform, 'OS', 'android');

    await simulateSpeed(services, 30, 6);
    platform.restore();

    const [, handleBack] = addListener.mock.lastCall;
    expect(handleBack()).toBe(true);
  });

  it('survives a restart, and measures again before it offers parking', async () => {
    const { services, restartApp } = await renderLockedApp();
    await simulateSpeed(services, 0, 12);

    await restartApp();

    expect(queryReminder()).toBeVisible();
    expect(queryParkedControl()).toBeNull();
  });

  it('locks and unlocks when the database cannot be written', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { services } = await renderOnboardedApp();
    services.database.setWriteFailing(true);

    await simulateSpeed(services, 30, 6);
    expect(queryReminder()).toBeVisible();

    await parkCar(services);
    expect(queryReminder()).toBeNull();
  });
});

describe('unlocking', () => {
  it('offers no control during a short stop', async () => {
    const { services } = await renderLockedApp();

    await simulateSpeed(services, 0, 9);

    expect(queryParkedControl()).toBeNull();
  });

  it('never happens by itself', async () => {
    const { services } = await renderLockedApp();

    await simulateSpeed(services, 0, 120);

    expect(queryReminder()).toBeVisible();
  });

  it('is refused when the car rolls as the hold ends', async () => {
    const { services } = await renderLockedApp();
    await simulateSpeed(services, 0, 12);
    const gesture = createGestureController('parked-hold');
    await act(async () => gesture.begin());

    await act(async () => {
      services.location.emitSample({ timestampMs: Date.now(), speedMps: 2, accuracyM: 5 });
      gesture.activate();
    });

    expect(queryReminder()).toBeVisible();
  });

  it('is offered only after 60 s in a tunnel', async () => {
    const { services } = await renderLockedApp();

    await simulateSpeed(services, null, 59);
    expect(queryParkedControl()).toBeNull();

    await advanceTime(1000);
    expect(queryParkedControl()).toBeVisible();
  });

  it('is offered only while location is switched off', async () => {
    const { services } = await renderLockedApp();

    services.location.setPermissionStatus('unavailable');
    await advanceTime(1000);
    expect(queryParkedControl()).toBeVisible();

    services.location.setPermissionStatus('granted');
    await advanceTime(1000);
    expect(queryParkedControl()).toBeNull();
  });

  it('is offered when the permission cannot be read', async () => {
    const { services, restartApp } = await renderLockedApp();
    jest.spyOn(services.location, 'getPermissionStatus').mockRejectedValue(new Error('Simulated'));

    await restartApp();

    expect(queryParkedControl()).toBeVisible();
  });

  it('lasts across a restart', async () => {
    const { services, restartApp } = await renderLockedApp();
    await parkCar(services);

    await restartApp();

    expect(queryReminder()).toBeNull();
  });

  it('opens Reflection for a drive that began before a restart', async () => {
    const { services, restartApp } = await renderOnboardedApp({ records: [createStepRecord()] });
    await startDrive();
    await restartApp();

    await parkCar(services);

    expect(screen.getByRole('heading', { name: 'You’re parked.' })).toBeVisible();
  });
});

describe('with a screen reader', () => {
  it('announces the lock and then the control', async () => {
    const { services } = await renderLockedApp();

    await simulateSpeed(services, 0, 12);

    expect(services.accessibility.announcements).toEqual([
      expect.stringContaining('Layby is locked while you drive. Breathe out slowly;'),
      expect.stringContaining('“I’m parked”'),
    ]);
  });

  it.each(['accessibilityTap', 'accessibilityAction'])('unlocks 2 s after %s', async eventName => {
    const { services } = await renderLockedApp();
    await simulateSpeed(services, 0, 12);

    await fireEventAsync(queryParkedControl(), eventName);
    await advanceTime(1999);
    expect(services.accessibility.announcements.at(-1)).toBe('Unlocking in 2 seconds.');
    expect(queryReminder()).toBeVisible();

    await advanceTime(1);
    expect(queryReminder()).toBeNull();
  });
});

describe('the location watcher', () => {
  afterEach(() => setAppState('active'));

  it('runs only in the foreground', async () => {
    const { services } = await renderOnboardedApp();
    expect(services.location.getWatcherCount()).toBe(1);

    await setAppState('background');
    expect(services.location.getWatcherCount()).toBe(0);
  });

  it('measures again after a return from the background', async () => {
    const { services } = await renderLockedApp();
    await simulateSpeed(services, 0, 12);
    await setAppState('background');
    await advanceTime(120_000);

    await setAppState('active');
    await advanceTime(5000);

    expect(queryParkedControl()).toBeNull();
  });

  it('starts after the permission is granted in system settings', async () => {
    const services = createFakeServices();
    services.location.setPermissionStatus('blocked');
    await renderOnboardedApp({ services });

    await setAppState('background');
    services.location.setPermissionStatus('granted');
    await setAppState('active');
    await simulateSpeed(services, 30, 6);

    expect(queryReminder()).toBeVisible();
  });
});
