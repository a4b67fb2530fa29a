import { getDistanceM } from './routeGeometry';

/**
 * @typedef {{label: string, lat?: number, lng?: number, matchPrecision?: string, isCurrentLocation?: true}} Waypoint
 *   A chosen place, typed text for the server to resolve, or the position at the time of the search.
 *
 * @typedef {object} RoutePlan
 * @property {Waypoint | null} origin
 * @property {Waypoint | null} destination
 * @property {Waypoint[]} stops
 * @property {import('./avoidance').Avoidance} avoidance
 */

export const MAX_STOP_COUNT = 8;
export const MAX_PLACE_QUERY_LENGTH = 200;
const MIN_ENDPOINT_DISTANCE_M = 50;

function hasCoordinate(waypoint) {
  return waypoint?.lat !== undefined;
}

/** Lists the waypoints in driving order. `field` is the name that the API's errors use. */
export function listWaypoints({ origin, stops, destination }) {
  return [
    { kind: 'origin', field: 'origin', waypoint: origin },
    ...stops.map((waypoint, stopIndex) => ({
      kind: 'stop',
      field: `stops.${stopIndex}`,
      stopIndex,
      waypoint,
    })),
    { kind: 'destination', field: 'destination', waypoint: destination },
  ];
}

/** Returns the first reason, as {code, field}, that a plan cannot be searched, or null. */
export function findPlanError({ origin, destination }) {
  if (!origin) {
    return { code: 'origin_missing', field: 'origin' };
  }
  if (!destination) {
    return { code: 'destination_missing', field: 'destination' };
  }
  const isTooClose =
    [origin, destination].every(hasCoordinate) &&
    getDistanceM(origin, destination) <= MIN_ENDPOINT_DISTANCE_M;
  return isTooClose ? { code: 'too_close', field: 'destination' } : null;
}

/** Returns the first known coordinate of a plan, near which suggestions are preferred. */
export function getBiasLocation({ origin, stops, destination }) {
  const waypoint = [origin, ...stops, destination].find(hasCoordinate);
  return waypoint && { lat: waypoint.lat, lng: waypoint.lng };
}
