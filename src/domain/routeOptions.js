import { MAX_TEXT_LENGTHS } from './text';

function truncateName(name) {
  return Array.from(name).slice(0, MAX_TEXT_LENGTHS.routeName).join('').trim();
}

/**
 * Completes the routes of a response, so that each can be previewed, handed off and saved alone.
 * @param {{origin: object, destination: object, stops: object[], avoidance: object, isLoop: boolean}} trip
 * @param {(route: object) => string} getName Returns a route's default name.
 */
export function buildRouteOptions(routes, trip, getName) {
  return routes.map((route, chosenIndex) => ({
    ...route,
    ...trip,
    chosenIndex,
    name: truncateName(getName(route)),
  }));
}
