import { useSelector } from 'react-redux';
import { SITUATIONS } from '../../domain/situations';
import { selectSituations } from '../../store/ladderSelectors';

/** Returns all situations: firstSituation if given, then the user's, then the rest. */
export function useOrderedSituations(firstSituation) {
  const userSituations = useSelector(selectSituations);

  return [...new Set([firstSituation, ...userSituations, ...SITUATIONS])].filter(Boolean);
}
