import polylineCodec from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';

const HEADING_SPAN_M = 20;

const convertToPoint = ({ lat, lng }) => [lng, lat];
const convertToCoordinate = ([lng, lat]) => ({ lat, lng });

export function decodePolyline(polyline) {
  return polylineCodec.decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}

export function getDistanceM(from, to) {
  return new CheapRuler(from.lat, 'meters').distance(convertToPoint(from), convertToPoint(to));
}

/** Converts between coordinates and the offsets, in metres along a route, that the server reports. */
export function createRoutePath({ polyline, distanceM }) {
  const coordinates = decodePolyline(polyline);
  const points = coordinates.map(convertToPoint);
  const ruler = new CheapRuler(coordinates[Math.floor(points.length / 2)].lat, 'meters');
  // The server measures on a sphere and the ruler on an ellipsoid: up to 5 m apart per kilometre.
  const rulerScale = ruler.lineDistance(points) / distanceM;

  const getPoint = offsetM => ruler.along(points, offsetM * rulerScale);
  const getCoordinate = offsetM => convertToCoordinate(getPoint(offsetM));

  function sliceCoordinates({ offsetM, lengthM }) {
    const startM = Math.min(offsetM, distanceM - 1);
    return ruler
      .lineSliceAlong(startM * rulerScale, (offsetM + lengthM) * rulerScale, points)
      .map(convertToCoordinate);
  }

  /** Returns the direction of travel in degrees clockwise from north. */
  function getHeading(offsetM) {
    const startM = Math.min(offsetM, distanceM - HEADING_SPAN_M);
    const bearing = ruler.bearing(getPoint(startM), getPoint(startM + HEADING_SPAN_M));
    return Math.round(bearing + 360) % 360;
  }

  function findNearestOffsetM(coordinate) {
    const { point, index } = ruler.pointOnLine(points, convertToPoint(coordinate));
    return Math.round(ruler.lineDistance([...points.slice(0, index + 1), point]) / rulerScale);
  }

  return { coordinates, getCoordinate, sliceCoordinates, getHeading, findNearestOffsetM };
}
