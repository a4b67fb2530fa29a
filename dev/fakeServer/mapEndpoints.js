import {
  BRIDGE_ROUTE,
  FIXED_LOOPS,
  FIXED_PLACES,
  HIGHWAY_ROUTE,
  STOP_OFFSET_M,
  TUNNEL_ROUTE,
} from './fixedRoutes';
import { HttpError } from './HttpError';

const COVERAGE = {
  name: 'Alderbrook',
  bounds: { south: 42.45, west: -72.55, north: 42.6, east: -72.35 },
  drivingSide: 'right',
};

function findPlaces(query) {
  return Object.values(FIXED_PLACES).filter(({ label }) =>
    label.toLowerCase().includes(query.toLowerCase()),
  );
}

function resolveWaypoint(waypoint, field) {
  const places = waypoint.lat === undefined ? findPlaces(waypoint.label) : [waypoint];
  if (places.length !== 1) {
    throw new HttpError(422, places.length === 0 ? 'place_not_found' : 'place_ambiguous', {
      field,
    });
  }
  return places[0];
}

function addStops(route, stops) {
  const stopFeatures = stops.map(({ lat, lng }) => ({
    type: 'stop',
    lat,
    lng,
    offsetM: STOP_OFFSET_M,
    offsetS: Math.round((STOP_OFFSET_M / route.distanceM) * route.durationS),
    lengthM: 0,
    durationS: 0,
  }));
  return { ...route, features: [...stopFeatures, ...route.features] };
}

function searchRoutes({ origin, destination, stops = [], avoidedFeatures = [] }) {
  const places = {
    origin: resolveWaypoint(origin, 'origin'),
    stops: stops.map((stop, index) => resolveWaypoint(stop, `stops.${index}`)),
    destination: resolveWaypoint(destination, 'destination'),
  };
  const routes = [HIGHWAY_ROUTE, BRIDGE_ROUTE, TUNNEL_ROUTE].map(route => ({
    ...addStops(route, places.stops),
    unavoidableFeatures: avoidedFeatures.filter(avoidedType =>
      route.features.some(({ type }) => type === avoidedType),
    ),
  }));
  const strictRoutes = routes.filter(route => route.unavoidableFeatures.length === 0);
  return { ...places, routes: strictRoutes.length > 0 ? strictRoutes : routes };
}

/**
 * Answers every search with the same routes, less those that it asks to avoid.
 * @returns {import('./createFakeServer').Endpoints}
 */
export function createMapEndpoints() {
  return {
    'GET /coverage': () => COVERAGE,
    'POST /places/search': ({ body }) => ({ places: findPlaces(body.query) }),
    'POST /routes/search': ({ body }) => searchRoutes(body),
    'POST /routes/practice': ({ body }) => ({
      origin: resolveWaypoint(body.origin, 'origin'),
      routes: FIXED_LOOPS,
    }),
  };
}
