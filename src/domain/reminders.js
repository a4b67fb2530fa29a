import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { applyQuietHours, isInQuietHours } from './quietHours';
import { getTimeOfDay } from './timeOfDay';

/** Values of Date#getDay, in the order of display. */
export const DAYS_OF_WEEK = [1, 2, 3, 4, 5, 6, 0];

// Eight weeks of daily reminders stay under the 64 pending notifications that iOS keeps.
const SCHEDULE_LENGTH_DAYS = 56;

// The user may park and not reopen the app, so a drive cannot suspend reminders indefinitely.
const DRIVE_SUSPENSION_HOURS = 12;

// The system rejects a time that has passed before its turn to be scheduled.
const SCHEDULING_MARGIN_S = 5;

/** Returns the calendar day that is dayOffset days after that of zonedDate, as a UTC midnight. */
function getCalendarDay(zonedDate, dayOffset) {
  return new Date(
    Date.UTC(zonedDate.getFullYear(), zonedDate.getMonth(), zonedDate.getDate() + dayOffset),
  );
}

/**
 * Returns the times of the upcoming reminders of profile, earliest first. timeZone is explicit
 * because Date in Hermes keeps the previous zone until the process restarts.
 */
export function getReminderTimes({ profile, now, timeZone, isDriving }) {
  const { remindersOn, reminderDays, reminderTime, quietHours } = profile;
  if (!remindersOn) {
    return [];
  }
  const zonedNow = toZonedTime(now, timeZone);
  const { timeOfDay, delayDays } = applyQuietHours(reminderTime, quietHours);
  const earliestTime = isDriving
    ? addHours(now, DRIVE_SUSPENSION_HOURS)
    : addSeconds(now, SCHEDULING_MARGIN_S);
  // A time that daylight saving skips resolves to the hour before, which can be a quiet one.
  const isQuiet = date => isInQuietHours(getTimeOfDay(toZonedTime(date, timeZone)), quietHours);

  return Array.from({ length: SCHEDULE_LENGTH_DAYS }, (_, dayOffset) => dayOffset)
    .filter(offset =>
      reminderDays.includes(getCalendarDay(zonedNow, offset - delayDays).getUTCDay()),
    )
    .map(offset => getCalendarDay(zonedNow, offset).toISOString().split('T')[0])
    .map(isoDate => fromZonedTime(`${isoDate}T${timeOfDay}:00`, timeZone))
    .filter(date => date > earliestTime && !isQuiet(date));
}
