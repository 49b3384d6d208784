import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import type { RouteInput } from '@/api/operations';
import { MINUTE_MS } from '@/api/queryClient';

const MEET_UP_FARES_STALE_TIME_MS = 10 * MINUTE_MS;

export type MeetUpQuery = RouteInput<'get', '/fares/meet-up'>['query'];

/** Fetches the destinations with the lowest total from several origins. A null `query` fetches nothing. */
export function useMeetUpFares(query: MeetUpQuery | null) {
  const api = useApi();
  return useQuery({
    queryKey: ['meetUpFares', query],
    queryFn: query ? ({ signal }) => api.get('/fares/meet-up', { query, signal }) : skipToken,
    staleTime: MEET_UP_FARES_STALE_TIME_MS,
  });
}
