import { v4 as createUuid } from 'uuid';
import { BRIDGE_ROUTE, FIXED_PLACES } from '../fakeServer/fixedRoutes';

const CREATED_AT = '2027-01-05T09:00:00.000Z';

/** Returns the fixed bridge route as the screens receive it, with fields replaced. */
export function createSampleRoute(fields) {
  return {
    ...BRIDGE_ROUTE,
    name: 'To my sister’s',
    origin: FIXED_PLACES.home,
    destination: FIXED_PLACES.library,
    stops: [],
    avoidance: { avoidedFeatures: [] },
    chosenIndex: 0,
    isLoop: false,
    ...fields,
  };
}

export function createRouteRecord(fields) {
  const data = createSampleRoute({ stepId: null, createdAt: CREATED_AT, ...fields });
  return { type: 'route', id: createUuid(), data };
}

/** Returns a note at the route's feature of type. */
export function createNoteRecord(routeRecord, type, text) {
  const { lat, lng, offsetM } = routeRecord.data.features.find(feature => feature.type === type);
  const data = { routeId: routeRecord.id, lat, lng, offsetM, text, createdAt: CREATED_AT };
  return { type: 'mapNote', id: createUuid(), data };
}
