import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import { useCurrency } from '@/api/currency';
import { ApiError } from '@/api/errors';
import type { Search } from '@/api/schema';

import { buildSearchRequest, type SearchCriteria } from '../criteria';
import { addRecentSearch } from '../searchHistoryStore';

/** Starts a search and opens its results. An invalid search stays on the form, with `error` set. */
export function useSubmitSearch() {
  const api = useApi();
  const navigation = useNavigation();
  const currency = useCurrency();

  function openResults(criteria: SearchCriteria, startedSearch?: Search) {
    addRecentSearch(criteria);
    navigation.navigate('Results', { criteria, startedSearch });
  }

  return useMutation({
    mutationFn: (criteria: SearchCriteria) =>
      api.post('/searches', { body: { ...buildSearchRequest(criteria), currency } }),
    onSuccess: (search, criteria) => openResults(criteria, search),
    onError: (error, criteria) => {
      // The results screen may still have this search in its cache.
      if (error instanceof ApiError && error.kind === 'offline') {
        openResults(criteria);
      }
    },
  });
}
