import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';

import { useApi } from '@/api/ApiContext';
import { useCurrency } from '@/api/currency';
import { HOUR_MS } from '@/api/queryClient';
import type { Search } from '@/api/schema';
import { useIsSignedIn } from '@/api/session';
import { buildSearchRequest, type SearchCriteria } from '@/features/search';
import { useNow } from '@/hooks/useNow';

import { appendPage, areResultsStale, type SearchResults } from '../searchResults';

export const SEARCH_RESULTS_KEY = 'searchResults';

const RESULTS_CACHE_TIME_MS = HOUR_MS;
const STALE_CHECK_INTERVAL_MS = 15_000;

/**
 * Runs the search and updates `results` as each provider answers. `startedSearch` is the server's response to
 * the form that was just submitted: it replaces any cached results and saves one request.
 */
export function useSearchResults(criteria: SearchCriteria, startedSearch?: Search) {
  const api = useApi();
  const isSignedIn = useIsSignedIn();
  const currency = useCurrency();
  const now = useNow(STALE_CHECK_INTERVAL_MS);
  const unreadSearchRef = useRef(startedSearch);
  const request = { ...buildSearchRequest(criteria), currency };

  const query = useQuery<SearchResults>({
    queryKey: [SEARCH_RESULTS_KEY, { request, isSignedIn }],
    queryFn: async ({ client, queryKey, signal }) => {
      const search = unreadSearchRef.current ?? (await api.post('/searches', { body: request, signal }));
      unreadSearchRef.current = undefined;
      let results: SearchResults | undefined;
      do {
        const page = await api.get('/offers', {
          query: { queryId: search.id, cursor: results?.cursor },
          signal,
        });
        results = appendPage(search, results, page);
        client.setQueryData(queryKey, results);
      } while (!results.isComplete);
      return results;
    },
    // An interrupted search resumes by itself; complete results change only when the user asks.
    staleTime: ({ state }) => (state.data?.isComplete ? Infinity : 0),
    refetchOnMount: startedSearch ? 'always' : true,
    gcTime: RESULTS_CACHE_TIME_MS,
    // Comparing thousands of offers on every page costs more than the renders that it would save.
    structuralSharing: false,
  });

  return {
    results: query.data,
    error: query.isFetching ? null : query.error,
    isStale: query.data !== undefined && areResultsStale(query.data, now),
    isRefreshing: query.isFetching && query.data?.isComplete === true,
    refresh: () => query.refetch(),
  };
}
