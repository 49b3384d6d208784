import { t } from 'i18next';

import type { Alert, AlertRequest, Location } from '@/api/schema';
import {
  getFlexibleDates,
  parseBudget,
  type FlightCriteria,
  type Occupancy,
  type TravelDates,
} from '@/features/search';

import { buildPartyFields } from '../alertSearches';
import { getAlertParty } from '../describeAlert';

export type Region = NonNullable<Alert['region']>;

export interface AlertForm extends TravelDates {
  type: 'flight' | 'region' | 'hotel';
  origin: Location | null;
  destination: Location | null;
  region: Region | null;
  hotelLocation: Location | null;
  party: FlightCriteria['party'];
  checkedBags: number;
  occupancy: Occupancy;
  dropsOnly: boolean;
  targetPriceText: string;
}

export type RequiredAlertField = 'origin' | 'destination' | 'region' | 'hotelLocation' | 'dates';
export type AlertField = RequiredAlertField | 'party' | 'occupancy' | 'targetPrice';
export type AlertFormErrors = Partial<Record<AlertField, string>>;

const LOCATION_FIELDS = {
  flight: ['origin', 'destination'],
  region: ['origin', 'region'],
  hotel: ['hotelLocation'],
} as const;

export const EMPTY_ALERT_FORM: AlertForm = {
  type: 'flight',
  tripType: 'roundTrip',
  origin: null,
  destination: null,
  region: null,
  hotelLocation: null,
  dates: null,
  flexibleDates: null,
  party: { adults: 1, children: 0, infants: 0, cabin: 'economy' },
  checkedBags: 0,
  occupancy: { guests: 2, rooms: 1 },
  dropsOnly: false,
  targetPriceText: '',
};

export function buildAlertForm(alert: Alert): AlertForm {
  const { startDate, endDate, flexibleMonth, nights, region } = alert;
  const form: AlertForm = {
    ...EMPTY_ALERT_FORM,
    tripType: endDate === null && nights === null ? 'oneWay' : 'roundTrip',
    dates: startDate ? { startDate, endDate } : null,
    flexibleDates: flexibleMonth ? { month: flexibleMonth, nights } : null,
    dropsOnly: alert.dropsOnly,
    targetPriceText: alert.targetPrice ?? '',
  };
  if (alert.kind === 'hotel') {
    const occupancy = { guests: alert.passengers, rooms: alert.rooms ?? 1 };
    return { ...form, type: 'hotel', hotelLocation: alert.destinationLocation, occupancy };
  }
  return {
    ...form,
    type: region ? 'region' : 'flight',
    origin: alert.originLocation,
    destination: alert.destinationLocation,
    region,
    party: getAlertParty(alert),
    checkedBags: alert.checkedBags,
  };
}

/** A stay always has an end date, whatever trip type was chosen for a flight. */
export function getTravelDates({ type, tripType, dates, flexibleDates }: AlertForm): TravelDates {
  return { tripType: type === 'hotel' ? 'roundTrip' : tripType, dates, flexibleDates };
}

/** Returns null while the dates are incomplete. */
export function buildDateFields(form: AlertForm) {
  const travelDates = getTravelDates(form);
  const flexibleDates = getFlexibleDates(travelDates);
  if (flexibleDates) {
    return { flexibleMonth: flexibleDates.month, nights: flexibleDates.nights };
  }
  const { dates, tripType } = travelDates;
  if (dates && tripType === 'oneWay') {
    return { startDate: dates.startDate, endDate: null };
  }
  return dates?.endDate ? { startDate: dates.startDate, endDate: dates.endDate } : null;
}

export function listMissingFields(form: AlertForm): RequiredAlertField[] {
  const locationFields = LOCATION_FIELDS[form.type].filter(field => !form[field]);
  return buildDateFields(form) ? locationFields : [...locationFields, 'dates'];
}

export function findFormErrors(form: AlertForm): AlertFormErrors {
  const errors: AlertFormErrors = Object.fromEntries(
    listMissingFields(form).map(field => [field, t(`alerts:form.missing.${field}`)]),
  );
  if (form.targetPriceText.trim() && parseBudget(form.targetPriceText) === null) {
    errors.targetPrice = t('fares:budget.invalid');
  }
  return errors;
}

/** Returns the fields that say what is priced, or null while one is missing. */
export function buildTripFields(form: AlertForm): AlertRequest | null {
  const destination = {
    flight: form.destination?.code,
    region: form.region,
    hotel: form.hotelLocation?.code,
  }[form.type];
  if (!destination || listMissingFields(form).length > 0) {
    return null;
  }
  const fields = { destination, ...buildDateFields(form) };
  if (form.type === 'hotel') {
    return { kind: 'hotel', ...fields, passengers: form.occupancy.guests, rooms: form.occupancy.rooms };
  }
  return {
    kind: 'flight',
    origin: form.origin?.code,
    ...fields,
    ...buildPartyFields(form.party),
    checkedBags: form.checkedBags,
  };
}

/** Returns null while `form` has errors. */
export function buildAlertRequest(form: AlertForm, currency: string): AlertRequest | null {
  const tripFields = buildTripFields(form);
  if (!tripFields || findFormErrors(form).targetPrice) {
    return null;
  }
  return {
    ...tripFields,
    currency,
    dropsOnly: form.dropsOnly,
    targetPrice: parseBudget(form.targetPriceText),
  };
}

/** Maps the server's errors, keyed by request field, to the fields of the form. */
export function mapServerErrors(errors: Record<string, string>): AlertFormErrors {
  return {
    origin: errors.origin,
    destination: errors.destination,
    region: errors.destination,
    hotelLocation: errors.destination,
    dates: errors.startDate ?? errors.endDate ?? errors.flexibleMonth ?? errors.nights,
    party: errors.passengers ?? errors.children ?? errors.infants,
    occupancy: errors.passengers ?? errors.rooms,
    targetPrice: errors.targetPrice,
  };
}
