import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { useApiClient } from '../api/useApiClient';
import { queryKeys } from '../queryKeys';

const DEBOUNCE_MS = 200;

/**
 * Suggests places for query; an empty query sends nothing. The previous places stay
 * while `isLoading`, so that the list does not flicker between keystrokes.
 */
export function usePlaceSearch(query, biasLocation) {
  const api = useApiClient();
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  const body = { query: debouncedQuery, biasLocation };
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.placeSearch(body),
    queryFn: async ({ signal }) => (await api.POST('/places/search', { body, signal })).data,
    enabled: debouncedQuery !== '',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    refetchOnReconnect: false,
  });

  return {
    places: data?.places ?? [],
    error,
    isLoading: isFetching || query !== debouncedQuery,
    retrySearch: refetch,
  };
}
