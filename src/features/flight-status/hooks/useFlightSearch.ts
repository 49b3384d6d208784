import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import type { RouteInput } from '@/api/operations';
import { storeFlightStatus } from '@/api/useFlightStatus';

export type FlightQuery = RouteInput<'get', '/flight-statuses/search'>['query'];

/** Returns one match per leg, earliest first. Null searches for nothing. */
export function useFlightSearch(query: FlightQuery | null) {
  const api = useApi();
  return useQuery({
    queryKey: ['flightSearch', query],
    queryFn: query
      ? async ({ client, signal }) => {
          const matches = await api.get('/flight-statuses/search', { query, signal });
          matches.forEach(match => storeFlightStatus(client, match));
          return matches;
        }
      : skipToken,
    refetchOnWindowFocus: false,
  });
}
