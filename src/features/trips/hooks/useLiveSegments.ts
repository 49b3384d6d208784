import { useMemo } from 'react';

import { HOUR_MS } from '@/api/queryClient';
import { useFlightStatuses } from '@/api/useFlightStatus';
import type { StatusFields } from '@/features/flight-status';
import { useClockValue } from '@/hooks/useClockValue';

import { useStoredTrips, useTripList } from '../api';
import { applyStatuses, listLiveFlightKeys } from '../liveSegments';
import type { OwnedSegment, Segment } from '../segments';
import { isPastTrip } from '../tripSummary';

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
export function useLiveTrip<Trip extends { segments: Segment[] }>(trip: Trip | undefined): Trip | undefined {
  const segments = useLiveSegments(trip?.segments ?? NO_SEGMENTS);
  return useMemo(() => trip && { ...trip, segments }, [trip, segments]);
}

/** Returns the live segments of all trips that have not ended, trip by trip. */
export function useUpcomingSegments(): (OwnedSegment & StatusFields)[] {
  const now = useCurrentHour();
  const summaries = useTripList().data?.trips ?? [];
  const trips = useStoredTrips(summaries.filter(trip => !isPastTrip(trip, now)).map(trip => trip.id));
  return useLiveSegments(useMemo(() => trips.flatMap(trip => trip.segments), [trips]));
}
