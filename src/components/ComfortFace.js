import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme';

const OPEN_EYES = 'M11.5 11.5v2.5M20.5 11.5v2.5';
const CLOSED_EYES = 'M8.5 12.5q2.5 3 5 0M18.5 12.5q2.5 3 5 0';
const FACE_PATHS = {
  1: `${OPEN_EYES}M10 22l3-2.5 3 2.5 3-2.5 3 2.5`,
  2: `${OPEN_EYES}M11 22q5-4 10 0`,
  3: `${OPEN_EYES}M11 21h10`,
  4: `${OPEN_EYES}M11 20q5 4 10 0`,
  5: `${CLOSED_EYES}M10 19.5q6 6 12 0`,
};

/** The face for a comfort rating from 1 to 5. `color` names a theme colour. */
export function ComfortFace({ comfort, size = 32, color = 'text' }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 32 32"
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.9}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={16} cy={16} r={14} />
        <Path d={FACE_PATHS[comfort]} />
      </Svg>
    </View>
  );
}
