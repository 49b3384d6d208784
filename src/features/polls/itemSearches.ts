/** The searches that find the current prices of a poll's options. */
import type { FlightQuery, Location, MeetUpItem, OfferSnapshot } from '@/api/schema';
import { buildFareCriteria, type FlightCriteria, type SearchCriteria } from '@/features/search';

function getTripType([outbound, ...laterLegs]: FlightQuery['legs']): FlightCriteria['tripType'] {
  if (laterLegs.length === 0) {
    return 'oneWay';
  }
  const [{ origin, destination }] = laterLegs;
  const isReturn =
    laterLegs.length === 1 && origin === outbound.destination && destination === outbound.origin;
  return isReturn ? 'roundTrip' : 'multiCity';
}

function buildFlightCriteria(query: FlightQuery, locations: Location[]): FlightCriteria {
  const { adults, children, infants, cabin, checkedBags } = query;
  const locationsByCode = Object.fromEntries(locations.map(location => [location.code, location]));
  return {
    kind: 'flight',
    tripType: getTripType(query.legs),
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

export function buildOfferCriteria({ query, locations }: OfferSnapshot): SearchCriteria {
  return query.kind === 'flight' ? buildFlightCriteria(query, locations) : query;
}

export function buildMeetUpCriteria({ fare, cabin }: MeetUpItem, origin: Location): FlightCriteria {
  const party = { adults: 1, children: 0, infants: 0, cabin };
  return buildFareCriteria({ origin, party, checkedBags: 0 }, fare.destination, fare);
}
