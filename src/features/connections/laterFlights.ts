import type { LaterFlightSearch } from '@/api/schema';
import type { FlightCriteria } from '@/features/search';
import { addToDate } from '@/i18n/dates';
import type { RootStackParamList } from '@/navigation/routes';

type ResultsParams = RootStackParamList['Results'];

export function buildResultsParams(search: LaterFlightSearch): ResultsParams {
  const { origin, destination, date, departsAfter, passengerCount, cabin } = search;
  return {
    criteria: {
      kind: 'flight',
      tripType: 'oneWay',
      legs: [{ origin, destination, date }],
      party: { adults: passengerCount, children: 0, infants: 0, cabin },
      checkedBags: 0,
    },
    laterFlights: { departsAfter: departsAfter.startsWith(date) ? departsAfter : null },
  };
}

export function buildNextDayParams(criteria: FlightCriteria): ResultsParams {
  return {
    criteria: { ...criteria, legs: criteria.legs.map(leg => ({ ...leg, date: addToDate(leg.date, 1) })) },
    laterFlights: { departsAfter: null },
  };
}
