import { MINUTE_MS } from '@/api/queryClient';
import { isFlightOver, sortByRelevance } from '@/features/flight-status';
import { useNow } from '@/hooks/useNow';

import { isBookedFlight, type Flight, type Segment } from '../segments';
import { useUpcomingSegments } from './useLiveSegments';

const MAX_FLIGHT_COUNT = 4;

/** Returns the next few flights of the user's trips. A flight that is in several bookings appears once. */
export function useNextFlights(): Flight[] {
  const now = useNow(MINUTE_MS);
  const segments: Segment[] = useUpcomingSegments();
  const flights = segments.filter(isBookedFlight).filter(flight => !isFlightOver(flight, now));
  const flightsByKey = new Map(flights.map(flight => [flight.flightKey, flight]));
  return sortByRelevance([...flightsByKey.values()], now).slice(0, MAX_FLIGHT_COUNT);
}
