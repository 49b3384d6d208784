import { t } from 'i18next';

import type { SharedTrip, TripDetail } from '@/api/schema';
import type { StatusFields } from '@/features/flight-status';

export type OwnedSegment = TripDetail['segments'][number];

/** A segment as its owner or a share link's viewer sees it. */
export type Segment = SharedTrip['segments'][number] &
  StatusFields &
  Partial<Pick<OwnedSegment, 'confirmationCode'>>;
export type Flight = Extract<Segment, { kind: 'flight' }>;
/** A hotel stay or a car rental. */
export type Stay = Exclude<Segment, Flight>;
export type SegmentKind = Segment['kind'];

export const SEGMENT_KINDS: SegmentKind[] = ['flight', 'hotel', 'car'];

export const SEGMENT_ROUTES = { flight: 'FlightSegment', hotel: 'HotelSegment', car: 'CarSegment' } as const;

/** A cancelled booking gets no status, so a cancelled flight that has one was cancelled by its airline. */
export function isBookedFlight(segment: Segment): segment is Flight {
  return segment.kind === 'flight' && (!segment.isCancelled || segment.status !== undefined);
}

export function listActiveFlights(segments: Segment[]): Flight[] {
  return segments.filter((segment): segment is Flight => segment.kind === 'flight' && !segment.isCancelled);
}

export function formatTerminal(terminal: string | null): string | null {
  return terminal && t('trips:timeline.terminal', { terminal });
}

export function formatReference({ confirmationCode }: Segment): string | null {
  return confirmationCode ? t('trips:timeline.reference', { code: confirmationCode }) : null;
}

export function getSegmentTitle(segment: Segment): string {
  return segment.kind === 'flight'
    ? t('route', { origin: segment.startLocation.city, destination: segment.endLocation.city })
    : segment.name;
}
