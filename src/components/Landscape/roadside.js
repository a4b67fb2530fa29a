// Small objects that scenes place on the terrain. x and y locate an object's base.
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

function TransformGroup({ x, y, scale = 1, children }) {
  return <G transform={`translate(${x} ${y}) scale(${scale})`}>{children}</G>;
}

export function Car({ palette, hasOccupants = false, ...transform }) {
  return (
    <TransformGroup {...transform}>
      <Path d="M-11-2v3M11-2v3" stroke={palette.tyre} strokeWidth={5} strokeLinecap="round" />
      <Path d="M-12-12l2.5-8q1-3 4-3h11q3 0 4 3l2.5 8Z" fill={palette.car} />
      <Rect x={-15} y={-13} width={30} height={12} rx={4} fill={palette.car} />
      <Path d="M-9-13l2-6.5q.5-1.5 2-1.5h10q1.5 0 2 1.5l2 6.5Z" fill={palette.structure} />
      <Path d="M-12-8h3M9-8h3" stroke={palette.sun} strokeWidth={2.6} strokeLinecap="round" />
      {hasOccupants ? (
        <G fill={palette.road}>
          <Circle cx={-3.8} cy={-17.4} r={2} />
          <Circle cx={3.8} cy={-17.4} r={2} />
          <Path d="M-7.2-13q3.4-4.4 6.8 0ZM.4-13q3.4-4.4 6.8 0Z" />
        </G>
      ) : null}
    </TransformGroup>
  );
}

/** `symbol` is a path in the sign's coordinates, centred on (0, -34). */
export function Sign({ palette, symbol, width = 22, ...transform }) {
  return (
    <TransformGroup {...transform}>
      <Rect x={-1} y={-26} width={2} height={26} rx={1} fill={palette.structure} />
      <Rect
        x={-width / 2}
        y={-45}
        width={width}
        height={22}
        rx={5}
        fill={palette.sign}
        stroke={palette.structure}
        strokeWidth={1.4}
      />
      <Path
        d={symbol}
        fill="none"
        stroke={palette.marking}
        strokeWidth={1.9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </TransformGroup>
  );
}

export function StreetLamp({ palette, ...transform }) {
  return (
    <TransformGroup {...transform}>
      <G fill={palette.lamp}>
        <Path d="M-14-41L-36 0H8Z" opacity={0.08} />
        <Ellipse cx={-14} cy={0} rx={22} ry={5} opacity={0.16} />
        <Circle cx={-14} cy={-41} r={8} opacity={0.2} />
      </G>
      <Path
        d="M0 0V-36q0-8-8-8h-6"
        fill="none"
        stroke={palette.structure}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
      <Circle cx={-14} cy={-41} r={3} fill={palette.lamp} />
    </TransformGroup>
  );
}

export function TrafficLight({ palette, ...transform }) {
  return (
    <TransformGroup {...transform}>
      <Rect x={-1} y={-22} width={2} height={22} rx={1} fill={palette.structure} />
      <Rect
        x={-6}
        y={-50}
        width={12}
        height={29}
        rx={5}
        fill={palette.road}
        stroke={palette.structure}
        strokeWidth={1.2}
      />
      <G fill={palette.structure} opacity={0.25}>
        <Circle cy={-43.5} r={2.8} />
        <Circle cy={-35.5} r={2.8} />
      </G>
      <Circle cy={-27.5} r={3.2} fill={palette.signal} />
    </TransformGroup>
  );
}

export function House({ palette, ...transform }) {
  return (
    <TransformGroup {...transform}>
      <Rect x={-9} y={-12} width={18} height={12} rx={1} fill={palette.structure} />
      <Path d="M-11.5-11L0-21 11.5-11Z" fill={palette.car} />
      <Path d="M-6-8h4v4h-4ZM2-8h4v8h-4Z" fill={palette.mountains} />
    </TransformGroup>
  );
}
