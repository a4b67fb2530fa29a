import { isComfortable, isCompletion } from '../domain/reflections';
import { followUpDismissed, selectFollowUpSessionId } from './driveSlice';
import { updateDeviceState } from './records';
import { selectDeviceState, selectDriveSessionById } from './selectors';

export const selectFollowUpSession = state =>
  selectDriveSessionById(state, selectFollowUpSessionId(state));

function requestReviewOnce() {
  return async (dispatch, getState, { services }) => {
    if (!selectDeviceState(getState()).hasRequestedReview) {
      await dispatch(updateDeviceState({ hasRequestedReview: true }));
      await services.review.requestReview();
    }
  };
}

/** The store's rating prompt waits for the dismissal, so that it does not cover the follow-up. */
export function dismissFollowUp(driveSession) {
  return dispatch => {
    dispatch(followUpDismissed());
    if (isCompletion(driveSession) && isComfortable(driveSession)) {
      dispatch(requestReviewOnce()).catch(error => console.warn('requestReview failed', error));
    }
  };
}
