import type { Location } from '@/api/schema';
import { getToday } from '@/i18n/dates';

import type { FlightQuery } from '../hooks/useFlightSearch';

export interface SearchFormValues {
  mode: 'number' | 'route';
  date: string;
  flightNumber: string;
  /** An IATA code. */
  airline: string;
  origin: Location | null;
  destination: Location | null;
}

export function buildSearchFormValues(): SearchFormValues {
  return { mode: 'number', date: getToday(), flightNumber: '', airline: '', origin: null, destination: null };
}

export function buildFlightQuery({
  mode,
  date,
  flightNumber,
  airline,
  origin,
  destination,
}: SearchFormValues): FlightQuery {
  return mode === 'number'
    ? { date, flightNumber }
    : { date, airline, origin: origin?.code, destination: destination?.code };
}
