/** Converts the form's values to a request, and the request's field errors back to the form's fields. */
import { ApiError } from '@/api/errors';
import type {
  ManualCar,
  ManualCarBooking,
  ManualFlight,
  ManualFlightBooking,
  ManualHotel,
  ManualHotelBooking,
} from '@/api/schema';

import type { SegmentKind } from '../segments';
import type { BookingFormValues, SegmentValues } from './bookingForm';

const FORM_FIELD_NAMES: Record<string, keyof SegmentValues | undefined> = {
  origin: 'startLocation',
  location: 'startLocation',
  pickupLocation: 'startLocation',
  destination: 'endLocation',
  dropOffLocation: 'endLocation',
  departureLocal: 'startDate',
  checkInLocal: 'startDate',
  pickupLocal: 'startDate',
  arrivalLocal: 'endDate',
  checkOutLocal: 'endDate',
  dropOffLocal: 'endDate',
  pickupAddress: 'address',
};

function buildFlight(values: SegmentValues): ManualFlight {
  return {
    id: values.segmentId,
    flightNumber: values.flightNumber,
    origin: values.startLocation?.code ?? '',
    destination: values.endLocation?.code ?? '',
    departureLocal: `${values.startDate}T${values.startTime}`,
    arrivalLocal: `${values.endDate}T${values.endTime}`,
    confirmationCode: values.confirmationCode,
    seat: values.seat,
  };
}

function buildHotel(values: SegmentValues): ManualHotel {
  return {
    id: values.segmentId,
    name: values.name,
    location: values.startLocation?.code ?? '',
    address: values.address,
    checkInLocal: `${values.startDate}T${values.startTime}`,
    checkOutLocal: `${values.endDate}T${values.endTime}`,
    room: values.room,
    phone: values.phone,
  };
}

function buildCar(values: SegmentValues): ManualCar {
  return {
    id: values.segmentId,
    name: values.name,
    pickupLocation: values.startLocation?.code ?? '',
    pickupAddress: values.address,
    pickupLocal: `${values.startDate}T${values.startTime}`,
    dropOffLocation: values.endLocation?.code,
    dropOffLocal: `${values.endDate}T${values.endTime}`,
    vehicle: values.vehicle,
    phone: values.phone,
  };
}

export function buildBookingRequest(
  values: BookingFormValues,
): ManualFlightBooking | ManualHotelBooking | ManualCarBooking {
  const fields = {
    confirmationCode: values.confirmationCode,
    travellerNames: values.travellerNames
      .split(/[,;]/)
      .map(name => name.trim())
      .filter(Boolean),
    notes: values.notes,
  };
  switch (values.kind) {
    case 'flight':
      return { ...fields, kind: 'flight', segments: values.flight.map(buildFlight) };
    case 'hotel':
      return { ...fields, kind: 'hotel', segments: values.hotel.map(buildHotel) };
    case 'car':
      return { ...fields, kind: 'car', segments: values.car.map(buildCar) };
  }
}

export function renameFieldErrors(error: Error, kind: SegmentKind): Error {
  if (!(error instanceof ApiError)) {
    return error;
  }
  const entries = Object.entries(error.fieldErrors).map(([path, message]) => {
    const [root, index, name] = path.split('.');
    return [name ? `${kind}.${index}.${FORM_FIELD_NAMES[name] ?? name}` : root, message];
  });
  return new ApiError(error.kind, error.status, {
    message: error.message,
    fieldErrors: Object.fromEntries(entries),
  });
}
