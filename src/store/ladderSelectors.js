import { createSelector } from '@reduxjs/toolkit';
import { STEP_TEMPLATES } from '../content/stepTemplates';
import { deriveLadder, getLadderProgress } from '../domain/ladder';
import { isReflected } from '../domain/reflections';
import { getNextDrive, suggestTemplates } from '../domain/suggestions';
import { selectDriveSessions, selectProfile, selectSteps } from './selectors';

export const selectActiveStepId = state => selectProfile(state).activeStepId;

export const selectSituations = state => selectProfile(state).situations;

export const selectLadder = createSelector(
  [selectSteps, selectDriveSessions, selectActiveStepId],
  deriveLadder,
);

export const selectLadderProgress = createSelector([selectLadder], getLadderProgress);

export const selectLadderStepById = (state, stepId) =>
  selectLadder(state).find(step => step.id === stepId);

/** Selects a step's reflected drive sessions, newest first. */
export const selectStepReflections = createSelector(
  [selectDriveSessions, (state, stepId) => stepId],
  (driveSessions, stepId) =>
    driveSessions.filter(session => session.stepId === stepId && isReflected(session)),
);

export const selectNextDrive = createSelector(
  [selectLadder, selectDriveSessions, selectActiveStepId, selectSituations],
  (ladder, driveSessions, activeStepId, situations) =>
    getNextDrive({ ladder, driveSessions, activeStepId, situations }),
);

export const selectSuggestedTemplates = createSelector(
  [selectSteps, selectDriveSessions, selectSituations],
  (steps, driveSessions, situations) =>
    situations.flatMap(situation =>
      suggestTemplates({ templates: STEP_TEMPLATES, situation, steps, driveSessions }),
    ),
);
