import type { SavedBooking, TripDetail } from '@/api/schema';

import { SHARE_LINK, TRIPS } from '../fixtures/trips';
import { requireFound, type Handlers } from './handlers';

export function createTripHandlers(initialTrips: TripDetail[] = TRIPS): Handlers {
  let trips = initialTrips;

  function requireTrip(tripId: string): TripDetail {
    const trip = trips.find(({ id }) => id === tripId);
    return requireFound(trip, 'This trip was deleted or merged into another one.');
  }

  function updateTrip(tripId: string, changes: Partial<TripDetail>): TripDetail {
    trips = trips.map(trip => (trip.id === tripId ? { ...trip, ...changes } : trip));
    return requireTrip(tripId);
  }

  function deleteTrip(tripId: string): void {
    trips = trips.filter(({ id }) => id !== tripId);
  }

  function getBooking(bookingId: string): SavedBooking {
    return {
      ...trips.flatMap(trip => trip.bookings).find(({ id }) => id === bookingId)!,
      segments: trips.flatMap(trip => trip.segments).filter(segment => segment.bookingId === bookingId),
    };
  }

  return {
    'get /trips': () => ({
      trips,
      upcomingTrips: trips.filter(trip => Date.parse(trip.endAt) > Date.now()),
      mergeSuggestions: [],
    }),
    'get /trips/{tripId}': ({ path }) => requireTrip(path.tripId),
    'patch /trips/{tripId}': ({ path, body }) =>
      updateTrip(path.tripId, body.title ? { title: body.title } : {}),
    'delete /trips/{tripId}': ({ path }) => deleteTrip(path.tripId),
    'post /trips/{tripId}/merge': ({ path, body }) => {
      deleteTrip(body.otherTripId);
      return requireTrip(path.tripId);
    },
    'post /trips/{tripId}/share': ({ path }) => updateTrip(path.tripId, SHARE_LINK),
    'delete /trips/{tripId}/share': ({ path }) =>
      updateTrip(path.tripId, { shareToken: null, shareUrl: null }),
    'get /shared-trips/{token}': ({ path }) => {
      const trip = trips.find(({ shareToken }) => shareToken === path.token);
      return requireFound(trip, 'Ask the traveller for a new link.');
    },
    'post /bookings/manual': ({ body }) => getBooking(body.kind === 'flight' ? 'flights' : body.kind),
    'put /bookings/{bookingId}': ({ path }) => getBooking(path.bookingId),
    'post /bookings/{bookingId}/move': ({ path, body }) => {
      const booking = getBooking(path.bookingId);
      return { ...booking, tripId: body.tripId ?? booking.tripId };
    },
    'delete /bookings/{bookingId}': ({ path }) => {
      trips = trips.map(trip => ({
        ...trip,
        bookings: trip.bookings.filter(({ id }) => id !== path.bookingId),
        segments: trip.segments.filter(({ bookingId }) => bookingId !== path.bookingId),
      }));
    },
  };
}
