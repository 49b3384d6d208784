/** A submitted search of any kind, and the operations that differ by kind. */
import type { FlightSearchRequest } from '@/api/schema';

import { describeFlightSearch } from './flights/describeFlightSearch';
import { buildFlightRequest, type FlightCriteria } from './flights/flightForm';

export const BOOKING_HORIZON_DAYS = 364;

export type SearchCriteria = FlightCriteria;
export type SearchRequest = FlightSearchRequest;

export interface SearchDescription {
  title: string;
  subtitle: string;
  startDate: string;
}

export function buildSearchRequest(criteria: SearchCriteria): SearchRequest {
  return buildFlightRequest(criteria);
}

export function describeSearch(criteria: SearchCriteria): SearchDescription {
  return describeFlightSearch(criteria);
}

/** Equal for criteria that send the same request. */
export function getSearchKey(criteria: SearchCriteria): string {
  return JSON.stringify(buildSearchRequest(criteria));
}
