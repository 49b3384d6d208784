import { t } from 'i18next';

import { MINUTE_MS } from '@/api/queryClient';
import { countMinutesBetween, formatCountdown } from '@/i18n/countdown';
import { formatDate, formatDuration, formatTime } from '@/i18n/dates';
import { formatFlightNumber, joinDetails } from '@/i18n/text';
import type { Tone } from '@/theme';

import { getFlightPhase, getReportedPhase, LIVE_WINDOW_MS, type LiveFlight } from './liveFlight';

/** A smaller difference from the schedule counts as on time. */
export const MIN_DELAY_MINUTES = 5;

interface StatusLabel {
  label: string;
  tone: Tone;
}

export function formatFlightRoute({ startLocation, endLocation }: LiveFlight): string {
  return t('route', { origin: startLocation.city, destination: endLocation.city });
}

export function formatOperatingFlight({ operatingCarrier, operatingNumber }: LiveFlight): string | null {
  return operatingNumber
    ? t('flightStatus:operatedAs', { flightNumber: `${operatingCarrier} ${operatingNumber}` })
    : null;
}

export function formatGate(gate?: string | null): string | undefined {
  return gate ? t('flightStatus:gateNamed', { gate }) : undefined;
}

export function formatAge(instant: string, now: number): string {
  const minuteCount = Math.floor((now - Date.parse(instant)) / MINUTE_MS);
  return minuteCount < 1
    ? t('flightStatus:age.now')
    : t('flightStatus:age.past', { duration: formatCountdown(minuteCount) });
}

function describeDelay(delayMinutes: number): StatusLabel {
  const duration = formatDuration(Math.abs(delayMinutes));
  if (Math.abs(delayMinutes) < MIN_DELAY_MINUTES) {
    return { label: t('flightStatus:badge.onTime'), tone: 'success' };
  }
  return delayMinutes > 0
    ? { label: t('flightStatus:badge.late', { duration }), tone: 'warning' }
    : { label: t('flightStatus:badge.early', { duration }), tone: 'success' };
}

export function describeStatus(flight: LiveFlight, now: number): StatusLabel {
  const { status } = flight;
  if (flight.isCancelled) {
    return { label: t('flightStatus:badge.cancelled'), tone: 'danger' };
  }
  if (!status) {
    return { label: t('flightStatus:badge.noStatus'), tone: 'neutral' };
  }
  if (status.divertedTo || status.state === 'diverted') {
    return { label: t('flightStatus:badge.diverted'), tone: 'danger' };
  }
  const phase = getFlightPhase(flight, now);
  if (phase !== getReportedPhase(status)) {
    return { label: t('flightStatus:badge.outdated'), tone: 'neutral' };
  }
  if (phase === 'arrived') {
    return { label: t('flightStatus:badge.landed'), tone: 'success' };
  }
  if (status.state === 'boarding') {
    return { label: t('flightStatus:badge.boarding'), tone: 'accent' };
  }
  const isDistant = Date.parse(flight.startAt) - now > LIVE_WINDOW_MS;
  return isDistant && status.delayMin < MIN_DELAY_MINUTES
    ? { label: t('flightStatus:badge.scheduled'), tone: 'neutral' }
    : describeDelay(status.delayMin);
}

/** "Lands in 2h 54m". A time that only the schedule gives is "due", because nothing confirms it. */
export function describeCountdown(flight: LiveFlight, now: number): string | undefined {
  const { status, startAt, endAt } = flight;
  const phase = getFlightPhase(flight, now);
  if (phase === 'cancelled') {
    return undefined;
  }
  const isConfirmed = status !== undefined && getReportedPhase(status) === phase;
  if (phase === 'arrived') {
    return t(`flightStatus:countdown.arrived.${isConfirmed ? 'confirmed' : 'due'}`, {
      age: formatAge(endAt, now),
    });
  }
  const minuteCount = countMinutesBetween(now, phase === 'upcoming' ? startAt : endAt);
  if (minuteCount <= 0) {
    return t(`flightStatus:countdown.${phase}.overdue`);
  }
  return t(`flightStatus:countdown.${phase}.${isConfirmed ? 'confirmed' : 'due'}`, {
    duration: formatCountdown(minuteCount),
  });
}

/** The gate before departure, the arrival gate in the air, and the baggage belt after landing. */
export function describeNextLocation(flight: LiveFlight, now: number): string | undefined {
  const { depGate, arrGate, baggageBelt } = flight.status ?? {};
  switch (getFlightPhase(flight, now)) {
    case 'upcoming':
      return formatGate(depGate);
    case 'enRoute':
      return arrGate ? t('flightStatus:arrivalGateNamed', { gate: arrGate }) : undefined;
    case 'arrived':
      return baggageBelt ? t('flightStatus:beltNamed', { belt: baggageBelt }) : undefined;
    case 'cancelled':
      return undefined;
  }
}

/** The whole flight in one line, for screen readers and shared messages. */
export function summarizeFlight(flight: LiveFlight, now: number): string {
  return joinDetails(
    formatFlightNumber(flight),
    formatFlightRoute(flight),
    formatDate(flight.startAt, 'withWeekday'),
    `${formatTime(flight.startAt)} – ${formatTime(flight.endAt)}`,
    describeStatus(flight, now).label,
    describeNextLocation(flight, now),
  );
}
