import { useMemo } from 'react';

import { HOUR_MS } from '@/api/queryClient';
import type { TripSummary } from '@/api/schema';
import { useFlightStatuses } from '@/api/useFlightStatus';
import type { StatusFields } from '@/features/flight-status';
import { useClockValue } from '@/hooks/useClockValue';

import { useStoredTrips, useTripList } from '../api';
import { applyLiveDates, applyStatuses, listLiveFlightKeys, type TripDates } from '../liveSegments';
import type { OwnedSegment, Segment } from '../segments';
import { listLiveTripIds } from '../tripSummary';

const NO_SEGMENTS: Segment[] = [];

/** Returns the start of the hour in epoch milliseconds, so that its caller renders once an hour. */
export function useCurrentHour(): number {
  return useClockValue(now => now - (now % HOUR_MS));
}

/** Returns `segments` with the live, or offline the last known, status applied to each flight. */
export function useLiveSegments<Item extends Segment>(segments: Item[]): (Item & StatusFields)[] {
  const statuses = useFlightStatuses(listLiveFlightKeys(segments, useCurrentHour()));
  return useMemo(() => applyStatuses(segments, statuses), [segments, statuses]);
}

/** The result is for display only: an edit must start from the booked times. */
export function useLiveTrip<Trip extends TripDates & { segments: Segment[] }>(
  trip: Trip | undefined,
): Trip | undefined {
  const segments = useLiveSegments(trip?.segments ?? NO_SEGMENTS);
  return useMemo(() => trip && applyLiveDates({ ...trip, segments }, segments), [trip, segments]);
}

/** Returns the live segments of all upcoming and just ended trips, trip by trip. */
export function useUpcomingSegments(): (OwnedSegment & StatusFields)[] {
  const now = useCurrentHour();
  const summaries = useTripList().data?.trips ?? [];
  const trips = useStoredTrips(listLiveTripIds(summaries, now));
  return useLiveSegments(useMemo(() => trips.flatMap(trip => trip.segments), [trips]));
}

/** Returns `trips` with the dates of their live segments. An older trip keeps its booked dates. */
export function useLiveSummaries(trips: TripSummary[] | undefined): TripSummary[] | undefined {
  const segments = useUpcomingSegments();
  return trips?.map(trip =>
    applyLiveDates(
      trip,
      segments.filter(segment => segment.tripId === trip.id),
    ),
  );
}
