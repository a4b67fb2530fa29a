import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

const STARS = [
  { cx: 30, cy: 22, r: 1.3 },
  { cx: 72, cy: 44, r: 0.9 },
  { cx: 118, cy: 16, r: 1.3 },
  { cx: 150, cy: -30, r: 0.9 },
  { cx: 168, cy: 36, r: 0.9 },
  { cx: 206, cy: 14, r: 1.3 },
  { cx: 284, cy: -22, r: 1.3 },
  { cx: 318, cy: 26, r: 0.9 },
  { cx: 334, cy: 54, r: 1.3 },
];

export function Sky({ palette, hasStars }) {
  const gradientId = useId();

  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          x1={0}
          y1={0}
          x2={0}
          y2={110}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={palette.skyTop} />
          <Stop offset={1} stopColor={palette.skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect y={-400} width={350} height={570} fill={`url(#${gradientId})`} />
      {hasStars ? (
        <G fill={palette.cloud} opacity={0.8}>
          {STARS.map(star => (
            <Circle key={star.cx} {...star} />
          ))}
        </G>
      ) : (
        <G fill={palette.cloud} opacity={0.7}>
          <Rect x={34} y={42} width={62} height={11} rx={5.5} />
          <Rect x={52} y={34} width={32} height={12} rx={6} />
          <Rect x={150} y={32} width={40} height={8} rx={4} />
        </G>
      )}
      <G fill={palette.sun}>
        <Circle cx={268} cy={52} r={42} opacity={0.12} />
        <Circle cx={268} cy={52} r={29} opacity={0.2} />
        <Circle cx={268} cy={52} r={17} />
      </G>
    </>
  );
}
