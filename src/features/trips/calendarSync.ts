import { t } from 'i18next';
import moment from 'moment';

import type { TripDetail } from '@/api/schema';
import type { CalendarEvent, DeviceCalendar } from '@/device/calendar';
import { formatFlightNumber, joinDetails } from '@/i18n/text';

import { formatReference, getSegmentTitle } from './segments';
import { listSegmentEntries, type SegmentEntry } from './timeline/buildTimeline';

const STAY_EVENT_MINUTES = 30;
// The link in an event's notes identifies it, also after a reinstall or on the user's other phone.
const EVENT_LINK_PATTERN = /farewing:\/\/trips\/([\w-]+)\?entry=([\w-]+)/;

function buildEvent(tripId: string, entry: SegmentEntry): CalendarEvent {
  const { segment, location } = entry;
  const label =
    entry.type === 'flight' ? formatFlightNumber(entry.segment) : t(`trips:timeline.${entry.type}`);
  return {
    title: joinDetails(label, getSegmentTitle(segment)),
    startAt: entry.at,
    endAt:
      entry.type === 'flight'
        ? segment.endAt
        : moment(entry.at).add(STAY_EVENT_MINUTES, 'minutes').toISOString(),
    timeZone: location.tz,
    location: [location.address, location.name].filter(Boolean).join(', '),
    notes: [formatReference(segment), `farewing://trips/${tripId}?entry=${entry.key}`]
      .filter(Boolean)
      .join('\n'),
  };
}

/** Creates, updates and deletes events until the calendar matches `trip`. Returns the number created. */
export async function syncTripToCalendar(calendar: DeviceCalendar, trip: TripDetail): Promise<number> {
  // The period is wide enough to find the events of a trip that was rescheduled.
  const events = await calendar.listEvents(
    moment(trip.startAt).subtract(1, 'year').toDate(),
    moment(trip.endAt).add(1, 'year').toDate(),
  );
  const entries = trip.segments.filter(segment => !segment.isCancelled).flatMap(listSegmentEntries);
  const missingEntries = new Map(entries.map(entry => [entry.key, entry]));

  for (const event of events) {
    const [, tripId, entryKey] = EVENT_LINK_PATTERN.exec(event.notes) ?? [];
    const entry = entryKey && missingEntries.get(entryKey);
    if (entry) {
      await calendar.updateEvent(event.id, buildEvent(trip.id, entry));
      missingEntries.delete(entry.key);
    } else if (tripId === trip.id) {
      await calendar.deleteEvent(event.id);
    }
  }
  for (const entry of missingEntries.values()) {
    await calendar.createEvent(buildEvent(trip.id, entry));
  }
  return missingEntries.size;
}
