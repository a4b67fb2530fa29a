import { createSelector } from '@reduxjs/toolkit';
import { listSituationTotals } from '../domain/progress';
import { isReflected } from '../domain/reflections';
import { selectLadder } from './ladderSelectors';
import { selectDriveSessions } from './selectors';

/** Selects the reflected drive sessions, newest first. */
export const selectReflections = createSelector([selectDriveSessions], driveSessions =>
  driveSessions.filter(isReflected),
);

export const selectSituationTotals = createSelector(
  [selectLadder, selectReflections],
  listSituationTotals,
);
