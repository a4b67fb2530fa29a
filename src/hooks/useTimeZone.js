import { createContext, useContext } from 'react';
import { useServices } from '../services/ServicesContext';
import { useNow } from './useNow';

const TimeZoneContext = createContext(null);

/** Reads the phone's time zone whenever useNow refreshes. A read is too slow for every list row. */
export function TimeZoneProvider({ children }) {
  const { locale } = useServices();
  useNow();

  return <TimeZoneContext value={locale.getTimeZone()}>{children}</TimeZoneContext>;
}

/** Returns the phone's IANA time zone. Date in Hermes keeps the previous one until a restart. */
export function useTimeZone() {
  return useContext(TimeZoneContext);
}
