import { NativeModules } from 'react-native';
import { AlarmType } from 'react-native-notify-kit';
import { checkNotifications, requestNotifications } from 'react-native-permissions';

import { createNotificationService } from './notifications';

// The library's validation runs unchanged, as on Android, over a mocked native module.
jest.mock('react-native-notify-kit', () => {
  const ReactNative = require('react-native');
  ReactNative.Platform.OS = 'android';
  ReactNative.NativeModules.NotifeeApiModule = {
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotifications: jest.fn(async () => {}),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
  };
  return jest.requireActual('react-native-notify-kit');
});
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const NOW = new Date(2027, 0, 9, 12, 0);
const REMINDER = { id: 'a', title: 'Layby', body: 'Text', triggerAt: new Date(2027, 0, 10, 9, 0) };

const nativeModule = NativeModules.NotifeeApiModule;
const notifications = createNotificationService();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
});

it('reads the permission status without a prompt', async () => {
  checkNotifications.mockResolvedValueOnce({ status: 'denied', settings: {} });

  await expect(notifications.getPermissionStatus()).resolves.toBe('denied');
  expect(requestNotifications).not.toHaveBeenCalled();
});

it.each(['granted', 'denied', 'blocked'])('reports a permission request as %s', async status => {
  requestNotifications.mockResolvedValueOnce({ status, settings: {} });

  await expect(notifications.requestPermission()).resolves.toBe(status);
  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

it('schedules an inexact alarm at triggerAt', async () => {
  await notifications.scheduleNotification(REMINDER);

  const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  expect(trigger).toMatchObject({
    timestamp: REMINDER.triggerAt.getTime(),
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

it('posts the notification to the channel that it creates', async () => {
  await notifications.scheduleNotification(REMINDER);

  const [channel] = nativeModule.createChannel.mock.lastCall;
  const [notification] = nativeModule.createTriggerNotification.mock.lastCall;
  expect(notification).toMatchObject({
    id: 'a',
    title: 'Layby',
    body: 'Text',
    android: { channelId: channel.id, smallIcon: 'ic_notification' },
  });
});

it('rejects a triggerAt in the past', async () => {
  const pastReminder = { ...REMINDER, triggerAt: new Date(2027, 0, 9, 11, 59) };

  await expect(notifications.scheduleNotification(pastReminder)).rejects.toThrow('in the future');
});

it('cancels every notification', async () => {
  await notifications.cancelAllNotifications();

  expect(nativeModule.cancelAllNotifications).toHaveBeenCalled();
});
