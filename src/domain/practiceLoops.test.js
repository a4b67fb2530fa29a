import { FIXED_LOOPS } from '../../dev/fakeServer/fixedRoutes';
import { getLoopLandmark, isNearDuration } from './practiceLoops';

it('names a loop after the feature that it practises', () => {
  expect(getLoopLandmark(FIXED_LOOPS[0], { situation: 'bridges' })).toBe('Mill Street Bridge');
});

it('names a quiet loop after its main road', () => {
  expect(getLoopLandmark(FIXED_LOOPS[0], { situation: 'rain' })).toBe('Orchard Lane');
});

it.each([
  [300, false],
  [800, true],
  [900, false],
])('judges %i s as near ten minutes: %s', (durationS, expected) => {
  expect(isNearDuration({ durationS }, 600)).toBe(expected);
});
