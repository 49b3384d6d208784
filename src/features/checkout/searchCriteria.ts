import type { FlightQuery, OfferSnapshot } from '@/api/schema';
import type { FlightCriteria, SearchCriteria } from '@/features/search';

function getTripType({ legs }: FlightQuery): FlightCriteria['tripType'] {
  if (legs.length === 1) {
    return 'oneWay';
  }
  const isReturn = legs[1].origin === legs[0].destination && legs[1].destination === legs[0].origin;
  return legs.length === 2 && isReturn ? 'roundTrip' : 'multiCity';
}

/** Returns the search that found the offer. */
export function buildSearchCriteria({ query, locations }: OfferSnapshot): SearchCriteria {
  if (query.kind !== 'flight') {
    return query;
  }
  const { adults, children, infants, cabin, checkedBags } = query;
  const locationsByCode = Object.fromEntries(locations.map(location => [location.code, location]));
  return {
    kind: 'flight',
    tripType: getTripType(query),
    legs: query.legs.map(({ origin, destination, date }) => ({
      origin: locationsByCode[origin],
      destination: locationsByCode[destination],
      date,
    })),
    includeNearbyAirports: query.legs.some(
      leg =>
        leg.originAirports.length > locationsByCode[leg.origin].airportCodes.length ||
        leg.destinationAirports.length > locationsByCode[leg.destination].airportCodes.length,
    ),
    party: { adults, children, infants, cabin },
    checkedBags,
  };
}
