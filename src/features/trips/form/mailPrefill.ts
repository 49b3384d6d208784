import type { MailPrefill, PrefillSegment } from '@/api/schema';

import { buildLocationValue, type BookingPrefill, type SegmentValues } from './bookingForm';

function convertSegment(segment: PrefillSegment): Partial<SegmentValues> {
  return {
    flightNumber: segment.flightNumber ?? '',
    name: segment.name ?? '',
    startLocation: segment.startLocation && buildLocationValue(segment.startLocation),
    endLocation: segment.endLocation && buildLocationValue(segment.endLocation),
    startDate: segment.startDate ?? '',
    endDate: segment.endDate ?? '',
    // A missing time keeps the form's default, such as a hotel's usual check-in time.
    ...(segment.startTime && { startTime: segment.startTime.slice(0, 5) }),
    ...(segment.endTime && { endTime: segment.endTime.slice(0, 5) }),
  };
}

export function convertMailPrefill({ kind, confirmationCode, segments }: MailPrefill): BookingPrefill {
  return {
    kind: kind ?? undefined,
    confirmationCode: confirmationCode ?? '',
    segments: segments.map(convertSegment),
  };
}
