import { lightFormat } from 'date-fns/lightFormat';

/** Returns the local time of date as "HH:mm", which sorts as text. */
export function getTimeOfDay(date) {
  return lightFormat(date, 'HH:mm');
}

/** Returns the local timeOfDay ("HH:mm") on the calendar day that is dayOffset days after date. */
export function createLocalDate(date, timeOfDay, dayOffset) {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset, hours, minutes);
}
