import { t } from 'i18next';

import type { AirportVenue } from '@/api/schema';
import { formatDate, formatTime } from '@/i18n/dates';

const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const REFERENCE_MONDAY_MS = Date.UTC(2024, 0, 1);

type WeeklyHours = NonNullable<AirportVenue['weeklyHours']>;

/** Returns the minutes since Monday 00:00 in `timeZone`. */
export function getMinuteOfWeek(now: number, timeZone: string): number {
  const text = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).format(now);
  const [hours, minutes] = text.slice(-5).split(':').map(Number);
  return WEEKDAY_NAMES.indexOf(text.slice(0, 3)) * MINUTES_PER_DAY + hours * 60 + minutes;
}

function convertToDateTime(minuteOfWeek: number): string {
  return new Date(REFERENCE_MONDAY_MS + minuteOfWeek * 60_000).toISOString();
}

export function describeOpenState(weeklyHours: WeeklyHours, minuteOfWeek: number): string {
  const [start, end] =
    weeklyHours.find(interval => interval[1] > minuteOfWeek) ??
    weeklyHours[0].map(minute => minute + MINUTES_PER_WEEK);
  if (start <= minuteOfWeek) {
    return end - minuteOfWeek > MINUTES_PER_DAY
      ? t('airportGuide:venues.alwaysOpen')
      : t('airportGuide:venues.openUntil', { time: formatTime(convertToDateTime(end)) });
  }
  const opensAt = convertToDateTime(start);
  const weekday = start - minuteOfWeek >= MINUTES_PER_DAY ? `${formatDate(opensAt, 'weekday')} ` : '';
  return t('airportGuide:venues.closedUntil', { time: weekday + formatTime(opensAt) });
}

/** A night's interval belongs to the day on which it starts. One longer than a day is split at midnight. */
function listDayIntervals(weeklyHours: WeeklyHours, dayStart: number): number[][] {
  const dayEnd = dayStart + MINUTES_PER_DAY;
  const sundayNightEnd = weeklyHours[weeklyHours.length - 1][1] - MINUTES_PER_WEEK;
  return weeklyHours
    .filter(([start, end]) => start > 0 || end !== sundayNightEnd)
    .map(([start, end]) =>
      end - start >= MINUTES_PER_DAY ? [Math.max(start, dayStart), Math.min(end, dayEnd)] : [start, end],
    )
    .filter(([start, end]) => start >= dayStart && start < Math.min(end, dayEnd));
}

export function listDailyHours(weeklyHours: WeeklyHours, minuteOfWeek: number) {
  return WEEKDAY_NAMES.map((_, dayIndex) => {
    const ranges = listDayIntervals(weeklyHours, dayIndex * MINUTES_PER_DAY).map(([start, end]) =>
      end - start === MINUTES_PER_DAY
        ? t('airportGuide:venues.alwaysOpen')
        : `${formatTime(convertToDateTime(start))} – ${formatTime(convertToDateTime(end))}`,
    );
    return {
      weekday: formatDate(convertToDateTime(dayIndex * MINUTES_PER_DAY), 'weekday'),
      hours: ranges.join(', ') || t('airportGuide:venues.closed'),
      isToday: dayIndex === Math.floor(minuteOfWeek / MINUTES_PER_DAY),
    };
  });
}
