const MAPS_URL = 'https://www.google.com/maps';

/** Google Maps accepts this many stops and via points together. */
const MAX_NAVIGATOR_WAYPOINT_COUNT = 9;

const AVOID_VALUE_BY_FEATURE = { highway: 'highways', toll: 'tolls', ferry: 'ferries' };

function formatCoordinate({ lat, lng }) {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

function buildMapsUrl(path, parameters) {
  const query = Object.entries(parameters)
    .filter(([, value]) => value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return `${MAPS_URL}/${path}?api=1&${query}`;
}

export function hasViaPointOverflow({ stops, viaPoints }) {
  return stops.length + viaPoints.length > MAX_NAVIGATOR_WAYPOINT_COUNT;
}

/** Returns the via points that fit beside the stops: all of them, or an evenly spread subset. */
export function selectViaPoints({ stops, viaPoints }) {
  const count = Math.min(viaPoints.length, MAX_NAVIGATOR_WAYPOINT_COUNT - stops.length);
  return Array.from(
    { length: count },
    (_, index) => viaPoints[Math.floor(((index + 0.5) * viaPoints.length) / count)],
  );
}

function mergeStopsAndViaPoints(route) {
  const stopFeatures = route.features.filter(({ type }) => type === 'stop');
  const stops = route.stops.map((stop, index) => ({
    ...stop,
    offsetM: stopFeatures[index].offsetM,
  }));
  return [...stops, ...selectViaPoints(route)].sort((left, right) => left.offsetM - right.offsetM);
}

/** Reports whether avoidance holds something for which Google Maps has no `avoid` value. */
export function hasUnsupportedAvoidance({ avoidedFeatures, maxSpeedKph }) {
  return Boolean(maxSpeedKph) || avoidedFeatures.some(type => !AVOID_VALUE_BY_FEATURE[type]);
}

/** Builds the Google Maps link. A loop always has its via points, since it ends where it starts. */
export function buildNavigatorUrl(route, { hasViaPoints }) {
  const waypoints = hasViaPoints || route.isLoop ? mergeStopsAndViaPoints(route) : route.stops;
  return buildMapsUrl('dir/', {
    origin: formatCoordinate(route.origin),
    destination: formatCoordinate(route.destination),
    waypoints: waypoints.map(formatCoordinate).join('|'),
    travelmode: 'driving',
    avoid: route.avoidance.avoidedFeatures
      .flatMap(type => AVOID_VALUE_BY_FEATURE[type] ?? [])
      .join(','),
    dir_action: 'navigate',
  });
}

export function buildStreetViewUrl(coordinate, heading) {
  return buildMapsUrl('@', {
    map_action: 'pano',
    viewpoint: formatCoordinate(coordinate),
    heading,
  });
}
