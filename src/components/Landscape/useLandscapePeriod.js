import { getDayPeriod } from '../../domain/dayPeriod';
import { useNow } from '../../hooks/useNow';
import { useTimeZone } from '../../hooks/useTimeZone';

/** Returns the time of day that the landscape of situation shows. */
export function useLandscapePeriod(situation) {
  const now = useNow();
  const timeZone = useTimeZone();
  return situation === 'night' ? 'evening' : getDayPeriod(now, timeZone);
}
