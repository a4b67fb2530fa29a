// About 220 m, which keeps the scale finite for a single coordinate.
const MIN_SPAN_DEG = 0.002;

function getRange(values) {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return { center: (min + max) / 2, span: Math.max(max - min, MIN_SPAN_DEG) };
}

/**
 * Returns a north-up projection that centres coordinates in frame at the largest scale that fits.
 * @param {{x: number, y: number, width: number, height: number}} frame
 */
export function createProjection(coordinates, frame) {
  const latRange = getRange(coordinates.map(({ lat }) => lat));
  const lngRange = getRange(coordinates.map(({ lng }) => lng));
  const lngFactor = Math.cos((latRange.center * Math.PI) / 180);
  const scale = Math.min(frame.width / (lngRange.span * lngFactor), frame.height / latRange.span);
  const centerX = frame.x + frame.width / 2;
  const centerY = frame.y + frame.height / 2;

  return {
    projectCoordinate: ({ lat, lng }) => ({
      x: centerX + (lng - lngRange.center) * lngFactor * scale,
      y: centerY - (lat - latRange.center) * scale,
    }),
    unprojectPoint: ({ x, y }) => ({
      lat: latRange.center - (y - centerY) / scale,
      lng: lngRange.center + (x - centerX) / (lngFactor * scale),
    }),
  };
}

/** Returns the `points` of an SVG polyline, without vertices under one unit from the previous one. */
export function buildPolylinePoints(coordinates, projection) {
  const points = [];
  coordinates.map(projection.projectCoordinate).forEach((point, index) => {
    const isEndpoint = index === 0 || index === coordinates.length - 1;
    if (isEndpoint || Math.hypot(point.x - points.at(-1).x, point.y - points.at(-1).y) >= 1) {
      points.push(point);
    }
  });
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}
