import { BRIDGE_ROUTE, FIXED_PLACES } from '../../dev/fakeServer/fixedRoutes';
import { createRoutePath, getDistanceM } from './routeGeometry';

// The route runs 3 km north, 5 km east and 2 km north.
const path = createRoutePath(BRIDGE_ROUTE);

it('finds the coordinate at an offset', () => {
  expect(getDistanceM(path.getCoordinate(1500), FIXED_PLACES.park)).toBeLessThan(2);
});

it('scales offsets to the distance that the server reports', () => {
  const stretchedPath = createRoutePath({ ...BRIDGE_ROUTE, distanceM: 20_000 });

  expect(getDistanceM(stretchedPath.getCoordinate(3000), FIXED_PLACES.park)).toBeLessThan(2);
});

it('keeps the corners inside a slice', () => {
  expect(path.sliceCoordinates({ offsetM: 2900, lengthM: 200 })).toEqual([
    path.getCoordinate(2900),
    path.coordinates[1],
    path.getCoordinate(3100),
  ]);
});

it('returns a line for a slice that starts at the end of the route', () => {
  expect(path.sliceCoordinates({ offsetM: 10_000, lengthM: 20 })).toHaveLength(2);
});

it.each([
  [0, 0],
  [4000, 90],
  [10_000, 0],
])('heads from offset %i m at %i degrees', (offsetM, expectedHeading) => {
  expect(path.getHeading(offsetM)).toBe(expectedHeading);
});

it('finds the offset nearest to a coordinate beside the route', () => {
  const { lat, lng } = FIXED_PLACES.park;

  expect(path.findNearestOffsetM({ lat, lng: lng - 0.002 })).toBeCloseTo(1500, -1);
});
