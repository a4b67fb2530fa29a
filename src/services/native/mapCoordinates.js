// About 200 m of latitude. Fitting a smaller area zooms in until no street is recognisable.
const MIN_HALF_SPAN_DEGREES = 0.002;

/** @param {import('../types').Coordinate} coordinate */
export function convertToLatLng({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function getPaddedRange(values) {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  const center = (min + max) / 2;
  return [
    Math.min(min, center - MIN_HALF_SPAN_DEGREES),
    Math.max(max, center + MIN_HALF_SPAN_DEGREES),
  ];
}

/**
 * Returns the south-west and north-east corners of the area that the camera shows.
 * @param {import('../types').Coordinate[]} coordinates At least one.
 */
export function getCameraBounds(coordinates) {
  const [south, north] = getPaddedRange(coordinates.map(({ lat }) => lat));
  const [west, east] = getPaddedRange(coordinates.map(({ lng }) => lng));
  return [
    { latitude: south, longitude: west },
    { latitude: north, longitude: east },
  ];
}
