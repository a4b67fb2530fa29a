import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../services/ServicesContext';
import { notificationPermissionRead, selectNotificationStatus } from '../store/reminderSlice';

/**
 * Returns the notification permission, which is null until ReminderLifecycle has read it.
 * A grant through `requestPermission` schedules the reminders.
 */
export function useNotificationPermission() {
  const dispatch = useDispatch();
  const { notifications } = useServices();
  const status = useSelector(selectNotificationStatus);

  async function requestPermission() {
    dispatch(notificationPermissionRead(await notifications.requestPermission()));
  }

  return { status, requestPermission };
}
