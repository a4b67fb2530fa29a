import { toZonedTime } from 'date-fns-tz/toZonedTime';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

/** @returns {'morning' | 'afternoon' | 'evening'} */
export function getDayPeriod(date, timeZone) {
  const hour = toZonedTime(date, timeZone).getHours();
  if (hour < AFTERNOON_START_HOUR) {
    return 'morning';
  }
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}
