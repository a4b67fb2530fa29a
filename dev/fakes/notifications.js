import { createFailureSwitch } from './failureSwitch';
import { createFakePermission } from './permission';

export function createFakeNotifications() {
  const { setFailing, throwIfFailing } = createFailureSwitch('scheduleNotification');
  const notificationsById = new Map();

  return {
    ...createFakePermission('denied'),
    async scheduleNotification(notification) {
      throwIfFailing();
      if (notification.triggerAt.getTime() <= Date.now()) {
        throw new Error(`triggerAt ${notification.triggerAt.toISOString()} is not in the future`);
      }
      notificationsById.set(notification.id, notification);
    },
    async cancelAllNotifications() {
      notificationsById.clear();
    },

    /** Returns the scheduled notifications, earliest first. */
    getScheduledNotifications: () =>
      [...notificationsById.values()].sort((a, b) => a.triggerAt - b.triggerAt),
    setFailing,
  };
}
