import { findPlanError } from './routePlan';

const METERS_PER_DEGREE = 110_574;
const createWaypoint = northM => ({ label: 'Place', lat: northM / METERS_PER_DEGREE, lng: 0 });
const origin = createWaypoint(0);

it.each([
  ['a missing start', { origin: null, destination: null }, 'origin_missing'],
  ['a missing destination', { origin, destination: null }, 'destination_missing'],
  ['a destination 49 m away', { origin, destination: createWaypoint(49) }, 'too_close'],
])('rejects %s', (_, plan, expectedCode) => {
  expect(findPlanError(plan).code).toBe(expectedCode);
});

it('accepts a destination 51 m away', () => {
  expect(findPlanError({ origin, destination: createWaypoint(51) })).toBeNull();
});

it('leaves typed text for the server to check', () => {
  expect(findPlanError({ origin, destination: { label: 'Library' } })).toBeNull();
});
