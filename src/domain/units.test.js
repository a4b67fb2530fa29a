import {
  convertDuration,
  convertLength,
  convertSpeed,
  getUnitSystem,
  listTopSpeedsKph,
} from './units';

const formatQuantity = ({ value, unit }) => `${value} ${unit}`;

it.each([
  ['US', 'system', 260, '850 ft'],
  ['US', 'system', 300, '0.2 mi'],
  ['US', 'metric', 260, '260 m'],
  ['GB', 'system', 260, '280 yd'],
  ['GB', 'system', 11_400, '7.1 mi'],
  ['MT', 'system', 3, '10 m'],
  ['MT', 'system', 990, '1 km'],
  ['MT', 'system', 86_400, '86 km'],
  ['MT', 'imperial', 11_400, '7.1 mi'],
])('in region %s with setting %s, %i m is %s', (region, distanceUnit, lengthM, expected) => {
  expect(formatQuantity(convertLength(lengthM, getUnitSystem(region, distanceUnit)))).toBe(
    expected,
  );
});

it.each([
  [1, '5 sec'],
  [21, '20 sec'],
  [58, '1 min'],
  [1080, '18 min'],
  [3590, '1 hr'],
  [3900, '1 hr 5 min'],
])('rounds %i s to %s', (durationS, expected) => {
  expect(convertDuration(durationS).map(formatQuantity).join(' ')).toBe(expected);
});

it('shows a limit that was mapped in mph as it is signed', () => {
  const signedLimits = [15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 65, 70, 75, 80];
  const unitSystem = getUnitSystem('US', 'system');

  const shownLimits = signedLimits.map(
    mph => convertSpeed(Math.round(mph * 1.609344), unitSystem).value,
  );

  expect(shownLimits).toEqual(signedLimits);
});

it('rounds top speeds up, so that a road signed at one is allowed', () => {
  expect(listTopSpeedsKph(getUnitSystem('US', 'system'))).toEqual([41, 57, 73, 89]);
});
