import { createFakeServices } from '../../dev/fakes';
import { createAppStore } from './createStore';
import {
  commitChanges,
  deleteRecord,
  saveRecord,
  updateDeviceState,
  updateProfile,
} from './records';
import { selectDeviceState, selectDriveSessions, selectProfile, selectSteps } from './selectors';

const STEP = { title: 'Cross short bridge', situation: 'bridges', level: 2, order: 0 };

let services;
let store;

beforeEach(async () => {
  services = createFakeServices();
  store = await createAppStore(services);
});

async function getStateAfterRestart() {
  return (await createAppStore(services)).getState();
}

it('keeps a saved record across a restart', async () => {
  await store.dispatch(saveRecord('step', 'a', STEP));

  expect(selectSteps(await getStateAfterRestart())).toEqual([{ id: 'a', ...STEP }]);
});

it('keeps both of two concurrent edits to one record', async () => {
  await Promise.all([
    store.dispatch(saveRecord('step', 'a', STEP)),
    store.dispatch(saveRecord('step', 'a', { level: 3 })),
  ]);

  expect(selectSteps(store.getState())).toEqual([{ id: 'a', ...STEP, level: 3 }]);
});

it('ignores an edit of a deleted record', async () => {
  await store.dispatch(saveRecord('step', 'a', STEP));
  await store.dispatch(deleteRecord('step', 'a'));

  await store.dispatch(saveRecord('step', 'a', { level: 3 }));

  expect(selectSteps(store.getState())).toEqual([]);
});

it('rejects and leaves the state unchanged when the write fails', async () => {
  const initialState = store.getState();
  services.database.setWriteFailing(true);

  const changes = { records: [{ type: 'step', id: 'a', data: STEP }], deviceState: { draft: 1 } };

  await expect(store.dispatch(commitChanges(changes))).rejects.toThrow();
  expect(store.getState()).toBe(initialState);
});

it('accepts a write after a failed one', async () => {
  services.database.setWriteFailing(true);
  await expect(store.dispatch(saveRecord('step', 'a', STEP))).rejects.toThrow();
  services.database.setWriteFailing(false);

  await store.dispatch(saveRecord('step', 'b', STEP));

  expect(selectSteps(store.getState())).toEqual([{ id: 'b', ...STEP }]);
});

it('moves a drive session when its startedAt changes', async () => {
  await store.dispatch(saveRecord('driveSession', 'a', { startedAt: '2027-01-01T09:00:00.000Z' }));
  await store.dispatch(saveRecord('driveSession', 'b', { startedAt: '2027-01-02T09:00:00.000Z' }));
  await store.dispatch(saveRecord('driveSession', 'c', { startedAt: '2027-01-04T09:00:00.000Z' }));

  await store.dispatch(saveRecord('driveSession', 'a', { startedAt: '2027-01-03T09:00:00.000Z' }));

  expect(selectDriveSessions(store.getState()).map(({ id }) => id)).toEqual(['c', 'a', 'b']);
});

it('keeps the identity of a list whose type did not change', async () => {
  const driveSessions = selectDriveSessions(store.getState());

  await store.dispatch(saveRecord('step', 'a', STEP));

  expect(selectDriveSessions(store.getState())).toBe(driveSessions);
});

it('applies defaults to the profile fields that were never set', async () => {
  await store.dispatch(updateProfile({ situations: ['rain'] }));

  expect(selectProfile(store.getState())).toMatchObject({ situations: ['rain'], hapticsOn: true });
});

it('deletes a device state key that is set to undefined', async () => {
  await store.dispatch(updateDeviceState({ theme: 'dark', draft: { note: 'Calm' } }));

  await store.dispatch(updateDeviceState({ draft: undefined }));

  expect(selectDeviceState(await getStateAfterRestart())).toStrictEqual({ theme: 'dark' });
});
