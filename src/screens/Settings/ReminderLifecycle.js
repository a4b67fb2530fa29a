import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { getReminderTimes } from '../../domain/reminders';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../services/ServicesContext';
import { selectIsDriveSessionOpen, selectIsMotionLocked } from '../../store/driveSlice';
import {
  notificationPermissionRead,
  schedulingFailed,
  schedulingSucceeded,
  selectNotificationStatus,
} from '../../store/reminderSlice';
import { selectProfile } from '../../store/selectors';

function selectScheduleInputs(state) {
  const { remindersOn, reminderDays, reminderTime, quietHours } = selectProfile(state);
  return {
    profile: { remindersOn, reminderDays, reminderTime, quietHours },
    isDriving: selectIsDriveSessionOpen(state) || selectIsMotionLocked(state),
    permissionStatus: selectNotificationStatus(state),
  };
}

async function replaceNotifications({ notifications, locale }, t, inputs) {
  const { profile, isDriving, permissionStatus } = inputs;
  await notifications.cancelAllNotifications();
  if (permissionStatus !== 'granted') {
    return;
  }
  const timeZone = locale.getTimeZone();
  for (const triggerAt of getReminderTimes({ profile, now: new Date(), timeZone, isDriving })) {
    await notifications.scheduleNotification({
      id: `reminder-${triggerAt.getTime()}`,
      title: t('reminders.notification.title'),
      body: t('reminders.notification.body'),
      triggerAt,
    });
  }
}

/** Rebuilds the scheduled reminders on each foreground, and whenever one of their inputs changes. */
export function ReminderLifecycle() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const { notifications, locale } = useServices();
  const isForeground = useIsForeground();
  const inputs = useSelector(selectScheduleInputs, isEqual);
  const [foregroundCount, setForegroundCount] = useState(0);
  // Overlapping runs would leave the notifications of both.
  const [mutex] = useState(() => new Mutex());

  useEffect(() => {
    if (isForeground) {
      notifications.getPermissionStatus().then(
        status => {
          dispatch(notificationPermissionRead(status));
          setForegroundCount(count => count + 1);
        },
        () => dispatch(schedulingFailed()),
      );
    }
  }, [dispatch, notifications, isForeground]);

  useEffect(() => {
    if (foregroundCount > 0) {
      mutex
        .runExclusive(() => replaceNotifications({ notifications, locale }, t, inputs))
        .then(
          () => dispatch(schedulingSucceeded()),
          () => dispatch(schedulingFailed()),
        );
    }
  }, [dispatch, notifications, locale, t, mutex, inputs, foregroundCount]);

  return null;
}
