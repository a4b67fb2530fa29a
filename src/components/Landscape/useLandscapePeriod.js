import { getDayPeriod } from '../../domain/dayPeriod';
import { useNow } from '../../hooks/useNow';

/** Returns the time of day that the landscape of situation shows. */
export function useLandscapePeriod(situation) {
  const now = useNow();
  return situation === 'night' ? 'evening' : getDayPeriod(now);
}
