import { t } from 'i18next';

import type { CarQuery, FlightQuery, HotelQuery, OfferSnapshot } from '@/api/schema';
import { describeSearch, formatPartySize, formatRoute } from '@/features/search';
import { formatDateRange, formatDuration, formatTime } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import { formatCancellationSummary } from './cancellation';
import { getCarRate } from './cars/carRows';
import { hasSelfTransfer } from './flights/flightRows';
import { isMultiCityRoute, listEndAirportCodes } from './flights/routeShape';
import { getHotelRate } from './hotels/hotelRows';
import { indexBy } from './resultRows';

interface OfferDescription {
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

/** Names the searched city, or the airport's own where the offer uses a nearby airport. */
function formatOfferRoute({ locations, airports, legs }: OfferSnapshot): string {
  const airportsByCode = indexBy(airports, airport => airport.code);
  return formatRoute(
    listEndAirportCodes(legs).map(
      code =>
        (locations.find(({ airportCodes }) => airportCodes.includes(code)) ?? airportsByCode[code]).city,
    ),
  );
}

function describeFlightOffer(snapshot: OfferSnapshot, query: FlightQuery): OfferDescription {
  const airlinesByCode = indexBy(snapshot.airlines, airline => airline.code);
  const carrierCodes = new Set(snapshot.legs.flatMap(leg => leg.flights.map(flight => flight.carrier)));
  const [{ flights, durationMinutes }] = snapshot.legs;
  return {
    title: formatOfferRoute(snapshot),
    subtitle: joinDetails(
      formatDateRange(query.legs[0].date, query.legs.at(-1)?.date),
      formatPartySize(query),
      query.cabin !== 'economy' && t(`search:cabins.${query.cabin}`),
    ),
    details: joinDetails(
      Array.from(carrierCodes, code => airlinesByCode[code].name).join(', '),
      snapshot.legs.some(hasSelfTransfer) && t('connections:selfTransfer.label'),
      formatTime(flights[0].departureAt),
      isMultiCityRoute(query.legs)
        ? t('flights:count', { count: query.legs.length })
        : joinDetails(formatDuration(durationMinutes), t('flights:stops', { count: flights.length - 1 })),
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
