import { createFakeServer } from '../../dev/fakeServer/createFakeServer';
import {
  PRIVATE_TEXT_PATTERN,
  SAMPLE_RECORDS,
  SAMPLE_ROUTE,
} from '../../dev/sampleData/sampleRecords';
import {
  createSyncedDevice,
  EMAIL,
  interceptNextResponse,
  syncInOrder,
} from '../../dev/testing/headlessDevice';
import { generateRouteKey, getRouteKeyId } from '../sync/routeKey';
import { createVersion } from '../sync/versions';
import { deleteCloudAccount, unlinkAccount } from './account';
import { selectIsRouteSyncOn, selectSyncState } from './accountSelectors';
import { deleteRecord, saveRecord } from './records';
import {
  deleteCloudRoutes,
  disableRouteSync,
  enableRouteSync,
  recoverRouteKey,
  registerRouteKey,
} from './routeSync';
import { selectMapNotes, selectRoutes } from './selectors';
import { runAuthorized } from './sync';

const key = generateRouteKey();

let server;
let phone;
let tablet;

beforeEach(async () => {
  server = createFakeServer();
  phone = await createSyncedDevice(server, SAMPLE_RECORDS);
  tablet = await createSyncedDevice(server);
});

it('makes no route request while route sync is off', () => {
  expect(phone.services.network.requests.map(({ path }) => path)).not.toContain('/sync/routes');
});

describe('with route sync on', () => {
  beforeEach(async () => {
    await phone.dispatch(registerRouteKey(key));
    await tablet.dispatch(recoverRouteKey(key));
    await syncInOrder(phone, tablet);
  });

  it('restores routes and notes on another phone', () => {
    expect(tablet.select(selectRoutes)).toEqual([{ id: SAMPLE_ROUTE.id, ...SAMPLE_ROUTE.data }]);
    expect(tablet.select(selectMapNotes)).toEqual(phone.select(selectMapNotes));
  });

  it('sends no coordinate, address, note text or contact', () => {
    const requests = JSON.stringify(phone.services.network.requests);

    expect(requests).toContain('ciphertext');
    expect(requests).not.toMatch(PRIVATE_TEXT_PATTERN);
  });

  it('keeps edits of different fields whose pushes overlap', async () => {
    await phone.editRecord(SAMPLE_ROUTE, { name: 'Sunday loop' });
    await tablet.editRecord(SAMPLE_ROUTE, { stepId: null });
    interceptNextResponse(phone, 'GET', () => interceptNextResponse(phone, 'GET', tablet.runSync));

    await syncInOrder(phone, tablet, phone, tablet);

    expect(tablet.select(selectRoutes)).toMatchObject([{ name: 'Sunday loop', stepId: null }]);
    expect(phone.select(selectRoutes)).toEqual(tablet.select(selectRoutes));
  });

  it('deletes a route on the other phone', async () => {
    await phone.dispatch(deleteRecord('route', SAMPLE_ROUTE.id));

    await syncInOrder(phone, tablet);

    expect(tablet.select(selectRoutes)).toEqual([]);
  });

  it('deletes a note whose route another phone deleted', async () => {
    await phone.dispatch(deleteRecord('route', SAMPLE_ROUTE.id));
    const [note] = tablet.select(selectMapNotes);
    await tablet.dispatch(saveRecord('mapNote', 'new', note));

    await syncInOrder(phone, tablet, tablet, phone);

    expect(tablet.select(selectMapNotes)).toEqual([]);
    expect(server.listRecords(EMAIL, 'routes')).toEqual([]);
  });

  it('rejects a wrong recovery key', async () => {
    await expect(tablet.dispatch(recoverRouteKey(generateRouteKey()))).rejects.toMatchObject({
      code: 'route_key_mismatch',
    });
  });

  it('switches on again without the recovery key', async () => {
    await phone.dispatch(disableRouteSync());

    expect(await phone.dispatch(enableRouteSync())).toBe('enabled');
  });

  it('does not overwrite a record that it cannot decrypt', async () => {
    const unreadable = {
      ...SAMPLE_ROUTE,
      deleted: false,
      data: { ciphertext: 'AgAA' },
      versions: { ciphertext: createVersion(undefined, Date.now() + 1000) },
    };
    const params = { query: { keyId: getRouteKeyId(key) } };
    const body = { records: [unreadable] };
    await tablet.dispatch(
      runAuthorized(({ api, headers }) => api.PUT('/sync/routes', { headers, params, body })),
    );

    await phone.editRecord(SAMPLE_ROUTE, { name: 'Sunday loop' });
    await phone.runSync();

    expect(server.listRecords(EMAIL, 'routes')).toContainEqual(unreadable);
  });

  it('reports an oversized route as not backed up', async () => {
    await phone.editRecord(SAMPLE_ROUTE, { polyline: '?'.repeat(1024 * 1024) });

    await phone.runSync();

    expect(phone.select(selectSyncState)).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
  });

  it.each([
    ['unlinking', () => phone.dispatch(unlinkAccount())],
    ['changing account', () => phone.signIn('alex@example.com')],
    ['deleting the account', () => phone.dispatch(deleteCloudAccount())],
  ])('switches off after %s', async (_, action) => {
    await action();

    expect(phone.select(selectIsRouteSyncOn)).toBe(false);
  });

  describe('a phone that was offline when the cloud routes were deleted', () => {
    beforeEach(async () => {
      await tablet.editRecord(SAMPLE_ROUTE, { name: 'Edited offline' });
      await phone.dispatch(deleteCloudRoutes());
      await tablet.runSync();
    });

    it('does not bring them back', () => {
      expect(server.listRecords(EMAIL, 'routes')).toEqual([]);
    });

    it('switches route sync off and keeps its routes', () => {
      expect(tablet.select(selectIsRouteSyncOn)).toBe(false);
      expect(tablet.select(selectRoutes)).toMatchObject([{ name: 'Edited offline' }]);
    });

    it('needs a new key to switch on again', async () => {
      expect(await tablet.dispatch(enableRouteSync())).toBe('needsNewKey');
    });
  });
});
