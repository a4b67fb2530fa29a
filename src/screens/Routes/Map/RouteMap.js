import { useMemo } from 'react';
import { createRoutePath } from '../../../domain/routeGeometry';
import { useTheme } from '../../../theme';
import { mapColors } from '../../../theme/mapColors';
import { BaseMap } from './BaseMap';
import {
  buildAlternativeLines,
  buildFocusLayers,
  buildIconMarker,
  buildRouteLines,
  buildRouteMarkers,
} from './mapLayers';

const NONE = [];

/**
 * Draws `route` with its features and `notes`, above the other `options` of its search.
 * The camera fits them all, or `focusedRow` of the preview.
 */
export function RouteMap({
  route,
  options = NONE,
  notes = NONE,
  focusedRow,
  onSelectOption,
  onLongPress,
}) {
  const palette = mapColors[useTheme().colorScheme];
  const path = useMemo(() => createRoutePath(route), [route]);
  const routeLines = useMemo(() => buildRouteLines(route, path, palette), [route, path, palette]);
  const optionLines = useMemo(
    () => buildAlternativeLines(options, palette, onSelectOption),
    [options, palette, onSelectOption],
  );
  const markers = useMemo(
    () => [
      ...buildRouteMarkers(route, path),
      ...notes.map(note => buildIconMarker(note.id, 'note', note)),
    ],
    [route, path, notes],
  );
  const focus = useMemo(
    () => buildFocusLayers(focusedRow, path, palette),
    [focusedRow, path, palette],
  );
  const allCoordinates = useMemo(
    () => [path, ...optionLines].flatMap(({ coordinates }) => coordinates),
    [path, optionLines],
  );

  return (
    <BaseMap
      lines={[...optionLines, ...focus.lines, ...routeLines]}
      markers={[...markers, ...focus.markers]}
      visibleCoordinates={focus.visibleCoordinates ?? allCoordinates}
      onLongPress={onLongPress}
    />
  );
}
