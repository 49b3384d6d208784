/** The forms of the Search screen, and the operations on the selected one. */
import { t } from 'i18next';

import {
  buildCarCriteria,
  EMPTY_CAR_FORM,
  listMissingCarFields,
  mapCarFieldErrors,
  type CarForm,
} from './cars/carForm';
import type { SearchCriteria, SearchKind } from './criteria';
import {
  buildFlightCriteria,
  EMPTY_FLIGHT_FORM,
  listMissingFlightFields,
  mapFlightFieldErrors,
  type FlightForm,
} from './flights/flightForm';
import {
  buildHotelCriteria,
  EMPTY_HOTEL_FORM,
  listMissingHotelFields,
  mapHotelFieldErrors,
  type HotelForm,
} from './hotels/hotelForm';
import { findMissingLegErrors } from './multi-city/legDrafts';

export interface SearchForms {
  kind: SearchKind;
  flightForm: FlightForm;
  hotelForm: HotelForm;
  carForm: CarForm;
}

/** Messages by field of the selected form. */
export type FormErrors = Partial<Record<string, string>>;

export const EMPTY_SEARCH_FORMS: SearchForms = {
  kind: 'flight',
  flightForm: EMPTY_FLIGHT_FORM,
  hotelForm: EMPTY_HOTEL_FORM,
  carForm: EMPTY_CAR_FORM,
};

/** Returns null while a required field is missing. */
export function buildCriteria(forms: SearchForms): SearchCriteria | null {
  switch (forms.kind) {
    case 'flight':
      return buildFlightCriteria(forms.flightForm);
    case 'hotel':
      return buildHotelCriteria(forms.hotelForm);
    case 'car':
      return buildCarCriteria(forms.carForm);
  }
}

export function findMissingFieldErrors(forms: SearchForms): FormErrors {
  switch (forms.kind) {
    case 'flight':
      if (forms.flightForm.tripType === 'multiCity') {
        return findMissingLegErrors(forms.flightForm.legs);
      }
      return Object.fromEntries(
        listMissingFlightFields(forms.flightForm).map(field => [field, t(`search:missing.${field}`)]),
      );
    case 'hotel':
      return Object.fromEntries(
        listMissingHotelFields(forms.hotelForm).map(field => [field, t(`hotels:form.missing.${field}`)]),
      );
    case 'car':
      return Object.fromEntries(
        listMissingCarFields(forms.carForm).map(field => [field, t(`cars:form.missing.${field}`)]),
      );
  }
}

/** Maps the server's errors, keyed by request field, to the fields of the form. */
export function mapServerErrors(forms: SearchForms, errors: Record<string, string>): FormErrors {
  switch (forms.kind) {
    case 'flight':
      return mapFlightFieldErrors(forms.flightForm, errors);
    case 'hotel':
      return mapHotelFieldErrors(errors);
    case 'car':
      return mapCarFieldErrors(errors);
  }
}
