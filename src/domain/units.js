const FEET_REGIONS = ['US', 'AS', 'GU', 'MP', 'PR', 'VI', 'LR'];
const YARD_REGIONS = ['GB', 'IM', 'JE', 'GG'];

const METERS_PER_MILE = 1609.344;

const METRIC_UNITS = {
  shortUnit: { name: 'm', lengthM: 1, maxLengthM: 950 },
  longUnit: { name: 'km', lengthM: 1000 },
  speedUnitName: 'kph',
  topSpeeds: [50, 60, 80, 100],
};

const US_UNITS = {
  shortUnit: { name: 'ft', lengthM: 0.3048, maxLengthM: 290 },
  longUnit: { name: 'mi', lengthM: METERS_PER_MILE },
  speedUnitName: 'mph',
  topSpeeds: [25, 35, 45, 55],
};

const BRITISH_UNITS = {
  ...US_UNITS,
  shortUnit: { name: 'yd', lengthM: 0.9144, maxLengthM: 400 },
  topSpeeds: [30, 40, 50, 60],
};

/** @param {'system' | 'metric' | 'imperial'} distanceUnit */
export function getUnitSystem(region, distanceUnit) {
  if (distanceUnit === 'metric') {
    return METRIC_UNITS;
  }
  if (YARD_REGIONS.includes(region)) {
    return BRITISH_UNITS;
  }
  return distanceUnit === 'imperial' || FEET_REGIONS.includes(region) ? US_UNITS : METRIC_UNITS;
}

function roundToStep(value, step) {
  return Math.max(step, Math.round(value / step) * step);
}

/** Returns a rounded {value, unit}, in the short unit for a short length. */
export function convertLength(lengthM, { shortUnit, longUnit }) {
  if (lengthM < shortUnit.maxLengthM) {
    const value = lengthM / shortUnit.lengthM;
    return { value: roundToStep(value, value < 300 ? 10 : 50), unit: shortUnit.name };
  }
  const value = lengthM / longUnit.lengthM;
  return { value: Number(value.toFixed(value < 10 ? 1 : 0)), unit: longUnit.name };
}

/** Returns rounded {value, unit} parts: seconds, minutes, or hours and minutes. */
export function convertDuration(durationS) {
  const seconds = roundToStep(durationS, 5);
  if (seconds < 60) {
    return [{ value: seconds, unit: 'sec' }];
  }
  const minutes = Math.round(durationS / 60);
  return [
    { value: Math.floor(minutes / 60), unit: 'hr' },
    { value: minutes % 60, unit: 'min' },
  ].filter(({ value }) => value > 0);
}

export function convertSpeed(speedKph, { longUnit, speedUnitName }) {
  return { value: Math.round((speedKph * 1000) / longUnit.lengthM), unit: speedUnitName };
}

/** Returns the top speeds on offer. They round up, so that a road signed at one is allowed. */
export function listTopSpeedsKph({ longUnit, topSpeeds }) {
  return topSpeeds.map(speed => Math.ceil((speed * longUnit.lengthM) / 1000));
}
