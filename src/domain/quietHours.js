import { createLocalDate, getTimeOfDay } from './timeOfDay';

/** Quiet hours include quietStart, exclude quietEnd, and may span midnight. Null means off. */
export function isInQuietHours(timeOfDay, quietHours) {
  if (!quietHours) {
    return false;
  }
  const { quietStart, quietEnd } = quietHours;
  return quietStart <= quietEnd
    ? timeOfDay >= quietStart && timeOfDay < quietEnd
    : timeOfDay >= quietStart || timeOfDay < quietEnd;
}

/** Returns whether the quiet hours that contain timeOfDay end on the following day. */
export function endsOnNextDay(timeOfDay, { quietEnd }) {
  return timeOfDay > quietEnd;
}

/** Moves a date inside quiet hours to the next quietEnd. */
export function applyQuietHours(date, quietHours) {
  const timeOfDay = getTimeOfDay(date);
  if (!isInQuietHours(timeOfDay, quietHours)) {
    return date;
  }
  return createLocalDate(date, quietHours.quietEnd, endsOnNextDay(timeOfDay, quietHours) ? 1 : 0);
}

/** @returns {{code: string, fields: string[]} | null} Null when the times can be saved. */
export function findQuietHoursError({ quietStart, quietEnd }) {
  if (!quietStart && !quietEnd) {
    return { code: 'missingBoth', fields: ['quietStart', 'quietEnd'] };
  }
  if (!quietStart) {
    return { code: 'missingStart', fields: ['quietStart'] };
  }
  if (!quietEnd) {
    return { code: 'missingEnd', fields: ['quietEnd'] };
  }
  return quietStart === quietEnd ? { code: 'equalTimes', fields: ['quietEnd'] } : null;
}
