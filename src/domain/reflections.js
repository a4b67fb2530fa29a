import { differenceInHours } from 'date-fns/differenceInHours';
import { countCodePoints, MAX_TEXT_LENGTHS } from './text';

const MIN_COMFORTABLE_RATING = 4;
const MAX_HARD_RATING = 2;
const PENDING_REFLECTION_HOURS = 24;

/** A drive session without a reflection counts for nothing. */
export function isReflected(driveSession) {
  return Boolean(driveSession.comfort && driveSession.outcome);
}

export function isCompletion(driveSession) {
  return isReflected(driveSession) && driveSession.outcome === 'complete';
}

export function isComfortable(driveSession) {
  return driveSession.comfort >= MIN_COMFORTABLE_RATING;
}

export function isHardDrive(driveSession) {
  return isReflected(driveSession) && driveSession.comfort <= MAX_HARD_RATING;
}

/** Returns whether Home still offers a skipped reflection. History offers it without a limit. */
export function isReflectionPending(driveSession, now) {
  const endedAt = driveSession.parkedConfirmedAt ?? driveSession.startedAt;
  return !isReflected(driveSession) && differenceInHours(now, endedAt) < PENDING_REFLECTION_HOURS;
}

/** Returns whether driveSession is the only one that completes its step. */
export function isOnlyCompletion(driveSession, driveSessions) {
  const completions = driveSessions.filter(
    other => other.stepId === driveSession.stepId && isCompletion(other),
  );
  return completions.length === 1 && completions[0].id === driveSession.id;
}

/** @returns {'comfort' | 'note' | null} */
export function findInvalidReflectionField({ comfort, note }) {
  if (!comfort) {
    return 'comfort';
  }
  return countCodePoints(note) > MAX_TEXT_LENGTHS.reflectionNote ? 'note' : null;
}
