import { View } from 'react-native';
import { listDrawnFeatures } from '../../domain/routeFeatures';
import { createStylesHook } from '../../theme';
import { featureColors } from '../../theme/mapColors';

const STRIP_HEIGHT = 8;

/** Shows when each feature comes and how long it lasts, as shares of the driving time. */
export function FeatureStrip({ route }) {
  const styles = useStyles();
  const formatShare = durationS => `${(100 * durationS) / route.durationS}%`;

  return (
    <View aria-hidden style={styles.track}>
      <View style={styles.scale}>
        {listDrawnFeatures(route).map(({ type, offsetS, durationS }, index) => (
          <View
            key={index}
            style={[styles.span, { left: formatShare(offsetS), width: formatShare(durationS) }]}
          >
            <View style={[styles.segment, { backgroundColor: featureColors[type] }]} />
          </View>
        ))}
      </View>
    </View>
  );
}

// A segment's round caps lie outside its span, so a feature without duration is a dot.
const useStyles = createStylesHook(({ colors, radii }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.border },
  scale: { height: STRIP_HEIGHT, marginHorizontal: STRIP_HEIGHT / 2 },
  span: { position: 'absolute' },
  segment: {
    height: STRIP_HEIGHT,
    marginHorizontal: -STRIP_HEIGHT / 2,
    borderRadius: radii.pill,
    boxShadow: `0px 0px 0px 1.5px ${colors.surface}`,
  },
}));
