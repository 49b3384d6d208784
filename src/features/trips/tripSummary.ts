import { t } from 'i18next';

import { HOUR_MS } from '@/api/queryClient';
import type { TripSummary } from '@/api/schema';
import { formatDateRange } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import { SEGMENT_KINDS } from './segments';

// Keeps a trip among the upcoming ones on the way home from the airport, and through an unreported delay.
const END_MARGIN_MS = 6 * HOUR_MS;
/** How long after its booked end the server still sends a trip in full. */
const LIVE_RETENTION_MS = 24 * HOUR_MS;

/** Returns the trips whose flights may still be under way. `trips` have their booked times. */
export function listLiveTripIds(trips: TripSummary[], now: number): string[] {
  return trips.filter(trip => now <= Date.parse(trip.endAt) + LIVE_RETENTION_MS).map(trip => trip.id);
}

function isPastTrip(trip: TripSummary, now: number): boolean {
  return Date.parse(trip.endAt) + END_MARGIN_MS < now;
}

export function isCancelledTrip(trip: TripSummary): boolean {
  return SEGMENT_KINDS.every(kind => trip.segmentCounts[kind] === 0);
}

/** `trips` are earliest first. Past trips are returned latest first. */
export function splitTrips(trips: TripSummary[], now: number) {
  return {
    upcoming: trips.filter(trip => !isPastTrip(trip, now)),
    past: trips.filter(trip => isPastTrip(trip, now)).reverse(),
  };
}

/** "Mar 9 – 16 · 4 flights, 1 hotel · shared" */
export function describeTrip(trip: TripSummary): string {
  const counts = SEGMENT_KINDS.filter(kind => trip.segmentCounts[kind] > 0).map(kind =>
    t(`trips:counts.${kind}`, { count: trip.segmentCounts[kind] }),
  );
  return joinDetails(
    formatDateRange(trip.startDate, trip.endDate),
    isCancelledTrip(trip) ? t('trips:cancelled') : counts.join(', '),
    trip.shareToken && t('trips:list.shared'),
  );
}
