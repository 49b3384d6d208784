import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import { buildPersistedKey } from '@/api/persistedQueries';
import { MINUTE_MS } from '@/api/queryClient';
import type { SecurityWait } from '@/api/schema';
import { useNow } from '@/hooks/useNow';

import { selectTerminalWait } from '../securityWaits';

const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

export function useSecurityWaits(iata: string) {
  const api = useApi();
  return useQuery({
    queryKey: buildPersistedKey(null, 'securityWaits', iata),
    queryFn: ({ signal }) => api.get('/airports/{iata}/security-waits', { path: { iata }, signal }),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

/** Returns the longest current wait at `terminal`, or at the whole airport without one. */
export function useSecurityWait(iata: string, terminal?: string | null): SecurityWait | undefined {
  return selectTerminalWait(useSecurityWaits(iata).data ?? [], terminal, useNow(MINUTE_MS));
}
