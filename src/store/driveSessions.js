import { createDriveSession } from '../domain/driveSession';
import {
  driveSessionClosed,
  driveSessionOpened,
  motionLocked,
  motionUnlocked,
  selectIsMotionLocked,
  selectOpenDriveSessionId,
} from './driveSlice';
import { commitChanges, saveRecord } from './records';
import { selectDriveSessionById } from './selectors';

export const selectOpenDriveSession = state =>
  selectDriveSessionById(state, selectOpenDriveSessionId(state));

// Locking and unlocking must work on a full disk, and the moving screen can show no error.
// A failed write loses only a timestamp and the lock's state across a restart.
function persistMotionLock(motionLock, driveSession, data) {
  const records = driveSession ? [{ type: 'driveSession', id: driveSession.id, data }] : [];
  return dispatch =>
    dispatch(commitChanges({ records, deviceState: { motionLock } })).catch(error =>
      console.warn('Failed to persist deviceState.motionLock', error),
    );
}

/** Shows the moving screen, as part of the open drive session if there is one. */
export function engageMotionLock() {
  return (dispatch, getState) => {
    const driveSession = selectOpenDriveSession(getState());
    dispatch(motionLocked());
    return dispatch(
      persistMotionLock({ driveSessionId: driveSession?.id ?? null }, driveSession, {
        movingStartedAt: driveSession?.movingStartedAt ?? new Date().toISOString(),
        parkedConfirmedAt: null,
      }),
    );
  };
}

/** Rejects when the session cannot be stored. A stationary step locks only on real motion. */
export function startDriveSession(step, expectedComfort) {
  return async (dispatch, getState) => {
    const driveSession = { ...createDriveSession(step, new Date()), expectedComfort };
    await dispatch(saveRecord('driveSession', driveSession.id, driveSession));
    dispatch(driveSessionOpened(driveSession.id));
    if (!step.isStationary || selectIsMotionLocked(getState())) {
      await dispatch(engageMotionLock());
    }
  };
}

export function resumeDriveSession(driveSessionId) {
  return dispatch => {
    dispatch(driveSessionOpened(driveSessionId));
    return dispatch(engageMotionLock());
  };
}

/** Releases the lock and closes the open drive session. */
export function confirmParking() {
  return (dispatch, getState) => {
    const driveSession = selectOpenDriveSession(getState());
    dispatch(motionUnlocked());
    dispatch(driveSessionClosed());
    return dispatch(
      persistMotionLock(undefined, driveSession, { parkedConfirmedAt: new Date().toISOString() }),
    );
  };
}
