import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { buildPersistedKey } from './persistedQueries';
import { MINUTE_MS } from './queryClient';
import type { FlightStatus } from './schema';
import { useAccountId } from './session';
import { useTopic } from './useTopic';

/** The server polls a flight that nobody follows only while it is being read. */
const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Returns the live status of a flight, or its last known one offline. Null while it has none. */
export function useFlightStatus(flightKey: string | null | undefined): FlightStatus | null {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = buildPersistedKey(useAccountId(), 'flightStatus', flightKey ?? '');

  // A response can arrive after the event that superseded it.
  function selectNewerStatus(status: FlightStatus | undefined): FlightStatus | null {
    const cachedStatus = queryClient.getQueryData<FlightStatus | null>(queryKey) ?? null;
    return status && status.revision >= (cachedStatus?.revision ?? 0) ? status : cachedStatus;
  }

  const { data } = useQuery({
    queryKey,
    queryFn: flightKey
      ? async ({ signal }) => {
          const { statuses } = await api.get('/flight-statuses', {
            query: { flightKeys: flightKey },
            signal,
          });
          return selectNewerStatus(statuses[flightKey]);
        }
      : skipToken,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  useTopic('flight', flightKey ?? null, {
    onEvent(event) {
      if (event.type === 'flightStatus') {
        queryClient.setQueryData(queryKey, selectNewerStatus(event.status));
      }
    },
    onResync: () => queryClient.invalidateQueries({ queryKey }),
  });

  return data ?? null;
}
