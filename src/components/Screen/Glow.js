import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';
import { glowColors } from '../../theme/colors';

const GLOW_HEIGHT = 190;
const GLOWS = [
  { color: glowColors.left, cx: 0 },
  { color: glowColors.center, cx: 50 },
  { color: glowColors.right, cx: 100 },
];

/** The soft wash of colour at the top of a screen. */
export const Glow = memo(function Glow() {
  const gradientId = useId();
  const peakOpacity = useTheme().colorScheme === 'dark' ? 0.28 : 0.32;

  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height={GLOW_HEIGHT} viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {GLOWS.map(({ color, cx }) => (
            <RadialGradient key={cx} id={`${gradientId}${cx}`}>
              <Stop offset={0} stopColor={color} stopOpacity={peakOpacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOWS.map(({ cx }) => (
          <Ellipse key={cx} cx={cx} cy={0} rx={62} ry={100} fill={`url(#${gradientId}${cx})`} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
