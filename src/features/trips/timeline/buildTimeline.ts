import type { SegmentLocation } from '@/api/schema';
import { addToDate } from '@/i18n/dates';

import { isBookedFlight, listActiveFlights, type Flight, type Segment, type Stay } from '../segments';
import { findLayovers, type Layover } from './layovers';

interface EntryFields {
  key: string;
  /** An ISO date-time with the UTC offset of `location`. */
  at: string;
  location: SegmentLocation;
}

export type FlightEntry = EntryFields & { type: 'flight'; segment: Flight };
export type StayEntry = EntryFields & { type: 'checkIn' | 'checkOut' | 'pickup' | 'dropOff'; segment: Stay };
export type LayoverEntry = EntryFields & { type: 'layover'; layover: Layover };
export type SegmentEntry = FlightEntry | StayEntry;
export type TimelineEntry = SegmentEntry | LayoverEntry;

export interface TimelineDay {
  /** Unique, unlike `date`, which repeats after a flight east across the date line. */
  key: string;
  date: string;
  entries: TimelineEntry[];
}

type FlightsByDate = Partial<Record<string, Flight[]>>;

const STAY_ENTRY_TYPES = { hotel: ['checkIn', 'checkOut'], car: ['pickup', 'dropOff'] } as const;

function getLocalDate(isoDateTime: string): string {
  return isoDateTime.slice(0, 10);
}

export function listSegmentEntries(segment: Segment): SegmentEntry[] {
  const start = { key: `${segment.id}-start`, at: segment.startAt, location: segment.startLocation };
  if (segment.kind === 'flight') {
    return [{ ...start, type: 'flight', segment }];
  }
  const [startType, endType] = STAY_ENTRY_TYPES[segment.kind];
  return [
    { ...start, type: startType, segment },
    { key: `${segment.id}-end`, at: segment.endAt, location: segment.endLocation, type: endType, segment },
  ];
}

function buildLayoverEntry(layover: Layover): LayoverEntry {
  const { inbound, outbound } = layover;
  return {
    key: `${inbound.id}-layover`,
    at: outbound.startAt,
    location: outbound.startLocation,
    type: 'layover',
    layover,
  };
}

function groupByDepartureDate(flights: Flight[]): FlightsByDate {
  const flightsByDate: FlightsByDate = {};
  for (const flight of flights) {
    (flightsByDate[getLocalDate(flight.startAt)] ??= []).push(flight);
  }
  return flightsByDate;
}

/**
 * A hotel's times are limits, not appointments: check-in follows the flights that bring the traveller, and
 * check-out precedes the flights of its day. The millisecond offsets place an entry next to its flight.
 */
function getSortTime(entry: TimelineEntry, flightsByDate: FlightsByDate): number {
  const time = Date.parse(entry.at);
  const date = getLocalDate(entry.at);
  switch (entry.type) {
    case 'layover':
      return time - 1;
    case 'checkIn': {
      const checkOutTime = Date.parse(entry.segment.endAt);
      // Further west, a flight of the previous date can leave after the check-in time.
      const inbound = [addToDate(date, -1), date]
        .flatMap(departureDate => flightsByDate[departureDate] ?? [])
        .filter(flight => Date.parse(flight.endAt) < checkOutTime);
      return Math.max(time, ...inbound.map(flight => Date.parse(flight.startAt) + 1));
    }
    case 'checkOut': {
      const outbound = (flightsByDate[date] ?? []).filter(
        flight =>
          date > getLocalDate(entry.segment.startAt) &&
          flight.startLocation.tz === entry.location.tz &&
          flight.endLocation.city !== entry.location.city,
      );
      return Math.min(time, ...outbound.map(flight => Date.parse(flight.startAt) - 2));
    }
    default:
      return time;
  }
}

/**
 * Orders segments into days by their local dates. `segments` are in scheduled order. To show a flight's
 * updated times, replace its `startAt` and `endAt`: the days, order and layovers follow.
 */
export function buildTimeline(segments: Segment[]): TimelineDay[] {
  const flights = listActiveFlights(segments);
  const flightsByDate = groupByDepartureDate(flights);
  const sortedEntries = [
    ...segments.flatMap(listSegmentEntries),
    ...findLayovers(flights).map(buildLayoverEntry),
  ]
    .map(entry => ({ entry, sortTime: getSortTime(entry, flightsByDate) }))
    .sort((first, second) => first.sortTime - second.sortTime);

  const days: TimelineDay[] = [];
  for (const { entry } of sortedEntries) {
    const date = getLocalDate(entry.at);
    const lastDay: TimelineDay | undefined = days[days.length - 1];
    if (lastDay?.date === date) {
      lastDay.entries.push(entry);
    } else {
      days.push({ key: `${days.length}-${date}`, date, entries: [entry] });
    }
  }
  return days;
}

/** Returns the flight in progress, or else the next entry. A flight that its airline cancelled counts. */
export function findNextEntry(days: TimelineDay[], now: number): SegmentEntry | undefined {
  const entries = days
    .flatMap(day => day.entries)
    .filter(entry => entry.type !== 'layover')
    .filter(({ segment }) => isBookedFlight(segment) || !segment.isCancelled);
  // A check-out that precedes a departed flight has happened, even if its time has not come.
  const lastDepartureIndex = entries
    .map(({ type, at, segment }) => type === 'flight' && !segment.isCancelled && Date.parse(at) <= now)
    .lastIndexOf(true);
  return entries.find(({ type, at, segment }, index) =>
    type === 'flight' ? Date.parse(segment.endAt) > now : index > lastDepartureIndex && Date.parse(at) > now,
  );
}
