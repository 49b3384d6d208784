/** The fields of a typed flight that the airline's schedule can fill. */
import type { FlightStatus } from '@/api/schema';

import { buildLocationValue, type SegmentValues } from './bookingForm';

export const SCHEDULE_FIELDS = ['startLocation', 'endLocation', 'startTime', 'endDate', 'endTime'] as const;

type ScheduleField = (typeof SCHEDULE_FIELDS)[number];
export type Schedule = Pick<SegmentValues, ScheduleField>;

export const EMPTY_SCHEDULE: Schedule = {
  startLocation: null,
  endLocation: null,
  startTime: '',
  endDate: '',
  endTime: '',
};

export function buildSchedule({ origin, destination, departure, arrival }: FlightStatus): Schedule {
  return {
    startLocation: buildLocationValue(origin),
    endLocation: buildLocationValue(destination),
    startTime: departure.scheduledAt.slice(11, 16),
    endDate: arrival.scheduledAt.slice(0, 10),
    endTime: arrival.scheduledAt.slice(11, 16),
  };
}

function getFieldText(schedule: Schedule, field: ScheduleField): string {
  const value = schedule[field];
  return typeof value === 'string' ? value : (value?.code ?? '');
}

/** True if each field of `schedule` equals that field of at least one of `sources`. */
export function isTakenFrom(schedule: Schedule, ...sources: Schedule[]): boolean {
  return SCHEDULE_FIELDS.every(field =>
    sources.some(source => getFieldText(source, field) === getFieldText(schedule, field)),
  );
}

/**
 * Returns the values to write into the form after a lookup found `legs`, or null to leave it. `lastFilled` is what
 * the previous lookup wrote, which is replaced or cleared. What the user entered is never overwritten.
 */
export function selectScheduleToFill(
  current: Schedule,
  lastFilled: Schedule,
  legs: Schedule[],
): Schedule | null {
  if (legs.some(leg => isTakenFrom(current, leg))) {
    return null;
  }
  const compatibleLegs = legs.filter(leg => isTakenFrom(current, EMPTY_SCHEDULE, lastFilled, leg));
  if (compatibleLegs.length === 1) {
    return compatibleLegs[0];
  }
  return lastFilled !== EMPTY_SCHEDULE && isTakenFrom(current, lastFilled) ? EMPTY_SCHEDULE : null;
}
