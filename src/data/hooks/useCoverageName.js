import { useQuery } from '@tanstack/react-query';
import { useApiClient } from '../api/useApiClient';
import { queryKeys } from '../queryKeys';

const STALE_TIME_MS = 60 * 60 * 1000;

/** Returns the name of the area that the server's map covers, once it is known. */
export function useCoverageName({ isEnabled }) {
  const api = useApiClient();

  return useQuery({
    queryKey: queryKeys.coverage,
    queryFn: async ({ signal }) => (await api.GET('/coverage', { signal })).data,
    enabled: isEnabled,
    staleTime: STALE_TIME_MS,
  }).data?.name;
}
