import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';
import { getBreathExpansion } from '../../domain/breathing';
import { useTheme } from '../../theme';
import { exerciseColors } from '../../theme/colors';
import { ProgressRing } from '../../components/ProgressRing';
import { BreathingOrb } from './BreathingOrb';

const MAX_SIZE = 308;
const MIN_SIZE = 140;
// The height that the rest of the player takes, with default and with large text.
const RESERVED_HEIGHT = 410;
const LARGE_TEXT_RESERVED_HEIGHT = 620;
const EXHALED_SCALE = 0.6;
const EXHALED_OPACITY = 0.35;

/** The orb, which follows the breath, inside a ring of the time done. `elapsedS` is a shared value. */
export const BreathingFigure = memo(function BreathingFigure({ elapsedS, durationS }) {
  const { isLargeText } = useTheme();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const fraction = useDerivedValue(() => elapsedS.get() / durationS);
  const breathStyle = useAnimatedStyle(() => {
    const expansion = getBreathExpansion(elapsedS.get());
    return isMotionReduced
      ? { opacity: interpolate(expansion, [0, 1], [EXHALED_OPACITY, 1]) }
      : { transform: [{ scale: interpolate(expansion, [0, 1], [EXHALED_SCALE, 1]) }] };
  });
  const availableHeight = height - (isLargeText ? LARGE_TEXT_RESERVED_HEIGHT : RESERVED_HEIGHT);
  const size = Math.max(MIN_SIZE, Math.min(MAX_SIZE, width * 0.8, availableHeight));

  return (
    <View aria-hidden style={styles.figure}>
      <ProgressRing
        fraction={fraction}
        size={size}
        strokeWidth={3}
        color={exerciseColors.ring}
        trackColor={exerciseColors.ringTrack}
      >
        <Animated.View testID="breathing-orb" style={breathStyle}>
          <BreathingOrb size={size} />
        </Animated.View>
      </ProgressRing>
    </View>
  );
});

const styles = StyleSheet.create({
  figure: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
