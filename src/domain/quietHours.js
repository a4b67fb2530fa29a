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

/** Moves a timeOfDay ("HH:mm") inside quiet hours to quietEnd. delayDays is 1 across midnight. */
export function applyQuietHours(timeOfDay, quietHours) {
  if (!isInQuietHours(timeOfDay, quietHours)) {
    return { timeOfDay, delayDays: 0 };
  }
  const { quietEnd } = quietHours;
  return { timeOfDay: quietEnd, delayDays: timeOfDay > quietEnd ? 1 : 0 };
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
