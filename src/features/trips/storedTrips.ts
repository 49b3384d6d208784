/** Reads and refreshes the persisted trips without React, for the widgets and the background task. */
import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { loadPersistedQuery } from '@/api/persistedQueries';
import type { FlightStatus, TripDetail, TripList } from '@/api/schema';
import { getAccountId } from '@/api/session';
import {
  buildStatusKey,
  fetchFlightStatuses,
  storeFlightStatus,
  type StatusesByKey,
} from '@/api/useFlightStatus';
import type { StatusFields } from '@/features/flight-status';

import { buildTripsKey, storeTripDetails } from './api';
import { applyStatuses, listLiveFlightKeys } from './liveSegments';
import type { OwnedSegment } from './segments';
import { listLiveTripIds } from './tripSummary';

export interface StoredSegments {
  /** The segments of all upcoming and just ended trips, with the last known status of each flight. */
  segments: (OwnedSegment & StatusFields)[];
  /** In epoch milliseconds. */
  storedAt: number;
}

/** Returns null if the account's trips have never reached this phone. */
export async function loadStoredSegments(
  queryClient: QueryClient,
  accountId: string,
): Promise<StoredSegments | null> {
  const list = await loadPersistedQuery<Pick<TripList, 'trips'>>(
    queryClient,
    buildTripsKey(accountId, 'list'),
  );
  if (!list) {
    return null;
  }
  const segments: OwnedSegment[] = [];
  for (const id of listLiveTripIds(list.data.trips, Date.now())) {
    const trip = await loadPersistedQuery<TripDetail>(queryClient, buildTripsKey(accountId, 'detail', id));
    segments.push(...(trip?.data.segments ?? []));
  }
  const statuses: StatusesByKey = {};
  for (const flightKey of listLiveFlightKeys(segments, Date.now())) {
    const status = await loadPersistedQuery<FlightStatus | null>(
      queryClient,
      buildStatusKey(accountId, flightKey),
    );
    statuses[flightKey] = status?.data ?? undefined;
  }
  return { segments: applyStatuses(segments, statuses), storedAt: list.updatedAt };
}

/** Stores the trips and their flight statuses, except for a response that arrives after sign-out. */
export async function refreshStoredTrips(api: ApiClient, queryClient: QueryClient): Promise<void> {
  const accountId = getAccountId();
  const { upcomingTrips, ...list } = await api.get('/trips', {});
  if (accountId !== getAccountId()) {
    return;
  }
  queryClient.setQueryData(buildTripsKey(accountId, 'list'), list);
  await storeTripDetails(queryClient, accountId, list.trips, upcomingTrips);

  const segments = upcomingTrips.flatMap(trip => trip.segments);
  const statuses = await fetchFlightStatuses(api, listLiveFlightKeys(segments, Date.now()));
  for (const [flightKey, status] of Object.entries(statuses)) {
    if (status && accountId === getAccountId()) {
      storeFlightStatus(queryClient, { flightKey, status });
    }
  }
}
