import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { NO_AVOIDANCE } from '../../domain/avoidance';
import { getLoopLandmark } from '../../domain/practiceLoops';
import { buildRouteOptions } from '../../domain/routeOptions';
import { useApiClient } from '../api/useApiClient';
import { queryKeys } from '../queryKeys';
import { useWaypointResolver } from './useWaypointResolver';

const UNPROCESSABLE_STATUS = 422;

/**
 * Searches once per request that has an origin. The previous loops stay while the next ones load.
 * `isRejected` means that the request itself is at fault, so a retry would fail too.
 */
export function usePracticeRoutes(request) {
  const { t } = useTranslation('routes');
  const api = useApiClient();
  const resolveWaypoint = useWaypointResolver();

  function getLoopName(route) {
    const name = getLoopLandmark(route, request);
    return name ? t('names.loop', { name }) : t('names.unnamedLoop');
  }

  async function fetchLoops({ signal }) {
    const body = {
      ...request,
      origin: await resolveWaypoint({ waypoint: request.origin, field: 'origin' }),
    };
    const { origin, routes } = (await api.POST('/routes/practice', { body, signal })).data;
    const trip = { origin, destination: origin, stops: [], avoidance: NO_AVOIDANCE, isLoop: true };
    return buildRouteOptions(routes, trip, getLoopName);
  }

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.practiceRoutes(request),
    queryFn: fetchLoops,
    enabled: request.origin !== null,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    refetchOnReconnect: false,
    gcTime: 0,
  });

  return {
    routes: data,
    error,
    isRejected: error?.status === UNPROCESSABLE_STATUS,
    isSearching: isFetching,
    retrySearch: refetch,
  };
}
