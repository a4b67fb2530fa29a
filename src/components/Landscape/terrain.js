// The layers that every scene shares, in a 350 by 170 coordinate space.
import { G, Path, Rect } from 'react-native-svg';

function Tree({ palette, x, y, scale }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill={palette.tree}>
      <Rect x={-1} y={-4} width={2} height={10} rx={1} />
      <Path d="M0-26C6-20 9-11 8-6 7-1 3 0 0 0S-7-1-8-6C-9-11-6-20 0-26Z" />
    </G>
  );
}

export function Mountains({ palette }) {
  return (
    <Path
      d="M0 82C40 58 78 60 120 78S200 72 238 80 310 66 350 76V170H0Z"
      fill={palette.mountains}
    />
  );
}

export function Meadow({ palette }) {
  return (
    <>
      <Path d="M150 100C220 90 290 98 350 88V170H150Z" fill={palette.farHills} />
      <Tree palette={palette} x={284} y={114} scale={0.6} />
      <Tree palette={palette} x={298} y={115} scale={0.45} />
    </>
  );
}

export function Hills({ palette }) {
  return (
    <>
      <Path
        d="M0 96C50 78 110 86 160 94 190 98 214 96 220 108 224 120 200 130 180 170H0Z"
        fill={palette.farHills}
      />
      <Path d="M0 118C50 100 110 106 170 118S270 142 350 136V170H0Z" fill={palette.midHills} />
      <Path d="M0 146C30 134 70 136 110 150S260 164 350 150V170H0Z" fill={palette.nearHills} />
    </>
  );
}

export function DistantRoad({ palette }) {
  return (
    <Path
      d="M204 99.5C226 99.5 246 97 262 94.2H268C250 99 228 102.5 204 102.5Z"
      fill={palette.road}
    />
  );
}

export function Road({ palette }) {
  return (
    <>
      <Path
        d="M205 99.5C170 99 128 102 126 113 124 126 168 126 156 142 148 153 112 160 84 170H182C200 160 212 146 200 134 186 121 143 121 142 113 141 106 176 103 205 102.5Z"
        fill={palette.road}
      />
      <LaneMarking
        palette={palette}
        d="M134 170C166 157 186 147 179 136 171 124 133 124 134 113 135 106 160 102.5 190 101"
      />
    </>
  );
}

export function LaneMarking({ palette, d }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={palette.marking}
      strokeWidth={1.4}
      strokeDasharray={[6, 6]}
      strokeLinecap="round"
      opacity={0.8}
    />
  );
}

export function Trees({ palette }) {
  return (
    <>
      <Tree palette={palette} x={28} y={134} scale={1.25} />
      <Tree palette={palette} x={50} y={136} scale={0.9} />
      <Tree palette={palette} x={92} y={106} scale={0.55} />
      <Tree palette={palette} x={312} y={152} scale={1.1} />
      <Tree palette={palette} x={330} y={148} scale={0.8} />
    </>
  );
}
