import { v4 as createUuid } from 'uuid';
import { PROFILE_ID } from '../data/recordTypes';
import { getNextOrder, planStepMove } from '../domain/ladder';
import { followUpDismissed } from './driveSlice';
import { selectActiveStepId } from './ladderSelectors';
import { commitChanges, saveRecord } from './records';
import { buildDraftRemoval } from './reflectionDrafts';
import { selectSteps } from './selectors';

export function buildActiveStepEdit(activeStepId) {
  return { type: 'profile', id: PROFILE_ID, data: { activeStepId } };
}

/** @param {{title: string, situation: string, level: number, isStationary: boolean, templateId?: string}} fields */
export function addStep(fields, { isActive = false } = {}) {
  return (dispatch, getState) => {
    const id = createUuid();
    const order = getNextOrder(selectSteps(getState()), fields.level);
    const data = { ...fields, order, updatedAt: new Date().toISOString() };
    const activeStepEdits = isActive ? [buildActiveStepEdit(id)] : [];
    return dispatch(commitChanges({ records: [{ type: 'step', id, data }, ...activeStepEdits] }));
  };
}

/** A smaller version replaces its original as the active step, which answers Home's follow-up. */
export function addSmallerStep(fields) {
  return async dispatch => {
    await dispatch(addStep(fields, { isActive: true }));
    dispatch(followUpDismissed());
  };
}

/** A step whose level changes goes to the end of its new level. */
export function updateStep(step, changedFields) {
  return (dispatch, getState) => {
    const { level = step.level } = changedFields;
    const order = level === step.level ? step.order : getNextOrder(selectSteps(getState()), level);
    const updatedAt = new Date().toISOString();
    return dispatch(saveRecord('step', step.id, { ...changedFields, order, updatedAt }));
  };
}

/** @param {-1 | 1} offset */
export function moveStep(stepId, offset) {
  return (dispatch, getState) => {
    const updatedAt = new Date().toISOString();
    const records = planStepMove(selectSteps(getState()), stepId, offset).map(
      ({ id, level, order }) => ({ type: 'step', id, data: { level, order, updatedAt } }),
    );
    return dispatch(commitChanges({ records }));
  };
}

/** The step's drive sessions are kept. */
export function deleteStep(stepId) {
  return (dispatch, getState) => {
    const isActive = selectActiveStepId(getState()) === stepId;
    const activeStepEdits = isActive ? [buildActiveStepEdit(null)] : [];
    return dispatch(
      commitChanges({
        records: [{ type: 'step', id: stepId, deleted: true }, ...activeStepEdits],
        deviceState: buildDraftRemoval(getState(), stepId),
      }),
    );
  };
}
