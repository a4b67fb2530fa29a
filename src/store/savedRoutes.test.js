import { createFakeServices } from '../../dev/fakes';
import { FIXED_PLACES, HIGHWAY_ROUTE } from '../../dev/fakeServer/fixedRoutes';
import {
  createNoteRecord,
  createRouteRecord,
  createSampleRoute,
} from '../../dev/sampleData/sampleRoutes';
import { createAppStore } from './createStore';
import { commitChanges } from './records';
import { attachRoute, deleteRoute, saveRoute, selectSavedRoute } from './savedRoutes';
import { selectMapNotes, selectRoutes } from './selectors';

const STEP_ID = '11111111-1111-4111-8111-111111111111';

async function createStoreWith(records) {
  const store = await createAppStore(createFakeServices());
  await store.dispatch(commitChanges({ records }));
  return store;
}

it('renames the saved copy of a search result instead of adding another', async () => {
  const store = await createStoreWith([createRouteRecord()]);

  await store.dispatch(saveRoute(createSampleRoute(), 'Library run'));

  expect(selectRoutes(store.getState())).toMatchObject([{ name: 'Library run' }]);
});

it('treats the same line with another stop as a different route', async () => {
  const store = await createStoreWith([createRouteRecord()]);

  const route = createSampleRoute({ stops: [FIXED_PLACES.park] });

  expect(selectSavedRoute(store.getState(), route)).toBeUndefined();
});

it('detaches the previous route of a step', async () => {
  const store = await createStoreWith([createRouteRecord({ stepId: STEP_ID })]);

  await store.dispatch(attachRoute(createSampleRoute(HIGHWAY_ROUTE), STEP_ID));

  expect(selectRoutes(store.getState()).filter(({ stepId }) => stepId)).toMatchObject([
    { mainRoadName: 'Route 9', stepId: STEP_ID },
  ]);
});

it('leaves a route attached when it is attached again', async () => {
  const store = await createStoreWith([createRouteRecord({ stepId: STEP_ID })]);

  await store.dispatch(attachRoute(createSampleRoute(), STEP_ID));

  expect(selectRoutes(store.getState())).toMatchObject([{ stepId: STEP_ID }]);
});

it('deletes the notes of a route, and no others, along with it', async () => {
  const routes = [createRouteRecord(), createRouteRecord(HIGHWAY_ROUTE)];
  const notes = routes.map(route => createNoteRecord(route, 'bridge', 'Keep right'));
  const store = await createStoreWith([...routes, ...notes]);

  await store.dispatch(deleteRoute(routes[0].id));

  expect(selectMapNotes(store.getState())).toMatchObject([{ id: notes[1].id }]);
});
