import { lightFormat } from 'date-fns/lightFormat';

/** Returns the local time of date as "HH:mm", which sorts as text. */
export function getTimeOfDay(date) {
  return lightFormat(date, 'HH:mm');
}
