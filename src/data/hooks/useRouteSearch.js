import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { splitPlaceLabel } from '../../domain/places';
import { buildRouteOptions } from '../../domain/routeOptions';
import { listWaypoints } from '../../domain/routePlan';
import { useApiClient } from '../api/useApiClient';
import { queryKeys } from '../queryKeys';
import { useWaypointResolver } from './useWaypointResolver';

/**
 * Searches only when `searchRoutes` is called. That resolves to the routes, or to undefined
 * when the search fails or a change of plan cancels it.
 * @param {import('../../domain/routePlan').RoutePlan} plan
 */
export function useRouteSearch(plan) {
  const { t } = useTranslation('routes');
  const api = useApiClient();
  const resolveWaypoint = useWaypointResolver();

  async function fetchRoutes({ signal }) {
    const waypoints = await Promise.all(listWaypoints(plan).map(resolveWaypoint));
    const body = {
      origin: waypoints[0],
      stops: waypoints.slice(1, -1),
      destination: waypoints.at(-1),
      ...plan.avoidance,
    };
    const { routes, ...places } = (await api.POST('/routes/search', { body, signal })).data;
    const name = t('names.trip', splitPlaceLabel(places.destination.label));
    const trip = { ...places, avoidance: plan.avoidance, isLoop: false };
    return buildRouteOptions(routes, trip, () => name);
  }

  const { error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.routeSearch(plan),
    queryFn: fetchRoutes,
    enabled: false,
    gcTime: 0,
  });

  async function searchRoutes() {
    const { data, isSuccess } = await refetch();
    return isSuccess ? data : undefined;
  }

  return { error, isSearching: isFetching, searchRoutes };
}
