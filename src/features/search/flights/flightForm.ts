import type { FlightQuery, FlightSearchRequest, Location } from '@/api/schema';
import type { DateRange } from '@/components/modals';

import type { FlexibleDates } from '../flexible/flexibleSearch';

export const MAX_PASSENGER_COUNT = 9;

export interface FlightParty {
  adults: number;
  children: number;
  infants: number;
  cabin: FlightQuery['cabin'];
}

/** The editable state of the flight card. */
export interface FlightForm {
  tripType: 'roundTrip' | 'oneWay';
  origin: Location | null;
  destination: Location | null;
  /** In place of a destination. It needs `flexibleDates`, and is the only use of `maxBudget`. */
  isAnywhere: boolean;
  maxBudget: number | null;
  dates: DateRange | null;
  /** Takes precedence over `dates`. */
  flexibleDates: FlexibleDates | null;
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
  party: FlightParty;
  checkedBags: number;
}

export type RequiredFlightField = 'origin' | 'destination' | 'dates';
export type FlightField = RequiredFlightField | 'party';
export type FlightFieldErrors = Partial<Record<FlightField, string>>;

export const EMPTY_FLIGHT_FORM: FlightForm = {
  tripType: 'roundTrip',
  origin: null,
  destination: null,
  isAnywhere: false,
  maxBudget: null,
  dates: null,
  flexibleDates: null,
  party: { adults: 1, children: 0, infants: 0, cabin: 'economy' },
  checkedBags: 0,
};

export function listMissingFields(form: FlightForm): RequiredFlightField[] {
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
  const { tripType, origin, destination, dates, party, checkedBags } = form;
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
  return { kind: 'flight', tripType, legs, party, checkedBags };
}

export function buildFlightForm({ tripType, legs, party, checkedBags }: FlightCriteria): FlightForm {
  const { origin, destination, date } = legs[0];
  return {
    ...EMPTY_FLIGHT_FORM,
    tripType,
    origin,
    destination,
    dates: { startDate: date, endDate: legs[1]?.date ?? null },
    party,
    checkedBags,
  };
}

export function buildFlightRequest({ legs, party, checkedBags }: FlightCriteria): FlightSearchRequest {
  return {
    kind: 'flight',
    legs: legs.map(leg => ({ origin: leg.origin.code, destination: leg.destination.code, date: leg.date })),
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
export function mapFlightFieldErrors(errors: Record<string, string>): FlightFieldErrors {
  return {
    origin: errors['legs.0.origin'],
    destination: errors['legs.0.destination'],
    dates: errors['legs.0.date'] ?? errors['legs.1.date'],
    party: errors.passengers ?? errors.children ?? errors.infants,
  };
}
