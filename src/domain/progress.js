import { differenceInDays } from 'date-fns/differenceInDays';
import { getLadderProgress } from './ladder';
import { SITUATIONS } from './situations';

const MIN_ABSENCE_DAYS = 30;

/** Returns whether the user has practised before, but not for a month. Both lists are newest first. */
export function isReturningAfterAbsence({ driveSessions, exerciseSessions, now }) {
  const latestSessions = [driveSessions[0], exerciseSessions[0]].filter(Boolean);
  return (
    latestSessions.length > 0 &&
    latestSessions.every(({ startedAt }) => differenceInDays(now, startedAt) >= MIN_ABSENCE_DAYS)
  );
}

function getSituationTotals(situation, ladder, reflections) {
  const isInSituation = item => item.situation === situation;
  return {
    situation,
    ...getLadderProgress(ladder.filter(isInSituation)),
    reflectionCount: reflections.filter(isInSituation).length,
  };
}

/** Returns the totals of each situation that has a step or a reflection. */
export function listSituationTotals(ladder, reflections) {
  return SITUATIONS.map(situation => getSituationTotals(situation, ladder, reflections)).filter(
    ({ stepCount, reflectionCount }) => stepCount + reflectionCount > 0,
  );
}
