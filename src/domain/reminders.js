import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';
import { applyQuietHours } from './quietHours';
import { createLocalDate } from './timeOfDay';

/** Values of Date#getDay, in the order of display. */
export const DAYS_OF_WEEK = [1, 2, 3, 4, 5, 6, 0];

// Eight weeks of daily reminders stay under the 64 pending notifications that iOS keeps.
const SCHEDULE_LENGTH_DAYS = 56;

// The user may park and not reopen the app, so a drive cannot suspend reminders indefinitely.
const DRIVE_SUSPENSION_HOURS = 12;

// The system rejects a time that has passed before its turn to be scheduled.
const SCHEDULING_MARGIN_S = 5;

/** Returns the times of the upcoming reminders of profile, earliest first. */
export function getReminderTimes({ profile, now, isDriving }) {
  const { remindersOn, reminderDays, reminderTime, quietHours } = profile;
  if (!remindersOn) {
    return [];
  }
  const earliestTime = isDriving
    ? addHours(now, DRIVE_SUSPENSION_HOURS)
    : addSeconds(now, SCHEDULING_MARGIN_S);
  // The offsets start at -1, because quiet hours can move yesterday's reminder into today.
  const dayOffsets = Array.from({ length: SCHEDULE_LENGTH_DAYS + 1 }, (_, index) => index - 1);

  return dayOffsets
    .map(dayOffset => createLocalDate(now, reminderTime, dayOffset))
    .filter(date => reminderDays.includes(date.getDay()))
    .map(date => applyQuietHours(date, quietHours))
    .filter(date => date > earliestTime);
}
