import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { createStylesHook } from '../../../theme';
import { featureColors, mapColors } from '../../../theme/mapColors';
import { FEATURE_ICONS } from '../featureIcons';

export function OriginMarker() {
  return <View style={useStyles().origin} />;
}

export function StopMarker({ number }) {
  return (
    <View style={useStyles().badge}>
      <AppText variant="micro" color="onAccent">
        {number}
      </AppText>
    </View>
  );
}

/** The icon of a feature or preview row type, on that type's colour. */
export function IconMarker({ type }) {
  const styles = useStyles();
  const backgroundColor = featureColors[type];

  return (
    <View style={[styles.badge, backgroundColor && { backgroundColor }]}>
      <Icon icon={FEATURE_ICONS[type]} size={14} color="onAccent" />
    </View>
  );
}

export function DirectionMarker({ heading }) {
  return (
    <View style={[useStyles().direction, { transform: [{ rotate: `${heading}deg` }] }]}>
      <Icon icon={ArrowUp} size={12} color="onAccent" />
    </View>
  );
}

export function FeatureDot({ type }) {
  return <View style={[useStyles().dot, { backgroundColor: featureColors[type] }]} />;
}

const useStyles = createStylesHook(({ colors, colorScheme, radii }) => {
  const { route, routeCasing } = mapColors[colorScheme];
  const circle = { borderRadius: radii.pill, borderWidth: 2, borderColor: routeCasing };
  const disc = {
    ...circle,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  };
  return {
    origin: {
      ...circle,
      width: 20,
      height: 20,
      borderWidth: 4,
      borderColor: route,
      backgroundColor: routeCasing,
    },
    badge: { ...disc, width: 28, height: 28 },
    direction: { ...disc, width: 20, height: 20 },
    dot: { ...circle, width: 13, height: 13 },
  };
});
