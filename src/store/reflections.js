import { isOnlyCompletion } from '../domain/reflections';
import { followUpOffered } from './driveSlice';
import { selectActiveStepId } from './ladderSelectors';
import { commitChanges } from './records';
import { buildDraftRemoval } from './reflectionDrafts';
import { selectDriveSessions, selectStepById } from './selectors';
import { buildActiveStepEdit } from './steps';

export const selectIsOnlyCompletion = (state, driveSession) =>
  Boolean(selectStepById(state, driveSession.stepId)) &&
  isOnlyCompletion(driveSession, selectDriveSessions(state));

function isLatestDrive(state, driveSession) {
  const [latest] = selectDriveSessions(state);
  return !latest || latest.startedAt <= driveSession.startedAt;
}

// Repeat on an older drive must not displace the step that the user has moved on to.
function buildOutcomeEdits(state, driveSession, outcome) {
  const { stepId } = driveSession;
  if (outcome === driveSession.outcome || !selectStepById(state, stepId)) {
    return [];
  }
  if (outcome === 'complete') {
    return selectActiveStepId(state) === stepId ? [buildActiveStepEdit(null)] : [];
  }
  return isLatestDrive(state, driveSession) ? [buildActiveStepEdit(stepId)] : [];
}

/**
 * Saves the first reflection on driveSession, which need not be stored yet.
 * @param {{comfort: number, note: string, outcome: 'repeat' | 'complete'}} reflection
 */
export function addReflection(driveSession, reflection, draftId) {
  return async (dispatch, getState) => {
    const state = getState();
    // Another phone can add a note while the form is open.
    const note = reflection.note || driveSession.note;
    const data = { ...driveSession, ...reflection, note, reflectedAt: new Date().toISOString() };
    await dispatch(
      commitChanges({
        records: [
          { type: 'driveSession', id: driveSession.id, data },
          ...buildOutcomeEdits(state, driveSession, reflection.outcome),
        ],
        deviceState: buildDraftRemoval(state, draftId),
      }),
    );
    if (isLatestDrive(state, driveSession)) {
      dispatch(followUpOffered(driveSession.id));
    }
  };
}

export function updateReflection(driveSession, changedFields) {
  const { outcome = driveSession.outcome } = changedFields;
  return (dispatch, getState) =>
    dispatch(
      commitChanges({
        records: [
          { type: 'driveSession', id: driveSession.id, data: changedFields },
          ...buildOutcomeEdits(getState(), driveSession, outcome),
        ],
      }),
    );
}

export function deleteDriveSession(driveSessionId) {
  return (dispatch, getState) =>
    dispatch(
      commitChanges({
        records: [{ type: 'driveSession', id: driveSessionId, deleted: true }],
        deviceState: buildDraftRemoval(getState(), driveSessionId),
      }),
    );
}
