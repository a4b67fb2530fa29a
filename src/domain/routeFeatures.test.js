import {
  findLongestStretchWithoutExit,
  getTopLimitKph,
  listDrawnFeatures,
  summarizeFeatures,
  summarizeUnavoidableFeatures,
} from './routeFeatures';

const SPEED_MPS = 10;
const METERS_PER_DEGREE = 110_574;

function createFeature(type, offsetM, lengthM = 0) {
  return {
    type,
    offsetM,
    lengthM,
    offsetS: offsetM / SPEED_MPS,
    durationS: lengthM / SPEED_MPS,
  };
}

const listTypes = items => items.map(({ type }) => type);

const features = [
  createFeature('bridge', 100, 200),
  createFeature('parking', 500),
  createFeature('highway', 1000, 9000),
  createFeature('toll', 1000, 9500),
  createFeature('highwayExit', 3000),
  createFeature('bridge', 4000, 600),
  createFeature('highwayExit', 8000),
];

describe('summarizeFeatures', () => {
  it('totals the features of one type', () => {
    expect(summarizeFeatures({ features, flags: [] }, [])).toContainEqual(
      expect.objectContaining({ type: 'bridge', count: 2, durationS: 80, maxDurationS: 60 }),
    );
  });

  it('puts the types that match a situation first', () => {
    const summaries = summarizeFeatures({ features, flags: [] }, ['bridges']);

    expect(listTypes(summaries)).toEqual(['bridge', 'highway', 'toll']);
  });

  it.each([
    ['the same bridge from its far end', 300, true],
    ['another bridge of the same length', 2000, false],
  ])('tells whether %s is a return crossing', (_, secondOffsetM, isReturnCrossing) => {
    const bridges = [100, secondOffsetM].map(offsetM => ({
      ...createFeature('bridge', offsetM, 200),
      lat: offsetM / METERS_PER_DEGREE,
      lng: 0,
    }));

    expect(summarizeFeatures({ features: bridges, flags: [] }, [])).toMatchObject([
      { isReturnCrossing },
    ]);
  });

  it('includes a flag that has no feature', () => {
    expect(listTypes(summarizeFeatures({ features: [], flags: ['ferry'] }, []))).toEqual(['ferry']);
  });
});

it('measures what could not be avoided', () => {
  expect(summarizeUnavoidableFeatures({ features, unavoidableFeatures: ['bridge'] })).toMatchObject(
    [{ type: 'bridge', count: 2, lengthM: 800 }],
  );
});

it('gives the top limit of a route without a highway', () => {
  expect(getTopLimitKph({ features: [], maxSpeedLimitKph: 40 })).toBe(40);
});

it('withholds the top limit when a highway has no mapped limit', () => {
  expect(getTopLimitKph({ features, maxSpeedLimitKph: 40 })).toBeUndefined();
});

it('draws bridges and tolls above their highway', () => {
  expect(listTypes(listDrawnFeatures({ features }))).toEqual([
    'highway',
    'bridge',
    'bridge',
    'toll',
  ]);
});

it('draws a short bridge above a junction beside it', () => {
  const neighbors = [createFeature('bridge', 100, 40), createFeature('roundabout', 200, 20)];

  expect(listTypes(listDrawnFeatures({ features: neighbors }))).toEqual(['roundabout', 'bridge']);
});

describe('findLongestStretchWithoutExit', () => {
  it('finds the longest gap between exits', () => {
    expect(findLongestStretchWithoutExit(features)).toMatchObject({
      offsetM: 3000,
      lengthM: 5000,
      durationS: 500,
    });
  });

  it('takes a whole highway that has no exit', () => {
    const highway = createFeature('highway', 1000, 2000);

    expect(findLongestStretchWithoutExit([highway])).toEqual(highway);
  });

  it('counts a long tunnel', () => {
    const tunnel = createFeature('tunnel', 20_000, 6000);

    expect(findLongestStretchWithoutExit([...features, tunnel])).toEqual(tunnel);
  });

  it('ignores a short bridge', () => {
    expect(findLongestStretchWithoutExit([createFeature('bridge', 100, 200)])).toBeUndefined();
  });
});
