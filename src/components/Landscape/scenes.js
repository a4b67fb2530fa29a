import { G, Path, Rect } from 'react-native-svg';
import { Car, House, Sign, StreetLamp, TrafficLight } from './roadside';
import { LaneMarking } from './terrain';

const HIGHWAY_SYMBOL =
  'M-12-28v-12m-3.5 3.5l3.5-3.5 3.5 3.5M-1-28v-12m-3.5 3.5l3.5-3.5 3.5 3.5M9-28q0-6 7-11m-5 0h5v5';
const MERGE_SYMBOL = 'M-4-28q4-3 4-7v-5m-3.5 3.5l3.5-3.5 3.5 3.5M4.5-28l-2-2.5';
const PARKING_SYMBOL = 'M-3.5-28v-12h4.5a3.6 3.6 0 0 1 0 7.2h-4.5';
const RAINDROP_POSITIONS = [
  '52 64',
  '70 74',
  '88 64',
  '106 76',
  '124 62',
  '142 72',
  '196 72',
  '214 82',
  '232 72',
  '250 84',
  '268 72',
];

function River({ palette }) {
  return (
    <>
      <Rect y={100} width={350} height={70} fill={palette.water} />
      <G fill="none" stroke={palette.structure} strokeLinecap="round">
        <Path d="M252 118h30M262 125h22M240 131h16" strokeWidth={1.5} opacity={0.55} />
        <Path d="M204 101H312" strokeWidth={3.5} />
        <Path d="M214 110Q258 52 302 110" strokeWidth={3} />
        <Path d="M234 90V101M246 83V101M258 81V101M270 83V101M282 90V101" strokeWidth={1.3} />
      </G>
      <Path d="M350 88C326 88 308 94 298 108 294 116 312 122 350 124Z" fill={palette.farHills} />
    </>
  );
}

function HighwaySign({ palette }) {
  return (
    <>
      <Sign palette={palette} symbol={HIGHWAY_SYMBOL} width={44} x={234} y={148} scale={1.15} />
      <Car palette={palette} x={141} y={121} scale={0.42} />
    </>
  );
}

function SlipRoad({ palette }) {
  return (
    <Path d="M190 128C214 138 250 146 292 170H244C232 158 218 150 200 146Z" fill={palette.road} />
  );
}

function MergeSign({ palette }) {
  return <Sign palette={palette} symbol={MERGE_SYMBOL} x={250} y={142} />;
}

function StreetLamps({ palette }) {
  return (
    <>
      <StreetLamp palette={palette} x={196} y={104} scale={0.42} />
      <StreetLamp palette={palette} x={150} y={116} scale={0.7} />
      <StreetLamp palette={palette} x={212} y={150} scale={1.15} />
    </>
  );
}

function Shower({ palette }) {
  return (
    <>
      <G fill={palette.rainCloud}>
        <Rect x={30} y={40} width={122} height={16} rx={8} />
        <Rect x={50} y={30} width={58} height={20} rx={10} />
        <Rect x={184} y={50} width={96} height={15} rx={7.5} />
        <Rect x={204} y={41} width={44} height={18} rx={9} />
      </G>
      <Path
        d={RAINDROP_POSITIONS.map(position => `M${position}l-3 9m-4 12l-2 6`).join('')}
        stroke={palette.marking}
        strokeWidth={1.4}
        strokeLinecap="round"
        opacity={0.75}
      />
    </>
  );
}

function CrossStreet({ palette }) {
  return (
    <>
      <Path d="M0 146C110 140 240 128 350 120V128C240 140 110 154 0 164Z" fill={palette.road} />
      <LaneMarking palette={palette} d="M0 155C110 147 240 134 350 124" />
    </>
  );
}

function Village({ palette }) {
  return (
    <>
      <House palette={palette} x={108} y={126} scale={0.85} />
      <House palette={palette} x={80} y={132} scale={1.1} />
      <TrafficLight palette={palette} x={218} y={156} scale={1.1} />
    </>
  );
}

function ParkingBays({ palette }) {
  return (
    <>
      <Path d="M196 138H268q4 0 7 3l13 13q3 4-3 4H180Z" fill={palette.road} />
      <Path
        d="M214 141v14M240 141l7 14M264 141l13 14"
        stroke={palette.marking}
        strokeWidth={1.2}
        strokeLinecap="round"
        opacity={0.8}
      />
    </>
  );
}

function ParkedCar({ palette }) {
  return (
    <>
      <Sign palette={palette} symbol={PARKING_SYMBOL} x={260} y={137} scale={0.9} />
      <Car palette={palette} x={229} y={149} scale={0.72} />
    </>
  );
}

function OccupiedCar({ palette }) {
  return <Car palette={palette} hasOccupants x={178} y={147} scale={1.2} />;
}

function Rainbow({ palette }) {
  return (
    <G fill="none" strokeWidth={4.2} opacity={0.75}>
      {palette.rainbow.map((color, index) => {
        const radius = 66 - index * 4;
        return (
          <Path
            key={color}
            d={`M${160 - radius} 110a${radius} ${radius} 0 0 1 ${radius * 2} 0`}
            stroke={color}
          />
        );
      })}
    </G>
  );
}

/** What each situation adds to the quiet road, by layer. */
export const SCENES = {
  highways: { Foreground: HighwaySign },
  bridges: { Water: River },
  merging: { Ground: SlipRoad, Foreground: MergeSign },
  night: { Foreground: StreetLamps },
  rain: { Foreground: Shower },
  busyIntersections: { Ground: CrossStreet, Foreground: Village },
  parking: { Ground: ParkingBays, Foreground: ParkedCar },
  passengers: { Foreground: OccupiedCar },
  afterIncident: { Weather: Rainbow },
};
