import fc from 'fast-check';
import { createSampleRoute } from '../../dev/sampleData/sampleRoutes';
import { formatWaypoints, getUrlParameters } from '../../dev/testing/navigatorLinks';
import {
  buildNavigatorUrl,
  buildStreetViewUrl,
  hasUnsupportedAvoidance,
  hasViaPointOverflow,
} from './navigatorUrl';

const createPoint = offsetM => ({ lat: -40 + offsetM / 1000, lng: -170.123456, offsetM });
const formatOffsets = offsetsM => formatWaypoints(...offsetsM.map(createPoint));

function createRoute(stopOffsetsM, viaOffsetsM, fields) {
  return createSampleRoute({
    stops: stopOffsetsM.map(createPoint).map(({ lat, lng }) => ({ label: 'A&B|C', lat, lng })),
    features: stopOffsetsM.map(offsetM => ({ type: 'stop', offsetM })),
    viaPoints: viaOffsetsM.map(createPoint),
    ...fields,
  });
}

function buildParameters(route, hasViaPoints) {
  return getUrlParameters(buildNavigatorUrl(route, { hasViaPoints }));
}

it('builds a driving link from coordinates alone', () => {
  const route = createRoute([], [], {
    origin: { lat: 1, lng: 2 },
    destination: { lat: 3, lng: -4 },
  });

  expect(buildNavigatorUrl(route, { hasViaPoints: true })).toBe(
    'https://www.google.com/maps/dir/?api=1&origin=1.000000%2C2.000000' +
      '&destination=3.000000%2C-4.000000&travelmode=driving&dir_action=navigate',
  );
});

it('orders stops and via points as they are driven', () => {
  const { waypoints } = buildParameters(createRoute([200, 400], [100, 300, 500]), true);

  expect(waypoints).toBe(formatOffsets([100, 200, 300, 400, 500]));
});

it('leaves the via points out on request', () => {
  expect(buildParameters(createRoute([200], [100]), false).waypoints).toBe(formatOffsets([200]));
});

it('always gives a loop its via points', () => {
  const loop = createRoute([], [100, 300], { isLoop: true });

  expect(buildParameters(loop, false).waypoints).toBe(formatOffsets([100, 300]));
});

it('passes on the avoidances that Google Maps supports', () => {
  const avoidance = { avoidedFeatures: ['highway', 'bridge', 'toll', 'ferry'] };

  expect(buildParameters(createRoute([], [], { avoidance }), false).avoid).toBe(
    'highways,tolls,ferries',
  );
});

it('keeps every stop and at most nine distinct waypoints, and reports an overflow', () => {
  fc.assert(
    fc.property(fc.nat(8), fc.nat(30), (stopCount, viaCount) => {
      const stopOffsetsM = Array.from({ length: stopCount }, (_, index) => 300 * index + 50);
      const route = createRoute(
        stopOffsetsM,
        Array.from({ length: viaCount }, (_, index) => 100 * index),
      );

      const waypoints = buildParameters(route, true).waypoints?.split('|') ?? [];

      expect(new Set(waypoints).size).toBe(Math.min(9, stopCount + viaCount));
      expect(waypoints).toEqual(
        expect.arrayContaining(route.stops.map(stop => formatWaypoints(stop))),
      );
      expect(hasViaPointOverflow(route)).toBe(waypoints.length < stopCount + viaCount);
    }),
    { seed: 1 },
  );
});

it.each([
  [{ avoidedFeatures: ['highway', 'toll', 'ferry'] }, false],
  [{ avoidedFeatures: ['bridge'] }, true],
  [{ avoidedFeatures: [], maxSpeedKph: 50 }, true],
])('reports %j as unsupported: %s', (avoidance, expected) => {
  expect(hasUnsupportedAvoidance(avoidance)).toBe(expected);
});

it('builds a Street View link, also when heading north', () => {
  expect(buildStreetViewUrl({ lat: 1, lng: 2 }, 0)).toBe(
    'https://www.google.com/maps/@?api=1&map_action=pano&viewpoint=1.000000%2C2.000000&heading=0',
  );
});
