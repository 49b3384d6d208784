import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import type { CheckedTrip } from '@/api/schema';
import { useAccountId, useIsSignedIn } from '@/api/session';
import { showErrorToast } from '@/components/common';

import { buildTripsKey } from '../api';

/** The checks of all upcoming trips, or offline the last known ones. */
export function useTripChecks() {
  const api = useApi();
  const accountId = useAccountId();
  return useQuery({
    queryKey: buildTripsKey(accountId, 'checks'),
    enabled: useIsSignedIn() && accountId !== null,
    queryFn: ({ signal }) => api.get('/trip-checks', { signal }),
  });
}

export function useDismissCheck(tripId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = buildTripsKey(useAccountId(), 'checks');
  return useMutation({
    mutationFn: (key: string) =>
      api.post('/trips/{tripId}/dismissed-checks', { path: { tripId }, body: { key } }),
    onSuccess: (_, key) =>
      queryClient.setQueryData<CheckedTrip[]>(queryKey, trips =>
        trips?.map(trip =>
          trip.tripId === tripId ? { tripId, checks: trip.checks.filter(check => check.key !== key) } : trip,
        ),
      ),
    onError: showErrorToast,
  });
}
