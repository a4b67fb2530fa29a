import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import { convertToLatLng, getCameraBounds } from './mapCoordinates';
import { MapMarker } from './MapMarker';

// Keeps a marker at the edge of the bounds fully visible. The map adds mapPadding to it.
const FIT_MARGIN = 24;
const FIT_OPTIONS = {
  edgePadding: { top: FIT_MARGIN, right: FIT_MARGIN, bottom: FIT_MARGIN, left: FIT_MARGIN },
  animated: false,
};

function MapLine({ coordinates, color, width, zIndex, onPress }) {
  const latLngs = useMemo(() => coordinates.map(convertToLatLng), [coordinates]);

  return (
    <Polyline
      coordinates={latLngs}
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
      tappable={onPress !== undefined}
      onPress={() => onPress?.()}
    />
  );
}

function GoogleMap({ colorScheme, lines, markers, visibleCoordinates, padding, onLongPress }) {
  const mapRef = useRef(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [layout, setLayout] = useState({ width: 0, height: 0 });

  const fitWidth = layout.width - padding.left - padding.right - 2 * FIT_MARGIN;
  const fitHeight = layout.height - padding.top - padding.bottom - 2 * FIT_MARGIN;

  useEffect(() => {
    // The Android SDK throws when it fits bounds into an empty area.
    if (isMapReady && fitWidth > 0 && fitHeight > 0 && visibleCoordinates.length > 0) {
      mapRef.current.fitToCoordinates(getCameraBounds(visibleCoordinates), FIT_OPTIONS);
    }
  }, [isMapReady, fitWidth, fitHeight, visibleCoordinates]);

  function handleLongPress({ nativeEvent: { coordinate } }) {
    onLongPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={colorScheme}
      mapPadding={padding}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
      onLayout={event => setLayout(event.nativeEvent.layout)}
      onMapReady={() => setIsMapReady(true)}
      onLongPress={handleLongPress}
    >
      {lines.map(({ id, ...line }, index) => (
        <MapLine key={id} {...line} zIndex={index} />
      ))}
      {markers.map(({ id, ...marker }, index) => (
        <MapMarker key={id} {...marker} zIndex={lines.length + index} />
      ))}
    </NativeMapView>
  );
}

/** @param {import('../types').MapViewProps} props */
export function MapView(props) {
  // Android reads userInterfaceStyle only when it creates the map.
  return <GoogleMap key={props.colorScheme} {...props} />;
}
