import polyline from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';

const CENTER = [-72.5, 42.5];
const FLAG_TYPES = ['highway', 'toll', 'ferry', 'bridge', 'tunnel'];
const ruler = new CheapRuler(CENTER[1], 'meters');

function createPlace(label, eastM, northM) {
  const [lng, lat] = ruler.offset(CENTER, eastM, northM);
  return { label, lat, lng, matchPrecision: 'exact' };
}

/** Builds a route at a constant speed. Each corner is [eastM, northM] from the town's centre. */
function createRoute({ corners, features, viaOffsetsM = [], ...fields }) {
  const points = corners.map(([eastM, northM]) => ruler.offset(CENTER, eastM, northM));
  const distanceM = Math.round(ruler.lineDistance(points));
  const getDurationS = lengthM => Math.round((lengthM / distanceM) * fields.durationS);

  function getPosition(offsetM) {
    const [lng, lat] = ruler.along(points, offsetM);
    return { lat, lng, offsetM };
  }

  return {
    ...fields,
    distanceM,
    polyline: polyline.encode(points.map(([lng, lat]) => [lat, lng])),
    flags: FLAG_TYPES.filter(flag => features.some(({ type }) => type === flag)),
    features: features.map(({ offsetM, lengthM = 0, ...feature }) => ({
      ...feature,
      ...getPosition(offsetM),
      offsetS: getDurationS(offsetM),
      lengthM,
      durationS: getDurationS(lengthM),
    })),
    unavoidableFeatures: [],
    viaPoints: viaOffsetsM.map(getPosition),
  };
}

export const FIXED_PLACES = {
  home: createPlace('14 Orchard Lane', 0, 0),
  neighbor: createPlace('16 Orchard Lane', 30, 0),
  park: createPlace('Riverside Park', 0, 1500),
  bakery: createPlace('Corner Bakery', 0, 1800),
  library: createPlace('Alderbrook Library', 5000, 5000),
};

/** Every fixed route passes the park this far from its start. */
export const STOP_OFFSET_M = 1500;

export const HIGHWAY_ROUTE = createRoute({
  mainRoadName: 'Route 9',
  durationS: 780,
  maxSpeedLimitKph: 105,
  corners: [
    [0, 0],
    [0, 2000],
    [7000, 2000],
    [7000, 5000],
    [5000, 5000],
  ],
  features: [
    { type: 'highway', name: 'Route 9', offsetM: 2500, lengthM: 6500, speedLimitKph: 105 },
    { type: 'merge', name: 'Route 9', offsetM: 2800 },
    { type: 'highwayExit', name: '3: Ferry Road', offsetM: 4000 },
    { type: 'bridge', name: 'Alder Viaduct', offsetM: 4500, lengthM: 800, laneCount: 3 },
    { type: 'toll', offsetM: 7000 },
  ],
});

export const BRIDGE_ROUTE = createRoute({
  mainRoadName: 'Mill Street',
  durationS: 1080,
  maxSpeedLimitKph: 56,
  corners: [
    [0, 0],
    [0, 3000],
    [5000, 3000],
    [5000, 5000],
  ],
  viaOffsetsM: [700, 3500, 6000],
  features: [
    { type: 'roundabout', name: 'Orchard Lane', offsetM: 2400, lengthM: 40, laneCount: 1 },
    { type: 'parking', name: 'Mill Yard', offsetM: 4000 },
    {
      type: 'bridge',
      name: 'Mill Street Bridge',
      offsetM: 4500,
      lengthM: 190,
      laneCount: 2,
      speedLimitKph: 40,
    },
  ],
});

export const TUNNEL_ROUTE = createRoute({
  mainRoadName: 'North Road',
  durationS: 1260,
  corners: [
    [0, 0],
    [0, 6000],
    [5000, 6000],
    [5000, 5000],
  ],
  viaOffsetsM: [700, 5000, 10000],
  features: [{ type: 'tunnel', name: 'North Road', offsetM: 8000, lengthM: 400 }],
});

export const FIXED_LOOPS = [
  { name: 'Mill Street Bridge', lengthM: 120, sideM: 1000, durationS: 540 },
  { name: 'North Road Bridge', lengthM: 380, sideM: 1600, durationS: 720 },
].map(({ name, lengthM, sideM, durationS }) =>
  createRoute({
    mainRoadName: 'Orchard Lane',
    durationS,
    corners: [
      [0, 0],
      [0, sideM],
      [sideM, sideM],
      [sideM, 0],
      [0, 0],
    ],
    viaOffsetsM: [sideM, 3 * sideM],
    features: [{ type: 'bridge', name, offsetM: 1.5 * sideM, lengthM }],
  }),
);
