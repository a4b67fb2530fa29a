const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

/** @returns {'morning' | 'afternoon' | 'evening'} */
export function getDayPeriod(date) {
  const hour = date.getHours();
  if (hour < AFTERNOON_START_HOUR) {
    return 'morning';
  }
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}
