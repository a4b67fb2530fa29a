import { createSelector } from '@reduxjs/toolkit';
import { deriveLadder, getLadderProgress } from '../domain/ladder';
import { selectDriveSessions, selectProfile, selectSteps } from './selectors';

export const selectActiveStepId = state => selectProfile(state).activeStepId;

export const selectLadder = createSelector(
  [selectSteps, selectDriveSessions, selectActiveStepId],
  deriveLadder,
);

export const selectLadderProgress = createSelector([selectLadder], getLadderProgress);
