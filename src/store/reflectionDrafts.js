import { updateDeviceState } from './records';
import { selectDeviceState } from './selectors';

// A draft's id is that of its drive session, or of its step for a drive made without the app.
const selectDrafts = state => selectDeviceState(state).reflectionDrafts;

export const selectReflectionDraft = (state, draftId) => selectDrafts(state)?.[draftId];

/** @param {{comfort: number | null, note: string}} draft */
export function saveReflectionDraft(draftId, draft) {
  return (dispatch, getState) =>
    dispatch(
      updateDeviceState({ reflectionDrafts: { ...selectDrafts(getState()), [draftId]: draft } }),
    );
}

/** Returns the device state patch that removes a draft. */
export function buildDraftRemoval(state, draftId) {
  const otherDrafts = Object.entries(selectDrafts(state) ?? {}).filter(([id]) => id !== draftId);
  return { reflectionDrafts: Object.fromEntries(otherDrafts) };
}
