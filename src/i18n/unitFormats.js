import { convertDuration, convertLength, convertSpeed } from '../domain/units';

/** Returns formatters for lengths, speeds and durations in unitSystem. */
export function createUnitFormats({ t, unitSystem }) {
  const formatQuantity = ({ value, unit }) =>
    t('routes:quantity', { value, unit: t(`routes:units.${unit}`) });

  return {
    unitSystem,
    formatLength: lengthM => formatQuantity(convertLength(lengthM, unitSystem)),
    formatSpeed: speedKph => formatQuantity(convertSpeed(speedKph, unitSystem)),
    formatDuration: durationS => convertDuration(durationS).map(formatQuantity).join(' '),
    formatMinutes: durationS => formatQuantity({ value: Math.round(durationS / 60), unit: 'min' }),
  };
}

/** Joins the non-empty facts into one line: "18 min · 7.1 mi". */
export function joinFacts(facts) {
  return facts.filter(Boolean).join(' · ');
}
