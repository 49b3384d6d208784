import type { CarSearchRequest, Location } from '@/api/schema';
import type { DateRange } from '@/components/modals';

export const DRIVER_AGE_LIMITS = { min: 18, max: 99 };

/** Local times as HH:mm. */
export interface RentalTimes {
  pickupTime: string;
  dropOffTime: string;
}

export interface CarForm {
  rentalType: 'sameLocation' | 'oneWay';
  pickupLocation: Location | null;
  dropOffLocation: Location | null;
  dates: DateRange | null;
  times: RentalTimes;
  driverAge: number;
}

export interface CarCriteria {
  kind: 'car';
  pickupLocation: Location;
  dropOffLocation: Location;
  /** An ISO date and time, read as local time at its location. */
  pickupAt: string;
  dropOffAt: string;
  driverAge: number;
}

type RequiredCarField = 'pickupLocation' | 'dropOffLocation' | 'dates';
export type CarField = RequiredCarField | 'times';
export type CarFieldErrors = Partial<Record<CarField, string>>;

export const EMPTY_CAR_FORM: CarForm = {
  rentalType: 'sameLocation',
  pickupLocation: null,
  dropOffLocation: null,
  dates: null,
  times: { pickupTime: '10:00', dropOffTime: '10:00' },
  driverAge: 30,
};

function getDropOffLocation(form: CarForm): Location | null {
  return form.rentalType === 'oneWay' ? form.dropOffLocation : form.pickupLocation;
}

export function listMissingCarFields(form: CarForm): RequiredCarField[] {
  const isMissing = {
    pickupLocation: !form.pickupLocation,
    dropOffLocation: form.rentalType === 'oneWay' && !form.dropOffLocation,
    dates: !form.dates?.endDate,
  };
  return (['pickupLocation', 'dropOffLocation', 'dates'] as const).filter(field => isMissing[field]);
}

export function buildCarCriteria(form: CarForm): CarCriteria | null {
  const { pickupLocation, dates, times, driverAge } = form;
  const dropOffLocation = getDropOffLocation(form);
  if (!pickupLocation || !dropOffLocation || !dates?.endDate) {
    return null;
  }
  return {
    kind: 'car',
    pickupLocation,
    dropOffLocation,
    pickupAt: `${dates.startDate}T${times.pickupTime}`,
    dropOffAt: `${dates.endDate}T${times.dropOffTime}`,
    driverAge,
  };
}

export function isOneWayRental({ pickupLocation, dropOffLocation }: CarCriteria): boolean {
  return pickupLocation.code !== dropOffLocation.code;
}

export function buildCarForm(criteria: CarCriteria): CarForm {
  const { startDate, endDate, startTime, endTime } = splitRentalPeriod(criteria);
  const isOneWay = isOneWayRental(criteria);
  return {
    rentalType: isOneWay ? 'oneWay' : 'sameLocation',
    pickupLocation: criteria.pickupLocation,
    dropOffLocation: isOneWay ? criteria.dropOffLocation : null,
    dates: { startDate, endDate },
    times: { pickupTime: startTime, dropOffTime: endTime },
    driverAge: criteria.driverAge,
  };
}

export function buildCarRequest(criteria: CarCriteria): CarSearchRequest {
  return {
    kind: 'car',
    origin: criteria.pickupLocation.code,
    destination: criteria.dropOffLocation.code,
    ...splitRentalPeriod(criteria),
    driverAge: criteria.driverAge,
  };
}

function splitRentalPeriod({ pickupAt, dropOffAt }: CarCriteria) {
  return {
    startDate: pickupAt.slice(0, 10),
    startTime: pickupAt.slice(11, 16),
    endDate: dropOffAt.slice(0, 10),
    endTime: dropOffAt.slice(11, 16),
  };
}

export function mapCarFieldErrors(errors: Record<string, string>): CarFieldErrors {
  return {
    pickupLocation: errors.origin,
    dropOffLocation: errors.destination,
    dates: errors.startDate ?? errors.endDate,
    times: errors.startTime ?? errors.endTime,
  };
}
