/** The values of the booking form, and their conversion from a stored booking. */
import type { SegmentLocation, TripBooking } from '@/api/schema';
import { formatFlightNumber } from '@/i18n/text';

import type { OwnedSegment, SegmentKind } from '../segments';

export interface LocationValue {
  code: string;
  label: string;
}

/** Each kind uses some of these fields. Dates are `YYYY-MM-DD` and times `HH:mm`, local to their location. */
export interface SegmentValues {
  segmentId: string | null;
  flightNumber: string;
  name: string;
  startLocation: LocationValue | null;
  endLocation: LocationValue | null;
  startDate: string;
  startTime: string;
  endDate: string;
  endTime: string;
  confirmationCode: string;
  address: string;
  seat: string;
  room: string;
  vehicle: string;
  phone: string;
}

/** Each kind has its own segments, so that switching the kind loses no input. */
export interface BookingFormValues extends Record<SegmentKind, SegmentValues[]> {
  kind: SegmentKind;
  confirmationCode: string;
  /** Separated by commas. */
  travellerNames: string;
  notes: string;
}

export type BookingPrefill = Partial<Omit<BookingFormValues, SegmentKind>> & {
  segments?: Partial<SegmentValues>[];
};

const DEFAULT_TIMES = {
  flight: { startTime: '', endTime: '' },
  hotel: { startTime: '15:00', endTime: '11:00' },
  car: { startTime: '', endTime: '' },
};

export function buildLocationValue({
  code,
  city,
}: Pick<SegmentLocation, 'code' | 'city'>): LocationValue | null {
  // Only IATA codes mean something to a traveller. A town's code is longer.
  return code ? { code, label: code.length === 3 ? `${city} (${code})` : city } : null;
}

export function buildSegmentValues(kind: SegmentKind, values: Partial<SegmentValues> = {}): SegmentValues {
  return {
    segmentId: null,
    flightNumber: '',
    name: '',
    startLocation: null,
    endLocation: null,
    startDate: '',
    endDate: '',
    confirmationCode: '',
    address: '',
    seat: '',
    room: '',
    vehicle: '',
    phone: '',
    ...DEFAULT_TIMES[kind],
    ...values,
  };
}

export function buildFormValues({
  kind = 'flight',
  segments = [],
  ...values
}: BookingPrefill = {}): BookingFormValues {
  return {
    kind,
    confirmationCode: '',
    travellerNames: '',
    notes: '',
    flight: [buildSegmentValues('flight')],
    hotel: [buildSegmentValues('hotel')],
    car: [buildSegmentValues('car')],
    ...(segments.length > 0 && { [kind]: segments.map(segment => buildSegmentValues(kind, segment)) }),
    ...values,
  };
}

function convertSegment(segment: OwnedSegment, booking: TripBooking): SegmentValues {
  return {
    segmentId: segment.id,
    flightNumber: segment.kind === 'flight' ? formatFlightNumber(segment) : '',
    name: segment.kind === 'flight' ? '' : segment.name,
    startLocation: buildLocationValue(segment.startLocation),
    endLocation:
      segment.endLocation.code === segment.startLocation.code
        ? null
        : buildLocationValue(segment.endLocation),
    startDate: segment.startAt.slice(0, 10),
    startTime: segment.startAt.slice(11, 16),
    endDate: segment.endAt.slice(0, 10),
    endTime: segment.endAt.slice(11, 16),
    confirmationCode:
      segment.confirmationCode === booking.confirmationCode ? '' : (segment.confirmationCode ?? ''),
    address: segment.startLocation.address ?? '',
    seat: segment.seat ?? '',
    room: segment.room ?? '',
    vehicle: segment.kind === 'car' ? (segment.vehicle ?? '') : '',
    phone: segment.phone ?? '',
  };
}

export function buildEditPrefill(booking: TripBooking, segments: OwnedSegment[]): BookingPrefill {
  return {
    kind: booking.kind,
    confirmationCode: booking.confirmationCode ?? '',
    travellerNames: segments[0].travellerNames.join(', '),
    notes: segments[0].notes ?? '',
    segments: segments.map(segment => convertSegment(segment, booking)),
  };
}
