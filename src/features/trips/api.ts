import {
  skipToken,
  useMutation,
  useQueries,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import type { ApiClient } from '@/api/client';
import { buildPersistedKey, removePersistedQueries } from '@/api/persistedQueries';
import type { MergeSuggestion, TripDetail, TripSummary } from '@/api/schema';
import { getAccountId, useAccountId, useIsSignedIn } from '@/api/session';
import { useTopic } from '@/api/useTopic';
import { showErrorToast } from '@/components/common';
import { prefetchGuides } from '@/features/airport-guide';

/** Without `parts`, the prefix of every query about the account's trips. */
export function buildTripsKey(accountId: string | null, ...parts: string[]): QueryKey {
  return buildPersistedKey(accountId, 'trips', ...parts);
}

function listUpcomingAirportCodes(trips: TripDetail[]): string[] {
  return trips
    .flatMap(trip => trip.segments)
    .filter(segment => segment.kind === 'flight' && Date.parse(segment.endAt) > Date.now())
    .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt))
    .flatMap(flight => [flight.startLocation.code, flight.endLocation.code])
    .filter(code => code !== null);
}

/** Stores each of `upcomingTrips` for offline use, and removes the stored trips that are not in `allTrips`. */
export async function storeTripDetails(
  queryClient: QueryClient,
  accountId: string | null,
  allTrips: TripSummary[],
  upcomingTrips: TripDetail[],
): Promise<void> {
  upcomingTrips.forEach(trip => queryClient.setQueryData(buildTripsKey(accountId, 'detail', trip.id), trip));
  const tripIds = new Set<unknown>(allTrips.map(trip => trip.id));
  await removePersistedQueries(
    queryClient,
    buildTripsKey(accountId, 'detail'),
    key => !tripIds.has(key[key.length - 1]),
  );
}

export function useTripList() {
  const api = useApi();
  const accountId = useAccountId();
  return useQuery({
    queryKey: buildTripsKey(accountId, 'list'),
    enabled: useIsSignedIn() && accountId !== null,
    async queryFn({ client, signal }) {
      const { upcomingTrips, ...list } = await api.get('/trips', { signal });
      await storeTripDetails(client, accountId, list.trips, upcomingTrips);
      // Not awaited, so that the list does not wait for the maps.
      prefetchGuides(client, api, listUpcomingAirportCodes(upcomingTrips));
      return list;
    },
  });
}

export function useTrip(tripId: string | undefined) {
  const api = useApi();
  const accountId = useAccountId();
  return useQuery({
    queryKey: tripId ? buildTripsKey(accountId, 'detail', tripId) : ['noTrip'],
    enabled: useIsSignedIn() && accountId !== null,
    queryFn: tripId ? ({ signal }) => api.get('/trips/{tripId}', { path: { tripId }, signal }) : skipToken,
  });
}

/** Returns those of `tripIds` that `useTripList` or `useTrip` has stored. Sends no request. */
export function useStoredTrips(tripIds: string[]): TripDetail[] {
  const api = useApi();
  const accountId = useAccountId();
  return useQueries({
    queries: tripIds.map(tripId => ({
      queryKey: buildTripsKey(accountId, 'detail', tripId),
      // A query refetches with the options of its latest observer, even a disabled one.
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        api.get('/trips/{tripId}', { path: { tripId }, signal }),
      enabled: false,
    })),
    combine: results => results.flatMap(({ data }) => data ?? []),
  });
}

/** Not persisted, so that a revoked link leaves nothing on the viewer's phone. */
export function useSharedTrip(token: string) {
  const api = useApi();
  const query = useQuery({
    queryKey: ['sharedTrip', token],
    queryFn: ({ signal }) => api.get('/shared-trips/{token}', { path: { token }, signal }),
    staleTime: 0,
  });
  useTopic('trip', token, {
    onEvent: event => event.type === 'tripsChanged' && query.refetch(),
    onResync: query.refetch,
  });
  return query;
}

export function useInvalidateTrips(): () => void {
  const queryClient = useQueryClient();
  const accountId = useAccountId();
  return () => {
    queryClient.invalidateQueries({ queryKey: buildTripsKey(accountId) });
  };
}

/** A request that can change any of the user's trips. A failure is shown as a toast unless `onError` is given. */
export function useTripsMutation<Result, Input = void>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>,
  onError: (error: Error) => void = showErrorToast,
) {
  const api = useApi();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess: useInvalidateTrips(),
    onError,
  });
}

/** Like `useTripsMutation`, for a request that returns the changed trip, which is then shown at once. */
export function useTripUpdate<Input = void>(
  sendRequest: (api: ApiClient, input: Input) => Promise<TripDetail>,
  onError?: (error: Error) => void,
) {
  const queryClient = useQueryClient();
  return useTripsMutation(async (api, input: Input) => {
    const accountId = getAccountId();
    const trip = await sendRequest(api, input);
    // A response that arrives after sign-out must not be stored.
    if (accountId === getAccountId()) {
      queryClient.setQueryData(buildTripsKey(accountId, 'detail', trip.id), trip);
    }
    return trip;
  }, onError);
}

export function useMergeTrips() {
  return useTripUpdate((api, { tripId, otherTripId }: MergeSuggestion) =>
    api.post('/trips/{tripId}/merge', { path: { tripId }, body: { otherTripId } }),
  );
}
