import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { compareWithExpectations } from './comfortTrend';
import { getLadderProgress } from './ladder';

export const SUMMARY_PERIODS = ['week', 'month', 'all'];

const DAY_COUNTS_BY_PERIOD = { week: 7, month: 30 };

// Keeps the text readable, and well under the size that Android can pass to another app.
const MAX_LISTED_REFLECTIONS = 50;

/**
 * Collects what a summary of period reports. The input lists are newest first.
 * `startDate` is null for the period "all".
 */
export function summarizePeriod({ period, now, timeZone, ladder, reflections, exerciseSessions }) {
  const dayCount = DAY_COUNTS_BY_PERIOD[period];
  const zonedToday = startOfDay(toZonedTime(now, timeZone));
  const startDate = dayCount ? fromZonedTime(subDays(zonedToday, dayCount), timeZone) : null;
  const startTimestamp = startDate?.toISOString() ?? '';
  const isInPeriod = ({ startedAt }) => startedAt >= startTimestamp;
  const periodReflections = reflections.filter(isInPeriod);

  return {
    startDate,
    endDate: now,
    completedCount: getLadderProgress(ladder).completedCount,
    activeStep: ladder.find(step => step.status === 'active'),
    exerciseCount: exerciseSessions.filter(isInPeriod).length,
    reflectionCount: periodReflections.length,
    expectations: compareWithExpectations(periodReflections),
    listedReflections: periodReflections.slice(0, MAX_LISTED_REFLECTIONS),
  };
}
