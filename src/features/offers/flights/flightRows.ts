import type { Airline, Flight, FlightFare, Leg, Offer } from '@/api/schema';

import {
  CHEAPEST_SORT,
  compareOfferPrices,
  groupOffers,
  indexBy,
  type ResultRow,
  type ResultSort,
} from '../resultRows';
import type { SearchResults } from '../searchResults';
import { getQueryLegs, isMultiCityRoute, listNearbyAirportCodes } from './routeShape';

export const DEPARTURE_WINDOWS = ['early', 'morning', 'day', 'evening'] as const;
const HOURS_PER_WINDOW = 6;
/** In the "best" sort, a stop counts as this much extra travel time. */
const STOP_PENALTY_MINUTES = 60;

export type DepartureWindow = (typeof DEPARTURE_WINDOWS)[number];
export type FlightAmenity = Flight['amenities'][number];

export interface LegSummary extends Leg {
  /** The airline of the longest flight. */
  mainAirline: Airline;
  airlines: Airline[];
  /** The amenities of the longest flight. */
  amenities: FlightAmenity[];
  departureWindow: DepartureWindow;
  hasSelfTransfer: boolean;
}

export interface FlightRow extends ResultRow {
  legs: LegSummary[];
  airlines: Airline[];
  averageLegMinutes: number;
  longestLegMinutes: number;
  /** The stop count of the leg that has the most. */
  stopCount: number;
  hasSelfTransfer: boolean;
  isMultiCity: boolean;
  nearbyAirportCodes: string[];
}

export const FLIGHT_SORTS: ResultSort<FlightRow>[] = [
  CHEAPEST_SORT,
  // A product is independent of the currency: 10% less time is worth 10% more money.
  { id: 'best', getScore: row => row.price * (row.averageLegMinutes + row.stopCount * STOP_PENALTY_MINUTES) },
  { id: 'fastest', getScore: row => row.averageLegMinutes },
];

export function getFare(offer: Offer): FlightFare {
  return offer.payload as FlightFare;
}

export function hasSelfTransfer({ flights }: Leg): boolean {
  return flights.some((flight, index) => index > 0 && flight.isSelfTransfer);
}

export function summarizeLeg(leg: Leg, airlinesByCode: Record<string, Airline>): LegSummary {
  const longestFlight = leg.flights.reduce((longest, flight) =>
    flight.durationMinutes > longest.durationMinutes ? flight : longest,
  );
  const departureHour = Number(leg.flights[0].departureAt.slice(11, 13));
  return {
    ...leg,
    mainAirline: airlinesByCode[longestFlight.carrier],
    airlines: leg.flights.map(flight => airlinesByCode[flight.carrier]),
    amenities: longestFlight.amenities,
    departureWindow: DEPARTURE_WINDOWS[Math.floor(departureHour / HOURS_PER_WINDOW)],
    hasSelfTransfer: hasSelfTransfer(leg),
  };
}

/** A price that lacks an unknown bag fee is not a total, so it ranks below every complete price. */
function compareFlightOffers(first: Offer, second: Offer): number {
  return (
    Number(getFare(first).bagFee === null) - Number(getFare(second).bagFee === null) ||
    compareOfferPrices(first, second)
  );
}

export function buildFlightRows(results: SearchResults): FlightRow[] {
  const airlinesByCode = indexBy(results.airlines, airline => airline.code);
  const legsById = indexBy(
    results.legs.map(leg => summarizeLeg(leg, airlinesByCode)),
    leg => leg.id,
  );
  const itinerariesById = indexBy(results.itineraries, itinerary => itinerary.id);
  const isMultiCity = isMultiCityRoute(getQueryLegs(results.search));

  return groupOffers(results.offers, compareFlightOffers).map(({ id, offers, price }) => {
    const legs = itinerariesById[id].legIds.map(legId => legsById[legId]);
    const durations = legs.map(leg => leg.durationMinutes);
    return {
      id,
      offers,
      price,
      legs,
      airlines: [...new Set(legs.flatMap(leg => leg.airlines))],
      averageLegMinutes: Math.round(durations.reduce((sum, minutes) => sum + minutes) / legs.length),
      longestLegMinutes: Math.max(...durations),
      stopCount: Math.max(...legs.map(leg => leg.flights.length - 1)),
      hasSelfTransfer: legs.some(leg => leg.hasSelfTransfer),
      isMultiCity,
      nearbyAirportCodes: listNearbyAirportCodes(legs, results.search),
    };
  });
}
