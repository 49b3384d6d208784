import { t } from 'i18next';

import type { CarQuery, FlightQuery, HotelQuery, OfferSnapshot } from '@/api/schema';
import { describeSearch, formatPartySize } from '@/features/search';
import { formatDateRange, formatDuration, formatTime } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import { formatCancellationSummary } from './cancellation';
import { getCarRate } from './cars/carRows';
import { getHotelRate } from './hotels/hotelRows';
import { indexBy } from './resultRows';

export interface OfferDescription {
  /** The route, the hotel or the car. */
  title: string;
  /** The dates and the party. */
  subtitle: string;
  /** What distinguishes the offer from others of the same search. */
  details: string;
}

export function describeOffer(snapshot: OfferSnapshot): OfferDescription {
  switch (snapshot.query.kind) {
    case 'flight':
      return describeFlightOffer(snapshot, snapshot.query);
    case 'hotel':
      return describeHotelOffer(snapshot, snapshot.query);
    case 'car':
      return describeCarOffer(snapshot, snapshot.query);
  }
}

function formatRoute({ locations }: OfferSnapshot, { legs }: FlightQuery): string {
  const locationsByCode = indexBy(locations, location => location.code);
  const destinationCodes = legs.map(leg => leg.destination).filter(code => code !== legs[0].origin);
  return t('route', {
    origin: locationsByCode[legs[0].origin].city,
    destination: destinationCodes.map(code => locationsByCode[code].city).join(', '),
  });
}

function describeFlightOffer(snapshot: OfferSnapshot, query: FlightQuery): OfferDescription {
  const airlinesByCode = indexBy(snapshot.airlines, airline => airline.code);
  const carrierCodes = new Set(snapshot.legs.flatMap(leg => leg.flights.map(flight => flight.carrier)));
  const [{ flights, durationMinutes }] = snapshot.legs;
  return {
    title: formatRoute(snapshot, query),
    subtitle: joinDetails(
      formatDateRange(query.legs[0].date, query.legs.at(-1)?.date),
      formatPartySize(query),
      query.cabin !== 'economy' && t(`search:cabins.${query.cabin}`),
    ),
    details: joinDetails(
      Array.from(carrierCodes, code => airlinesByCode[code].name).join(', '),
      formatTime(flights[0].departureAt),
      formatDuration(durationMinutes),
      t('flights:stops', { count: flights.length - 1 }),
    ),
  };
}

function describeHotelOffer({ hotels: [hotel], offer }: OfferSnapshot, query: HotelQuery): OfferDescription {
  const rate = getHotelRate(offer);
  return {
    title: hotel.name,
    subtitle: describeSearch(query).subtitle,
    details: joinDetails(
      rate.roomName,
      rate.hasBreakfast && t('hotels:detail.withBreakfast'),
      formatCancellationSummary(rate),
    ),
  };
}

function describeCarOffer({ cars: [car], offer }: OfferSnapshot, query: CarQuery): OfferDescription {
  return {
    title: t('cars:orSimilar', { model: car.model }),
    subtitle: describeSearch(query).subtitle,
    details: joinDetails(
      car.supplierName,
      t(`cars:transmissions.${car.transmission}`),
      formatCancellationSummary(getCarRate(offer)),
    ),
  };
}
