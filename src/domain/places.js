const COORDINATE_LABEL = /^[-\d.,\s]+$/;

/** Splits "Library, Mill Street, Alderbrook" into its name and the rest. */
export function splitPlaceLabel(label) {
  const [name, ...details] = COORDINATE_LABEL.test(label) ? [label] : label.split(', ');
  return { name, detail: details.join(', ') };
}

export function isApproximateMatch({ matchPrecision }) {
  return matchPrecision === 'fuzzy' || matchPrecision === 'street';
}

/** Returns up to maxCount places with distinct labels, in the order of routes. */
export function listDistinctPlaces(routes, maxCount) {
  const placesByLabel = new Map();
  for (const place of routes.flatMap(route => [route.origin, route.destination, ...route.stops])) {
    if (!placesByLabel.has(place.label)) {
      placesByLabel.set(place.label, place);
    }
  }
  return [...placesByLabel.values()].slice(0, maxCount);
}
