import type { OfferSnapshot } from '@/api/schema';
import { buildLocationValue, type BookingPrefill } from '@/features/trips';

/** Both times carry the UTC offset of their location, so their text is the local date and time. */
function buildSchedule(startAt: string, endAt: string) {
  return {
    startDate: startAt.slice(0, 10),
    startTime: startAt.slice(11, 16),
    endDate: endAt.slice(0, 10),
    endTime: endAt.slice(11, 16),
  };
}

/** The manual booking form's values for an offer that was booked on the provider's site. */
export function buildBookingPrefill(snapshot: OfferSnapshot): BookingPrefill {
  return { kind: snapshot.query.kind, segments: buildSegments(snapshot) };
}

function buildSegments({
  query,
  offer,
  legs,
  airports,
  hotels,
  cars,
}: OfferSnapshot): BookingPrefill['segments'] {
  switch (query.kind) {
    case 'flight': {
      const locations = Object.fromEntries(
        airports.map(airport => [airport.code, buildLocationValue(airport)]),
      );
      return legs
        .flatMap(leg => leg.flights)
        .map(flight => ({
          flightNumber: `${flight.carrier} ${flight.number}`,
          startLocation: locations[flight.origin],
          endLocation: locations[flight.destination],
          ...buildSchedule(flight.departureAt, flight.arrivalAt),
        }));
    }
    case 'hotel':
      return hotels.map(hotel => ({
        name: hotel.name,
        address: hotel.address,
        room: offer.payload.kind === 'hotel' ? offer.payload.roomName : '',
        startLocation: buildLocationValue(query.destination),
        ...buildSchedule(hotel.checkInAt, hotel.checkOutAt),
      }));
    case 'car':
      return cars.map(car => ({
        name: car.supplierName,
        vehicle: car.model,
        address: car.pickup.address,
        startLocation: buildLocationValue(query.pickupLocation),
        endLocation: buildLocationValue(query.dropOffLocation),
        ...buildSchedule(car.pickup.at, car.dropOff.at),
      }));
  }
}
