import type { FlightQuery, FlightSearchRequest, Location } from '@/api/schema';
import type { DateRange } from '@/components/modals';

import type { FlexibleDates } from '../flexible/flexibleSearch';
import {
  appendLeg,
  isCompleteLeg,
  replaceLeg,
  type LegDraft,
  type LegFieldPath,
} from '../multi-city/legDrafts';

export const MAX_PASSENGER_COUNT = 9;

export interface FlightParty {
  adults: number;
  children: number;
  infants: number;
  cabin: FlightQuery['cabin'];
}

/** The editable state of the flight card. */
export interface FlightForm {
  tripType: 'roundTrip' | 'oneWay' | 'multiCity';
  origin: Location | null;
  destination: Location | null;
  /** In place of a destination. It needs `flexibleDates`, and is the only use of `maxBudget`. */
  isAnywhere: boolean;
  maxBudget: number | null;
  dates: DateRange | null;
  /** Takes precedence over `dates`. */
  flexibleDates: FlexibleDates | null;
  /** A multi-city trip uses these in place of the locations and dates above. */
  legs: LegDraft[];
  includeNearbyAirports: boolean;
  party: FlightParty;
  checkedBags: number;
}

export interface FlightCriteriaLeg {
  origin: Location;
  destination: Location;
  date: string;
}

/** A submitted flight search. It holds whole locations, so that screens can name them without a request. */
export interface FlightCriteria {
  kind: 'flight';
  tripType: FlightForm['tripType'];
  legs: FlightCriteriaLeg[];
  includeNearbyAirports?: boolean;
  party: FlightParty;
  checkedBags: number;
}

export type RequiredFlightField = 'origin' | 'destination' | 'dates';
export type FlightField = RequiredFlightField | 'party';
export type FlightFieldErrors = Partial<Record<FlightField | LegFieldPath, string>>;

export const EMPTY_FLIGHT_FORM: FlightForm = {
  tripType: 'roundTrip',
  origin: null,
  destination: null,
  isAnywhere: false,
  maxBudget: null,
  dates: null,
  flexibleDates: null,
  legs: [],
  includeNearbyAirports: false,
  party: { adults: 1, children: 0, infants: 0, cabin: 'economy' },
  checkedBags: 0,
};

/** Carries the first flight over between the two layouts of the form, and keeps the later multi-city ones. */
export function changeTripType(form: FlightForm, tripType: FlightForm['tripType']): FlightForm {
  if (tripType === 'multiCity' && form.tripType !== 'multiCity') {
    const firstLeg = {
      origin: form.origin,
      destination: form.destination,
      date: form.dates?.startDate ?? null,
    };
    const legs = form.legs.length > 0 ? replaceLeg(form.legs, 0, firstLeg) : appendLeg([firstLeg]);
    return { ...form, tripType, legs, isAnywhere: false, flexibleDates: null };
  }
  if (tripType !== 'multiCity' && form.tripType === 'multiCity') {
    const [{ origin, destination, date }] = form.legs;
    const endDate = date === form.dates?.startDate ? form.dates.endDate : null;
    return { ...form, tripType, origin, destination, dates: date ? { startDate: date, endDate } : null };
  }
  return { ...form, tripType };
}

/** Fare calendars and Budget Search price only the chosen airports. */
export function canIncludeNearbyAirports(form: FlightForm): boolean {
  return !form.isAnywhere && !form.flexibleDates;
}

/** Whether the results are those of one route, which is what forecasts, fare calendars and alerts price. */
export function isSingleRouteSearch(criteria: FlightCriteria): boolean {
  return criteria.tripType !== 'multiCity' && !criteria.includeNearbyAirports;
}

export function listMissingFlightFields(form: FlightForm): RequiredFlightField[] {
  const exactDates = form.tripType === 'roundTrip' ? form.dates?.endDate : form.dates;
  const values = {
    origin: form.origin,
    destination: form.destination ?? form.isAnywhere,
    dates: form.flexibleDates ?? (!form.isAnywhere && exactDates),
  };
  return (['origin', 'destination', 'dates'] as const).filter(field => !values[field]);
}

/** Returns null while a required field is missing, and for flexible dates. */
export function buildFlightCriteria(form: FlightForm): FlightCriteria | null {
  const { tripType, origin, destination, dates, party, checkedBags, includeNearbyAirports } = form;
  const options = { kind: 'flight', tripType, party, checkedBags, includeNearbyAirports } as const;
  if (tripType === 'multiCity') {
    return form.legs.every(isCompleteLeg) ? { ...options, legs: form.legs } : null;
  }
  if (!origin || !destination || !dates || form.flexibleDates) {
    return null;
  }
  const legs = [{ origin, destination, date: dates.startDate }];
  if (tripType === 'roundTrip') {
    if (!dates.endDate) {
      return null;
    }
    legs.push({ origin: destination, destination: origin, date: dates.endDate });
  }
  return { ...options, legs };
}

export function buildFlightForm(criteria: FlightCriteria): FlightForm {
  const { tripType, legs, party, checkedBags, includeNearbyAirports = false } = criteria;
  const { origin, destination, date } = legs[0];
  return {
    ...EMPTY_FLIGHT_FORM,
    tripType,
    origin,
    destination,
    dates: { startDate: date, endDate: tripType === 'roundTrip' ? legs[1].date : null },
    legs: tripType === 'multiCity' ? legs : [],
    includeNearbyAirports,
    party,
    checkedBags,
  };
}

export function buildFlightRequest(criteria: FlightCriteria): FlightSearchRequest {
  const { legs, party, checkedBags, includeNearbyAirports = false } = criteria;
  return {
    kind: 'flight',
    legs: legs.map(leg => ({ origin: leg.origin.code, destination: leg.destination.code, date: leg.date })),
    includeNearbyAirports,
    passengers: countPassengers(party),
    children: party.children,
    infants: party.infants,
    cabin: party.cabin,
    checkedBags,
  };
}

export function countPassengers(party: FlightParty): number {
  return party.adults + party.children + party.infants;
}

export function countCheckedBags({ party, checkedBags }: FlightCriteria): number {
  return checkedBags * (party.adults + party.children);
}

/** Maps the server's errors, keyed by request field, to the rows of the card. */
export function mapFlightFieldErrors(form: FlightForm, errors: Record<string, string>): FlightFieldErrors {
  const party = errors.passengers ?? errors.children ?? errors.infants;
  if (form.tripType === 'multiCity') {
    return {
      ...Object.fromEntries(Object.entries(errors).filter(([path]) => path.startsWith('legs.'))),
      party,
    };
  }
  return {
    origin: errors['legs.0.origin'],
    destination: errors['legs.0.destination'],
    dates: errors['legs.0.date'] ?? errors['legs.1.date'],
    party,
  };
}
