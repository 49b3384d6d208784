import type { HotelSearchRequest, Location } from '@/api/schema';
import type { DateRange } from '@/components/modals';

export interface Occupancy {
  guests: number;
  rooms: number;
}

export interface HotelForm {
  destination: Location | null;
  dates: DateRange | null;
  occupancy: Occupancy;
}

export interface HotelCriteria extends Occupancy {
  kind: 'hotel';
  destination: Location;
  checkInDate: string;
  checkOutDate: string;
}

type RequiredHotelField = 'destination' | 'dates';
export type HotelField = RequiredHotelField | 'occupancy';
export type HotelFieldErrors = Partial<Record<HotelField, string>>;

export const EMPTY_HOTEL_FORM: HotelForm = {
  destination: null,
  dates: null,
  occupancy: { guests: 2, rooms: 1 },
};

export function listMissingHotelFields(form: HotelForm): RequiredHotelField[] {
  const values = { destination: form.destination, dates: form.dates?.endDate };
  return (['destination', 'dates'] as const).filter(field => !values[field]);
}

export function buildHotelCriteria({ destination, dates, occupancy }: HotelForm): HotelCriteria | null {
  if (!destination || !dates?.endDate) {
    return null;
  }
  return {
    kind: 'hotel',
    destination,
    checkInDate: dates.startDate,
    checkOutDate: dates.endDate,
    ...occupancy,
  };
}

export function buildHotelForm({
  destination,
  checkInDate,
  checkOutDate,
  guests,
  rooms,
}: HotelCriteria): HotelForm {
  return {
    destination,
    dates: { startDate: checkInDate, endDate: checkOutDate },
    occupancy: { guests, rooms },
  };
}

export function buildHotelRequest(criteria: HotelCriteria): HotelSearchRequest {
  return {
    kind: 'hotel',
    destination: criteria.destination.code,
    startDate: criteria.checkInDate,
    endDate: criteria.checkOutDate,
    passengers: criteria.guests,
    rooms: criteria.rooms,
  };
}

export function mapHotelFieldErrors(errors: Record<string, string>): HotelFieldErrors {
  return {
    destination: errors.destination,
    dates: errors.startDate ?? errors.endDate,
    occupancy: errors.passengers ?? errors.rooms,
  };
}
