import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import { useCurrency } from '@/api/currency';
import type { RouteInput } from '@/api/operations';
import { MINUTE_MS } from '@/api/queryClient';

const DESTINATION_FARES_STALE_TIME_MS = 10 * MINUTE_MS;

type DestinationFaresQuery = RouteInput<'get', '/fares/destinations'>['query'];

/** Fetches the lowest fare to every destination, in the user's currency. A null `request` fetches nothing. */
export function useDestinationFares(request: DestinationFaresQuery | null) {
  const api = useApi();
  const currency = useCurrency();
  const query = request && { ...request, currency };
  return useQuery({
    queryKey: ['destinationFares', query],
    queryFn: query ? ({ signal }) => api.get('/fares/destinations', { query, signal }) : skipToken,
    staleTime: DESTINATION_FARES_STALE_TIME_MS,
  });
}
