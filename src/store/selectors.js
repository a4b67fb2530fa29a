import { createSelector } from '@reduxjs/toolkit';

import { PROFILE_ID } from '../data/recordTypes';

const DEFAULT_PROFILE = {
  id: PROFILE_ID,
  situations: [],
  goals: [],
  createdAt: null,
  activeStepId: null,
  remindersOn: false,
  reminderDays: [2, 6],
  reminderTime: '10:00',
  quietHours: null,
  distanceUnit: 'system',
  hapticsOn: true,
};

export const selectProfile = createSelector([state => state.entities.profile[0]], profile => ({
  ...DEFAULT_PROFILE,
  ...profile,
}));

// entityOrder.js defines the order of each list.
export const selectSteps = state => state.entities.step;
export const selectDriveSessions = state => state.entities.driveSession;
export const selectExerciseSessions = state => state.entities.exerciseSession;
export const selectRoutes = state => state.entities.route;
export const selectMapNotes = state => state.entities.mapNote;
export const selectContacts = state => state.entities.contact;

function createByIdSelector(selectEntities) {
  return createSelector([selectEntities, (state, id) => id], (entities, id) =>
    entities.find(entity => entity.id === id),
  );
}

export const selectStepById = createByIdSelector(selectSteps);
export const selectDriveSessionById = createByIdSelector(selectDriveSessions);
export const selectRouteById = createByIdSelector(selectRoutes);
export const selectContactById = createByIdSelector(selectContacts);

export const selectDeviceState = state => state.deviceState;

export const selectThemePreference = state => selectDeviceState(state).theme ?? 'system';
