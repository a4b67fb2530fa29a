import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring around `children` that fills clockwise to `fraction`, a shared value. */
export function ProgressRing({ fraction, size, strokeWidth, color, trackColor, children }) {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const arc = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
    // A round cap would draw a dot for an empty arc.
    strokeOpacity: fraction.get() > 0 ? 1 : 0,
  }));

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={trackColor} />
          <AnimatedCircle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arc}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
