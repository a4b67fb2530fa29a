import { createSlice } from '@reduxjs/toolkit';
import { storageLoaded } from './storageActions';

/** The lock changes here before it is written to SQLite, so a failed write cannot prevent it. */
export const driveSlice = createSlice({
  name: 'drive',
  initialState: {
    isMotionLocked: false,
    openDriveSessionId: null,
    followUpSessionId: null,
  },
  reducers: {
    motionLocked(state) {
      state.isMotionLocked = true;
    },
    motionUnlocked(state) {
      state.isMotionLocked = false;
    },
    driveSessionOpened(state, { payload: driveSessionId }) {
      state.openDriveSessionId = driveSessionId;
      state.followUpSessionId = null;
    },
    driveSessionClosed(state) {
      state.openDriveSessionId = null;
    },
    followUpOffered(state, { payload: driveSessionId }) {
      state.followUpSessionId = driveSessionId;
    },
    followUpDismissed(state) {
      state.followUpSessionId = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(storageLoaded, (state, { payload }) => {
      const { motionLock } = payload.deviceState;
      state.isMotionLocked = Boolean(motionLock);
      state.openDriveSessionId = motionLock?.driveSessionId ?? null;
    }),
  selectors: {
    selectIsMotionLocked: state => state.isMotionLocked,
    selectOpenDriveSessionId: state => state.openDriveSessionId,
    selectIsDriveSessionOpen: state => state.openDriveSessionId !== null,
    selectFollowUpSessionId: state => state.followUpSessionId,
  },
});

export const {
  driveSessionClosed,
  driveSessionOpened,
  followUpDismissed,
  followUpOffered,
  motionLocked,
  motionUnlocked,
} = driveSlice.actions;

export const {
  selectFollowUpSessionId,
  selectIsDriveSessionOpen,
  selectIsMotionLocked,
  selectOpenDriveSessionId,
} = driveSlice.selectors;
