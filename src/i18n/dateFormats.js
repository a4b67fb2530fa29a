import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

const RELATIVE_DAY_KEYS = ['common:dates.today', 'common:dates.yesterday'];

/** Returns English date and time formatters in the order and clock of the phone's region. */
export function createDateFormats({ t, region, is24Hour }) {
  const locale = `en-${region}`;

  /** "Jan 9, 2027" */
  function formatDate(date) {
    return new Date(date).toLocaleDateString(locale, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    });
  }

  /** "Today", "Yesterday" or the date. */
  function formatDay(date, now = new Date()) {
    const key = RELATIVE_DAY_KEYS[differenceInCalendarDays(now, date)];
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

  return { formatDate, formatDay, formatTimeOfDay };
}
