import { QueryClient, useQuery } from '@tanstack/react-query';
import L from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import { fetchJson } from '../devApi';
import { decodeBaseMap, drawBaseMap } from './baseMap';
import { watchLongPress } from './longPress';
import { MapMarker } from './MapMarker';

const MAX_FIT_ZOOM = 16;
const FIT_MARGIN = 24;
const LINE_PRESS_WIDTH = 24;

const queryClient = new QueryClient();
const BASE_MAP_QUERY = {
  queryKey: ['baseMap'],
  queryFn: () => fetchJson('/dev/map').then(decodeBaseMap),
  networkMode: 'always',
  staleTime: Infinity,
};

/** Keeps the Leaflet `map` in step with the MapViewProps. */
export function MapContent({
  map,
  colorScheme,
  lines,
  markers,
  visibleCoordinates,
  padding,
  onLongPress,
}) {
  const { data: baseLayers } = useQuery(BASE_MAP_QUERY, queryClient);
  const handleLongPress = useEffectEvent(coordinate => onLongPress?.(coordinate));
  const { top, right, bottom, left } = padding;

  useEffect(() => {
    function fitCamera() {
      if (visibleCoordinates.length > 0) {
        map.fitBounds(visibleCoordinates, {
          paddingTopLeft: [left + FIT_MARGIN, top + FIT_MARGIN],
          paddingBottomRight: [right + FIT_MARGIN, bottom + FIT_MARGIN],
          maxZoom: MAX_FIT_ZOOM,
          animate: false,
        });
      }
    }
    fitCamera();
    map.on('resize', fitCamera);
    return () => map.off('resize', fitCamera);
  }, [map, visibleCoordinates, top, right, bottom, left]);

  useEffect(
    () => baseLayers && drawBaseMap(map, baseLayers, colorScheme),
    [map, baseLayers, colorScheme],
  );

  useEffect(() => {
    const group = L.layerGroup(lines.flatMap(createLineLayers)).addTo(map);
    return () => group.remove();
  }, [map, lines]);

  useEffect(() => watchLongPress(map, coordinate => handleLongPress(coordinate)), [map]);

  return markers.map(({ id, coordinate, element }, index) => (
    <MapMarker key={id} map={map} coordinate={coordinate} zIndex={index}>
      {element}
    </MapMarker>
  ));
}

function createLineLayers({ coordinates, color, width, onPress }) {
  const line = L.polyline(coordinates, { color, weight: width, interactive: false });
  if (!onPress) {
    return [line];
  }
  const pressTarget = L.polyline(coordinates, { opacity: 0, weight: LINE_PRESS_WIDTH });
  return [line, pressTarget.on('click', () => onPress())];
}
