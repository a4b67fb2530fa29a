import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { buildPolylinePoints, createProjection } from '../../domain/mapProjection';
import { decodePolyline } from '../../domain/routeGeometry';
import { createStylesHook, useTheme } from '../../theme';

const SIZE = 60;
const FRAME = { x: 10, y: 10, width: SIZE - 20, height: SIZE - 20 };

export const RouteThumbnail = memo(function RouteThumbnail({ polyline }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const coordinates = decodePolyline(polyline);
  const projection = createProjection(coordinates, FRAME);
  const start = projection.projectCoordinate(coordinates[0]);

  return (
    <View aria-hidden style={styles.thumbnail}>
      <Svg width={SIZE} height={SIZE}>
        <Polyline
          points={buildPolylinePoints(coordinates, projection)}
          fill="none"
          stroke={colors.accentText}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={start.x}
          cy={start.y}
          r={3}
          fill={colors.accentSurface}
          stroke={colors.accentText}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
});

const useStyles = createStylesHook(({ colors, radii }) => ({
  thumbnail: { borderRadius: radii.input, backgroundColor: colors.accentSurface },
}));
