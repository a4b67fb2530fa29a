import notifee, { AlarmType, AndroidImportance, TriggerType } from 'react-native-notify-kit';
import { checkNotifications, requestNotifications } from 'react-native-permissions';

import systemText from '../../i18n/en/system.json';

const ANDROID_CHANNEL = {
  id: 'reminders',
  name: systemText.reminderChannelName,
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};

// In the foreground, a banner or a sound could interrupt the moving screen.
const IOS_FOREGROUND_OPTIONS = { banner: false, sound: false, badge: false, list: true };

async function getPermissionStatus() {
  const { status } = await checkNotifications();
  return status;
}

async function requestPermission() {
  const { status } = await requestNotifications(['alert', 'sound']);
  return status;
}

async function scheduleNotification({ id, title, body, triggerAt }) {
  // createChannel is idempotent on Android and does nothing on iOS.
  await notifee.createChannel(ANDROID_CHANNEL);

  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: { channelId: ANDROID_CHANNEL.id, smallIcon: 'ic_notification' },
      ios: { sound: 'default', foregroundPresentationOptions: IOS_FOREGROUND_OPTIONS },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: triggerAt.getTime(),
      // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** @returns {import('../types').NotificationService} */
export function createNotificationService() {
  return {
    getPermissionStatus,
    requestPermission,
    scheduleNotification,
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
  };
}
