import { useId } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { exerciseColors } from '../../theme/colors';

const ORB_STOP_OFFSETS = [0, 0.38, 0.78, 1];

export function BreathingOrb({ size }) {
  const orbId = useId();
  const glowId = useId();

  return (
    <Svg width={size} height={size} viewBox="-152 -152 304 304">
      <Defs>
        <RadialGradient id={orbId} cx="34%" cy="26%" r="90%">
          {ORB_STOP_OFFSETS.map((offset, index) => (
            <Stop key={offset} offset={offset} stopColor={exerciseColors.orb[index]} />
          ))}
        </RadialGradient>
        <RadialGradient id={glowId}>
          <Stop offset={0.45} stopColor={exerciseColors.glow} stopOpacity={0.55} />
          <Stop offset={1} stopColor={exerciseColors.glow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={152} fill={`url(#${glowId})`} />
      <Circle r={136} fill={exerciseColors.halo} opacity={0.1} />
      <Circle r={117} fill={exerciseColors.halo} opacity={0.16} />
      <Circle r={98} fill={`url(#${orbId})`} />
    </Svg>
  );
}
