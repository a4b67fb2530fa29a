import { getCountry, uses24HourClock } from 'react-native-localize';

// Unlike Date, Intl in Hermes asks the platform on every call. On iOS, this call also makes
// Intl accept a name that it would otherwise reject, such as Asia/Kolkata.
function getTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** @returns {import('../types').LocaleService} */
export function createLocaleService() {
  return { getRegion: getCountry, uses24HourClock, getTimeZone };
}
