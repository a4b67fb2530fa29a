import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStylesHook } from '../theme';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;
const TOGGLE_DURATION_MS = 160;

/** A ListRow that is one switch, so the whole row is the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TOGGLE_DURATION_MS }) },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.onAccent },
}));
