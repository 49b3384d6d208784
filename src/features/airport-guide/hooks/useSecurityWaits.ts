import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import { buildPersistedKey } from '@/api/persistedQueries';
import { MINUTE_MS } from '@/api/queryClient';
import type { SecurityWait } from '@/api/schema';
import { useNow } from '@/hooks/useNow';

import { selectTerminalWait } from '../securityWaits';

const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

/** Sends no request while `iata` is null. */
export function useSecurityWaits(iata: string | null) {
  const api = useApi();
  return useQuery({
    queryKey: iata ? buildPersistedKey(null, 'securityWaits', iata) : ['noSecurityWaits'],
    queryFn: iata
      ? ({ signal }) => api.get('/airports/{iata}/security-waits', { path: { iata }, signal })
      : skipToken,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

/** Returns the longest current wait at `terminal`, or at the whole airport without one. */
export function useSecurityWait(iata: string | null, terminal?: string | null): SecurityWait | undefined {
  return selectTerminalWait(useSecurityWaits(iata).data ?? [], terminal, useNow(MINUTE_MS));
}
