import { toggleAvoidedFeature } from './avoidance';

it('keeps the avoided features in a fixed order', () => {
  const avoidance = toggleAvoidedFeature({ avoidedFeatures: ['merge'] }, 'highway');

  expect(avoidance.avoidedFeatures).toEqual(['highway', 'merge']);
});

it('keeps minAvoidedLengthM while a bridge or tunnel is avoided', () => {
  const avoidance = { avoidedFeatures: ['bridge', 'tunnel'], minAvoidedLengthM: 150 };

  expect(toggleAvoidedFeature(avoidance, 'bridge').minAvoidedLengthM).toBe(150);
});

it('drops minAvoidedLengthM with the last bridge or tunnel', () => {
  const avoidance = { avoidedFeatures: ['highway', 'bridge'], minAvoidedLengthM: 150 };

  expect(toggleAvoidedFeature(avoidance, 'bridge')).toEqual({ avoidedFeatures: ['highway'] });
});
