/** A submitted search of any kind, and the operations that differ by kind. */
import type { CarSearchRequest, FlightSearchRequest, HotelSearchRequest } from '@/api/schema';

import { buildCarRequest, type CarCriteria } from './cars/carForm';
import { describeCarSearch } from './cars/describeCarSearch';
import { describeFlightSearch } from './flights/describeFlightSearch';
import { buildFlightRequest, type FlightCriteria } from './flights/flightForm';
import { describeHotelSearch } from './hotels/describeHotelSearch';
import { buildHotelRequest, type HotelCriteria } from './hotels/hotelForm';

export const BOOKING_HORIZON_DAYS = 364;

export type SearchCriteria = FlightCriteria | HotelCriteria | CarCriteria;
export type SearchKind = SearchCriteria['kind'];
type SearchRequest = FlightSearchRequest | HotelSearchRequest | CarSearchRequest;

export interface SearchDescription {
  title: string;
  subtitle: string;
  startDate: string;
}

export function buildSearchRequest(criteria: SearchCriteria): SearchRequest {
  switch (criteria.kind) {
    case 'flight':
      return buildFlightRequest(criteria);
    case 'hotel':
      return buildHotelRequest(criteria);
    case 'car':
      return buildCarRequest(criteria);
  }
}

export function describeSearch(criteria: SearchCriteria): SearchDescription {
  switch (criteria.kind) {
    case 'flight':
      return describeFlightSearch(criteria);
    case 'hotel':
      return describeHotelSearch(criteria);
    case 'car':
      return describeCarSearch(criteria);
  }
}

/** Equal for criteria that send the same request. */
export function getSearchKey(criteria: SearchCriteria): string {
  return JSON.stringify(buildSearchRequest(criteria));
}
