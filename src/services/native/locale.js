import { getCountry, uses24HourClock } from 'react-native-localize';

/** @returns {import('../types').LocaleService} */
export function createLocaleService() {
  return { getRegion: getCountry, uses24HourClock };
}
