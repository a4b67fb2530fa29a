import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import { convertToLatLng } from './mapCoordinates';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const VIEW_TRACKING_DURATION_MS = 500;

// Google Maps draws a marker from a bitmap of its view, and with tracksViewChanges on iOS it
// rasterises that view on every frame. Tracking therefore stops once element has been drawn.
export function MapMarker({ coordinate, element, zIndex }) {
  const [rasterizedElement, setRasterizedElement] = useState(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setRasterizedElement(element), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [element]);

  return (
    <Marker
      coordinate={convertToLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={element !== rasterizedElement}
    >
      <View collapsable={false}>{element}</View>
    </Marker>
  );
}
