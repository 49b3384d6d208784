/** How an itinerary's route relates to the one that was searched. */
import type { FlightQueryLeg, Leg, Search } from '@/api/schema';

export function getQueryLegs({ query }: Search): FlightQueryLeg[] {
  return query.kind === 'flight' ? query.legs : [];
}

export function isMultiCityRoute(legs: FlightQueryLeg[]): boolean {
  const isRoundTrip =
    legs.length === 2 && legs[0].origin === legs[1].destination && legs[0].destination === legs[1].origin;
  return legs.length > 1 && !isRoundTrip;
}

/** Returns the first and the last airport of each leg. */
export function listEndAirportCodes(legs: Leg[]): string[] {
  return legs.flatMap(({ flights }) => [flights[0].origin, flights[flights.length - 1].destination]);
}

/** Returns the airports at which `legs` start or end that belong to no searched location. */
export function listNearbyAirportCodes(legs: Leg[], { locations }: Search): string[] {
  return [...new Set(listEndAirportCodes(legs))].filter(
    code => !locations.some(({ airportCodes }) => airportCodes.includes(code)),
  );
}
