import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { getTimeOfDay } from '../domain/timeOfDay';

const RELATIVE_DAY_KEYS = ['common:dates.today', 'common:dates.yesterday'];

/** Returns English date and time formatters in the order and clock of the phone's region. */
export function createDateFormats({ t, region, is24Hour, timeZone }) {
  const locale = `en-${region}`;
  const toZonedDate = date => toZonedTime(new Date(date), timeZone);

  /** "Jan 9, 2027" */
  function formatDate(date) {
    return new Date(date).toLocaleDateString(locale, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      timeZone,
    });
  }

  /** "Today", "Yesterday" or the date. */
  function formatDay(date, now = new Date()) {
    const key = RELATIVE_DAY_KEYS[differenceInCalendarDays(toZonedDate(now), toZonedDate(date))];
    return key ? t(key) : formatDate(date);
  }

  /** Formats "HH:mm" as "9:30 PM" or "21:30". */
  function formatTimeOfDay(timeOfDay) {
    if (is24Hour) {
      return timeOfDay;
    }
    return new Date(`2000-01-01T${timeOfDay}:00Z`).toLocaleTimeString(locale, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: 'h12',
      timeZone: 'UTC',
    });
  }

  /** Formats the time of day of an instant. */
  function formatTime(date) {
    return formatTimeOfDay(getTimeOfDay(toZonedDate(date)));
  }

  return { formatDate, formatDay, formatTime, formatTimeOfDay };
}
