import { useMutation, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import { buildPersistedKey } from '@/api/persistedQueries';
import type { TrackedFlight } from '@/api/schema';
import { useAccountId, useIsSignedIn } from '@/api/session';
import { storeFlightStatus } from '@/api/useFlightStatus';
import { showErrorToast } from '@/components/common';

function useTrackedKey(): QueryKey {
  return buildPersistedKey(useAccountId(), 'trackedFlights');
}

function useRefetchTrackedFlights(): () => Promise<void> {
  const queryClient = useQueryClient();
  const queryKey = useTrackedKey();
  return () => queryClient.invalidateQueries({ queryKey });
}

export function useTrackedFlights() {
  const api = useApi();
  const accountId = useAccountId();
  return useQuery({
    queryKey: useTrackedKey(),
    enabled: useIsSignedIn() && accountId !== null,
    async queryFn({ client, signal }) {
      const trackedFlights = await api.get('/tracked-flights', { signal });
      trackedFlights.forEach(trackedFlight => storeFlightStatus(client, trackedFlight));
      return trackedFlights;
    },
  });
}

/** Follows a flight, or changes the label of a followed one. */
export function useTrackFlight() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Pick<TrackedFlight, 'flightKey' | 'label'>) => api.post('/tracked-flights', { body }),
    onSuccess: useRefetchTrackedFlights(),
  });
}

export function useUntrackFlight() {
  const api = useApi();
  return useMutation({
    mutationFn: (trackedFlightId: string) =>
      api.delete('/tracked-flights/{trackedFlightId}', { path: { trackedFlightId } }),
    onSettled: useRefetchTrackedFlights(),
    onError: showErrorToast,
  });
}
