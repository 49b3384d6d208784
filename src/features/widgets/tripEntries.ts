import { t } from 'i18next';

import type { EntryFlight, TripEntry } from '@/device/widgets';
import {
  describeNextLocation,
  describeStatus,
  formatFlightRoute,
  formatGate,
  getFlightPhase,
} from '@/features/flight-status';
import {
  buildTimeline,
  isBookedFlight,
  type Flight,
  type StayEntry,
  type StoredSegments,
} from '@/features/trips';
import { formatFlightNumber } from '@/i18n/text';

import { buildAsOfText, buildTimeText } from './timedText';

/** WidgetKit renders every timeline entry in advance, within a memory limit. */
const MAX_ENTRY_COUNT = 16;

function buildFlightEntry(
  flight: Flight,
  event: 'departure' | 'arrival' | 'cancelled',
  liveDetails: Pick<EntryFlight, 'status' | 'gate'>,
  storedAt: number,
): TripEntry {
  const { airline, startLocation, endLocation } = flight;
  const eventAt = event === 'arrival' ? flight.endAt : flight.startAt;
  return {
    kind: 'flight',
    url: `farewing://flights/${flight.flightKey}`,
    at: Date.parse(eventAt),
    label: formatFlightNumber(flight),
    title: formatFlightRoute(flight),
    flight: {
      airlineCode: airline.code,
      airlineColor: airline.color,
      origin: startLocation.code ?? startLocation.city,
      destination: endLocation.code ?? endLocation.city,
      ...liveDetails,
    },
    countdownPrefix: t(`widgets:trips.countdown.${event}`),
    time: buildTimeText(eventAt),
    asOf: buildAsOfText(flight.status?.updatedAt ?? storedAt),
  };
}

function listFlightEntries(flight: Flight, storedAt: number, now: number): TripEntry[] {
  const status = flight.status ? describeStatus(flight, now) : null;
  const currentDetails = { status, gate: describeNextLocation(flight, now) ?? null };
  const arrivalGate = formatGate(flight.status?.arrGate) ?? null;
  switch (getFlightPhase(flight, now)) {
    case 'cancelled':
      return isBookedFlight(flight) ? [buildFlightEntry(flight, 'cancelled', currentDetails, storedAt)] : [];
    case 'upcoming':
      // A flight can still be at its gate after its departure time.
      if (Date.parse(flight.startAt) <= now) {
        return [buildFlightEntry(flight, 'arrival', currentDetails, storedAt)];
      }
      return [
        buildFlightEntry(flight, 'departure', currentDetails, storedAt),
        // The status from before departure says nothing about the landing.
        buildFlightEntry(flight, 'arrival', { status: null, gate: arrivalGate }, storedAt),
      ];
    case 'enRoute':
      return [buildFlightEntry(flight, 'arrival', { status, gate: arrivalGate }, storedAt)];
    case 'arrived':
      return [];
  }
}

function buildStayEntry({ type, at, segment }: StayEntry, { segments, storedAt }: StoredSegments): TripEntry {
  return {
    kind: segment.kind,
    url: `farewing://trips/${segments.find(({ id }) => id === segment.id)?.tripId}`,
    at: Date.parse(at),
    label: t(`trips:timeline.${type}`),
    title: segment.name,
    flight: null,
    countdownPrefix: t(`widgets:trips.countdown.${type}`),
    time: buildTimeText(at),
    asOf: buildAsOfText(storedAt),
  };
}

/** True for an 11:00 check-out before a 06:00 flight, which would stay on the widget until after that flight. */
function isHidingFlight(entry: TripEntry, laterEntries: TripEntry[]): boolean {
  return (
    entry.kind !== 'flight' && laterEntries.some(later => later.kind === 'flight' && later.at <= entry.at)
  );
}

export function listTripEntries(stored: StoredSegments, now: number): TripEntry[] {
  const entries: TripEntry[] = [];
  for (const day of buildTimeline(stored.segments)) {
    const dayEntries = day.entries.flatMap(entry => {
      if (entry.type === 'flight') {
        return listFlightEntries(entry.segment, stored.storedAt, now);
      }
      return entry.type === 'layover' || entry.segment.isCancelled ? [] : [buildStayEntry(entry, stored)];
    });
    entries.push(...dayEntries.filter(entry => entry.at > now));
    if (entries.length >= MAX_ENTRY_COUNT) {
      break;
    }
  }
  return entries
    .filter((entry, index) => !isHidingFlight(entry, entries.slice(index + 1)))
    .slice(0, MAX_ENTRY_COUNT);
}
