import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAP_COLORS } from './baseMap';
import { MapContent } from './MapContent';

const MAP_OPTIONS = {
  center: [0, 0],
  zoom: 12,
  minZoom: 6,
  maxZoom: 18,
  zoomSnap: 0,
  attributionControl: false,
  zoomControl: false,
  keyboard: false,
  trackResize: false,
};

/** @param {import('../../../src/services/types').MapViewProps} props */
export function PreviewMapView(props) {
  const [map, setMap] = useState(null);

  const mountMap = useCallback(container => {
    const leafletMap = L.map(container, MAP_OPTIONS);
    const observer = new ResizeObserver(() => {
      // A screen that another one covers has no size; its camera must stay where it was.
      if (container.clientWidth > 0) {
        leafletMap.invalidateSize();
      }
    });
    observer.observe(container);
    setMap(leafletMap);
    return () => {
      observer.disconnect();
      leafletMap.remove();
    };
  }, []);

  const containerStyle = { flex: 1, background: MAP_COLORS[props.colorScheme].land };

  return (
    <View testID="map" style={StyleSheet.absoluteFill}>
      <div ref={mountMap} style={containerStyle} />
      {map ? <MapContent map={map} {...props} /> : null}
    </View>
  );
}
