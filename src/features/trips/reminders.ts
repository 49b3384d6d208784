/** Check-in and boarding reminders. The phone schedules them itself, so that they fire offline. */
import { t } from 'i18next';

import type { ApiClient } from '@/api/client';
import { HOUR_MS, MINUTE_MS } from '@/api/queryClient';
import { getAccountId } from '@/api/session';
import { fetchFlightStatuses } from '@/api/useFlightStatus';
import type { DeviceServices } from '@/device/services';
import { formatGate, getFlightPhase } from '@/features/flight-status';
import { replaceScheduledNotifications, type Reminder } from '@/features/notifications';
import { formatDate, formatTime } from '@/i18n/dates';
import { formatFlightNumber, joinDetails } from '@/i18n/text';

import { applyStatuses, listLiveFlightKeys } from './liveSegments';
import { listActiveFlights, type Flight, type Segment } from './segments';
import { findLayovers, type Layover } from './timeline/layovers';

const CHECK_IN_LEAD_MS = 24 * HOUR_MS;
const BOARDING_REMINDER_LEAD_MS = 15 * MINUTE_MS;
/** Used when the provider gives no boarding time. */
const DEFAULT_BOARDING_LEAD_MS = 40 * MINUTE_MS;
/** A boarding time further ahead of the departure was not updated after a delay. */
const MAX_BOARDING_LEAD_MS = 75 * MINUTE_MS;
/** Android allows an app 50 pending notifications, and iOS 64. */
const MAX_REMINDER_COUNT = 40;

function buildCommonFields(kind: 'checkIn' | 'boarding', flight: Flight): Omit<Reminder, 'body' | 'fireAt'> {
  return {
    id: `${kind}:${flight.flightKey}`,
    category: 'flightReminders',
    title: t(`flightStatus:reminders.${kind}.title`, { flightNumber: formatFlightNumber(flight) }),
    target: { type: 'flight', id: flight.flightKey },
  };
}

/** Check-in opens relative to the schedule, so a schedule change moves this reminder and a delay does not. */
function buildCheckInReminder(flight: Flight): Reminder {
  const { startAt, endLocation, status } = flight;
  const values = {
    city: endLocation.city,
    date: formatDate(startAt, 'withWeekday'),
    time: formatTime(startAt),
  };
  return {
    ...buildCommonFields('checkIn', flight),
    body: t('flightStatus:reminders.checkIn.body', values),
    fireAt: Date.parse(status?.departure.scheduledAt ?? startAt) - CHECK_IN_LEAD_MS,
  };
}

function getBoardingTime({ startAt, status }: Flight): number {
  const departureTime = Date.parse(startAt);
  const leadMs = status?.boardingAt ? departureTime - Date.parse(status.boardingAt) : 0;
  return departureTime - (leadMs > 0 && leadMs <= MAX_BOARDING_LEAD_MS ? leadMs : DEFAULT_BOARDING_LEAD_MS);
}

function buildBoardingReminder(flight: Flight): Reminder {
  const values = { city: flight.endLocation.city, time: formatTime(flight.startAt) };
  return {
    ...buildCommonFields('boarding', flight),
    body: joinDetails(t('flightStatus:reminders.boarding.body', values), formatGate(flight.status?.depGate)),
    fireAt: getBoardingTime(flight) - BOARDING_REMINDER_LEAD_MS,
  };
}

/** One check-in covers the connecting flights of a ticket. Without both references, the airline decides. */
function isCheckedThrough({ inbound, outbound }: Layover): boolean {
  return inbound.confirmationCode && outbound.confirmationCode
    ? inbound.confirmationCode === outbound.confirmationCode
    : inbound.carrier === outbound.carrier;
}

/** Returns the next reminders for live `segments`, earliest first. */
export function buildFlightReminders(segments: Segment[], now: number): Reminder[] {
  const flights = listActiveFlights(segments);
  const checkedThroughFlights = findLayovers(flights)
    .filter(isCheckedThrough)
    .map(layover => layover.outbound);
  const reminders = flights
    .filter(flight => getFlightPhase(flight, now) === 'upcoming')
    .flatMap(flight => [
      ...(checkedThroughFlights.includes(flight) ? [] : [buildCheckInReminder(flight)]),
      buildBoardingReminder(flight),
    ]);
  return [...new Map(reminders.map(reminder => [reminder.id, reminder])).values()]
    .filter(reminder => reminder.fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_REMINDER_COUNT);
}

/** Moves the reminders while the app is closed. A failed request leaves them as they are. */
export async function refreshFlightReminders({
  api,
  services,
}: {
  api: ApiClient;
  services: DeviceServices;
}): Promise<void> {
  const accountId = getAccountId();
  const [{ upcomingTrips }, { mutedCategories }] = await Promise.all([
    api.get('/trips', {}),
    api.get('/notification-settings', {}),
  ]);
  const segments = mutedCategories.includes('flightReminders')
    ? []
    : upcomingTrips.flatMap(trip => trip.segments);
  const statuses = await fetchFlightStatuses(api, listLiveFlightKeys(segments, Date.now()));
  if (accountId === getAccountId()) {
    await replaceScheduledNotifications(
      services,
      buildFlightReminders(applyStatuses(segments, statuses), Date.now()),
    );
  }
}
