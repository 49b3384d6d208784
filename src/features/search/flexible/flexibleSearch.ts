/** Flight searches that leave the dates, or also the destination, open. */
import { t } from 'i18next';

import type { DatedFare, Location } from '@/api/schema';
import { addToDate, countDaysBetween, getToday } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import { BOOKING_HORIZON_DAYS } from '../criteria';
import type { FlightCriteria, FlightForm, FlightParty } from '../flights/flightForm';

export const DEFAULT_NIGHTS = 7;

export interface FlexibleDates {
  /** YYYY-MM. */
  month: string;
  /** Null for one way. */
  nights: number | null;
}

export type TravelDates = Pick<FlightForm, 'tripType' | 'dates' | 'flexibleDates'>;

export interface FlexibleSearch extends FlexibleDates {
  origin: Location;
  party: FlightParty;
  checkedBags: number;
}

export interface FareCalendarParams extends FlexibleSearch {
  destination: Location;
  /** The departure of the search that the calendar was opened from. */
  searchedDate?: string;
}

export interface BudgetSearchParams extends FlexibleSearch {
  /** For one adult, in the user's currency. */
  maxBudget: number | null;
  /** The origins of the other travellers of a meet-up. */
  otherOrigins?: Location[];
}

/** Returns the months in which a trip of `nights` can start. */
export function listBookableMonths(nights: number | null): string[] {
  const today = getToday();
  const lastMonth = addToDate(today, BOOKING_HORIZON_DAYS - (nights ?? 0)).slice(0, 7);
  return Array.from({ length: 13 }, (_, index) => addToDate(today, index, 'months').slice(0, 7)).filter(
    month => month <= lastMonth,
  );
}

export function formatTripLength(nights: number | null): string {
  return nights === null ? t('fares:oneWay') : t('fares:nights', { count: nights });
}

/** Names what a fare covers, which is one adult per origin whatever the party. */
export function formatFareBasis({ cabin }: FlightParty, originCount = 1): string {
  return joinDetails(
    t('search:party.adultCount', { count: originCount }),
    cabin !== 'economy' && t(`search:cabins.${cabin}`),
  );
}

/** Returns the form's flexible dates, adjusted to a trip type that may have changed since they were chosen. */
export function getFlexibleDates({ flexibleDates, tripType }: TravelDates): FlexibleDates | null {
  return (
    flexibleDates && {
      month: flexibleDates.month,
      nights: tripType === 'oneWay' ? null : (flexibleDates.nights ?? DEFAULT_NIGHTS),
    }
  );
}

/** Returns null for a form with exact dates or without an origin. */
export function buildFlexibleSearch(form: FlightForm): FlexibleSearch | null {
  const { origin, party, checkedBags } = form;
  const dates = getFlexibleDates(form);
  return origin && dates && { ...dates, origin, party, checkedBags };
}

export function buildFareCalendarParams({ legs, party, checkedBags }: FlightCriteria): FareCalendarParams {
  const { origin, destination, date } = legs[0];
  const nights = legs.length > 1 ? countDaysBetween(date, legs[1].date) : null;
  return { origin, destination, month: date.slice(0, 7), nights, party, checkedBags, searchedDate: date };
}

/** Returns the search for the flights behind `fare`. */
export function buildFareCriteria(
  { origin, party, checkedBags }: Omit<FlexibleSearch, keyof FlexibleDates>,
  destination: Location,
  { departureDate, returnDate }: Omit<DatedFare, 'price'>,
): FlightCriteria {
  const legs = [{ origin, destination, date: departureDate }];
  if (returnDate) {
    legs.push({ origin: destination, destination: origin, date: returnDate });
  }
  return { kind: 'flight', tripType: returnDate ? 'roundTrip' : 'oneWay', legs, party, checkedBags };
}
