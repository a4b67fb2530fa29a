export function getUrlParameters(url) {
  return Object.fromEntries(new URL(url).searchParams);
}

/** Formats coordinates as the `waypoints` of a Google Maps link. */
export function formatWaypoints(...coordinates) {
  return coordinates.map(({ lat, lng }) => `${lat.toFixed(6)},${lng.toFixed(6)}`).join('|');
}
