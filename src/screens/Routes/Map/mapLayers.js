import { listDrawnFeatures } from '../../../domain/routeFeatures';
import { decodePolyline } from '../../../domain/routeGeometry';
import { featureColors } from '../../../theme/mapColors';
import { DirectionMarker, FeatureDot, IconMarker, OriginMarker, StopMarker } from './MapMarkers';

const ROUTE_WIDTH = 6;
const CASING_WIDTH = 10;
const HIGHLIGHT_WIDTH = 22;
const MIN_HIGHLIGHT_LENGTH_M = 60;
const DIRECTION_MARKER_FRACTION = 0.1;
const FOCUS_MARGIN_M = 150;
const TYPES_WITH_OWN_MARKER = ['origin', 'stop', 'destination', 'note'];

// With the whole route in view, a shorter share of it would be too small to see as a line.
const MIN_LINE_FRACTION = 0.02;

export function buildAlternativeLines(alternatives, palette, onSelect) {
  return alternatives.map(alternative => ({
    id: `option-${alternative.chosenIndex}`,
    coordinates: decodePolyline(alternative.polyline),
    color: palette.alternative,
    width: ROUTE_WIDTH - 1,
    onPress: () => onSelect(alternative),
  }));
}

export function buildRouteLines(route, path, palette) {
  const { coordinates } = path;
  const featureLines = listDrawnFeatures(route)
    .filter(({ lengthM }) => lengthM > 0)
    .map((feature, index) => ({
      id: `${feature.type}-${index}`,
      coordinates: path.sliceCoordinates(feature),
      color: featureColors[feature.type],
      width: ROUTE_WIDTH,
    }));
  return [
    { id: 'casing', coordinates, color: palette.routeCasing, width: CASING_WIDTH },
    { id: 'route', coordinates, color: palette.route, width: ROUTE_WIDTH },
    ...featureLines,
  ];
}

function buildHighlightLine(coordinates, palette) {
  return { id: 'highlight', coordinates, color: palette.highlight, width: HIGHLIGHT_WIDTH };
}

export function buildIconMarker(id, type, coordinate) {
  return { id, coordinate, element: <IconMarker type={type} /> };
}

/** A loop's line alone does not show which way round it goes. */
function buildDirectionMarker({ distanceM }, path) {
  const offsetM = distanceM * DIRECTION_MARKER_FRACTION;
  return {
    id: 'direction',
    coordinate: path.getCoordinate(offsetM),
    element: <DirectionMarker heading={path.getHeading(offsetM)} />,
  };
}

export function buildRouteMarkers(route, path) {
  const dots = listDrawnFeatures(route)
    .filter(({ lengthM }) => lengthM < route.distanceM * MIN_LINE_FRACTION)
    .map(({ type, offsetM }, index) => ({
      id: `${type}-${index}`,
      coordinate: path.getCoordinate(offsetM),
      element: <FeatureDot type={type} />,
    }));
  const stops = route.stops.map((stop, index) => ({
    id: `stop-${index}`,
    coordinate: stop,
    element: <StopMarker number={index + 1} />,
  }));
  const origin = { id: 'origin', coordinate: path.coordinates[0], element: <OriginMarker /> };
  const destination = buildIconMarker('destination', 'destination', path.coordinates.at(-1));
  return [
    ...dots,
    ...stops,
    origin,
    route.isLoop ? buildDirectionMarker(route, path) : destination,
  ];
}

export function buildFocusLayers(row, path, palette) {
  if (!row) {
    return { lines: [], markers: [] };
  }
  const { type, offsetM, lengthM, note } = row;
  // A note or a car park lies beside the route.
  const { lat, lng } = note ?? (type === 'parking' ? row : path.getCoordinate(offsetM));
  const surroundings = path.sliceCoordinates({
    offsetM: offsetM - FOCUS_MARGIN_M,
    lengthM: lengthM + 2 * FOCUS_MARGIN_M,
  });
  return {
    lines:
      lengthM >= MIN_HIGHLIGHT_LENGTH_M
        ? [buildHighlightLine(path.sliceCoordinates(row), palette)]
        : [],
    markers: TYPES_WITH_OWN_MARKER.includes(type)
      ? []
      : [buildIconMarker('focus', type, { lat, lng })],
    visibleCoordinates: [...surroundings, { lat, lng }],
  };
}
