import { PROFILE_ID } from '../data/recordTypes';
import { commitChanges } from './records';
import { selectProfile } from './selectors';

/** Ends onboarding. A restored profile keeps its createdAt. */
export function completeOnboarding() {
  return (dispatch, getState) => {
    const createdAt = selectProfile(getState()).createdAt ?? new Date().toISOString();
    return dispatch(
      commitChanges({
        records: [{ type: 'profile', id: PROFILE_ID, data: { createdAt } }],
        deviceState: { isOnboarded: true },
      }),
    );
  };
}
