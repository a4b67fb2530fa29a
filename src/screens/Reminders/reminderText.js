import { applyQuietHours } from '../../domain/quietHours';
import { DAYS_OF_WEEK } from '../../domain/reminders';

const GROUP_KEYS_BY_DAYS = { '': 'none', '1,2,3,4,5': 'weekdays', '1,2,3,4,5,6,0': 'everyDay' };

/** Returns "Tue and Sat", "Weekdays" or "Every day". */
export function formatReminderDays(t, reminderDays) {
  const days = DAYS_OF_WEEK.filter(day => reminderDays.includes(day));
  const groupKey = GROUP_KEYS_BY_DAYS[days.join()];
  if (groupKey) {
    return t(`settings:days.${groupKey}`);
  }
  const names = days.map(day => t(`settings:days.short.${day}`));
  const last = names.pop();
  return names.length > 0 ? t('settings:days.list', { others: names.join(', '), last }) : last;
}

/** Says when a reminder inside quiet hours arrives. Returns null for any other. */
export function formatQuietHoursShift({ t, formatTimeOfDay }, { reminderTime, quietHours }) {
  const { timeOfDay, delayDays } = applyQuietHours(reminderTime, quietHours);
  if (timeOfDay === reminderTime) {
    return null;
  }
  const dayKey = delayDays > 0 ? 'nextDay' : 'sameDay';
  return t(`settings:reminders.shift.${dayKey}`, { time: formatTimeOfDay(timeOfDay) });
}
