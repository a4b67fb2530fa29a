import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import Svg, { Defs, Path, Pattern, Polyline, Rect } from 'react-native-svg';
import { buildPolylinePoints, createProjection } from '../../../domain/mapProjection';
import { mapColors } from '../../../theme/mapColors';

const FIT_MARGIN = 24;
const GRID_SIZE = 28;
const MARKER_BOX_SIZE = 40;

/**
 * Draws lines and markers without map tiles.
 * @param {import('../../../services/types').MapViewProps} props
 */
export function PlainMapView({
  colorScheme,
  lines,
  markers,
  visibleCoordinates,
  padding,
  onLongPress,
}) {
  const patternId = useId();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const palette = mapColors[colorScheme];
  const projection = createProjection(visibleCoordinates, {
    x: padding.left + FIT_MARGIN,
    y: padding.top + FIT_MARGIN,
    width: Math.max(1, width - padding.left - padding.right - 2 * FIT_MARGIN),
    height: Math.max(1, height - padding.top - padding.bottom - 2 * FIT_MARGIN),
  });
  const longPress = useLongPressGesture({
    runOnJS: true,
    onActivate: point => onLongPress?.(projection.unprojectPoint(point)),
  });

  return (
    <GestureDetector gesture={longPress}>
      <View
        testID="plain-map"
        onLayout={event => setLayout(event.nativeEvent.layout)}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.background }]}
      >
        <Svg width={width} height={height}>
          <Defs>
            <Pattern
              id={patternId}
              width={GRID_SIZE}
              height={GRID_SIZE}
              patternUnits="userSpaceOnUse"
            >
              <Path
                d={`M0 ${GRID_SIZE}V0H${GRID_SIZE}`}
                fill="none"
                stroke={palette.grid}
                strokeWidth={2}
              />
            </Pattern>
          </Defs>
          <Rect width={width} height={height} fill={`url(#${patternId})`} />
          {lines.map(line => (
            <Polyline
              key={line.id}
              points={buildPolylinePoints(line.coordinates, projection)}
              fill="none"
              stroke={line.color}
              strokeWidth={line.width}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
        {markers.map(({ id, coordinate, element }) => {
          const { x, y } = projection.projectCoordinate(coordinate);
          return (
            <View key={id} style={[styles.marker, { left: x, top: y }]}>
              {element}
            </View>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
