import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import { HOUR_MS } from '@/api/queryClient';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import type { SearchKind } from '../criteria';

const TYPING_DEBOUNCE_MS = 120;
const LOCATIONS_STALE_TIME_MS = 24 * HOUR_MS;

export function useLocationSearch(text: string, kind: SearchKind) {
  const api = useApi();
  const query = useDebouncedValue(text.trim(), TYPING_DEBOUNCE_MS);
  return useQuery({
    queryKey: ['locations', { query, kind }],
    queryFn: ({ signal }) => api.get('/locations', { query: { query, kind }, signal }),
    enabled: query !== '',
    staleTime: LOCATIONS_STALE_TIME_MS,
    placeholderData: keepPreviousData,
  });
}
