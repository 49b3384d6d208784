/**
 * Formats ISO dates and date-times as the wall-clock time that they spell, ignoring their UTC offset and the
 * phone's time zone: `2027-03-09T18:05:00+07:00` is 18:05 on March 9 everywhere.
 */
import { t } from 'i18next';
import moment from 'moment';

import { cacheFormatters, getRegionalSettings } from './regionalSettings';

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

const DATE_STYLES = {
  short: { month: 'short', day: 'numeric' },
  withYear: { month: 'short', day: 'numeric', year: 'numeric' },
  withWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  full: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  dayHeading: { weekday: 'long', month: 'long', day: 'numeric' },
  weekday: { weekday: 'short' },
  month: { month: 'long' },
  monthAndYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const getFormatter = cacheFormatters(
  (locale, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, { ...options, timeZone: 'UTC' }),
);

function parseWallClock(isoValue: string): Date {
  return new Date(`${isoValue.slice(0, 10)}T${isoValue.slice(11, 16) || '00:00'}:00Z`);
}

export function formatDate(isoValue: string, style: keyof typeof DATE_STYLES = 'short'): string {
  return getFormatter(DATE_STYLES[style]).format(parseWallClock(isoValue));
}

export function formatTime(isoDateTime: string): string {
  const options: Intl.DateTimeFormatOptions = getRegionalSettings().uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  // A no-break space keeps AM or PM on the same line as the digits.
  return getFormatter(options).format(parseWallClock(isoDateTime)).replace(/\s/g, '\u00A0');
}

/** Names the month once when both dates are in it: "Mar 9 – 16" or "9 – 16 Mar". Hermes lacks formatRange. */
export function formatDateRange(startDate: string, endDate?: string | null): string {
  const start = formatDate(startDate);
  if (!endDate || countDaysBetween(startDate, endDate) === 0) {
    return start;
  }
  const end = formatDate(endDate);
  if (startDate.slice(0, 7) !== endDate.slice(0, 7)) {
    return `${start} – ${end}`;
  }
  const [startDay, endDay] = [startDate, endDate].map(date => String(parseWallClock(date).getUTCDate()));
  if (start.endsWith(` ${startDay}`)) {
    return `${start} – ${endDay}`;
  }
  return `${start.startsWith(`${startDay} `) ? startDay : start} – ${end}`;
}

/** Formats an instant in the phone's time zone, with its date unless that is today. */
export function formatInstant(instant: string | number): string {
  const localValue = moment(instant).format();
  const time = formatTime(localValue);
  return localValue.startsWith(getToday()) ? time : `${formatDate(localValue)}, ${time}`;
}

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return hours > 0
    ? t('duration.hoursMinutes', { hours, minutes: String(minutes).padStart(2, '0') })
    : t('duration.minutes', { minutes });
}

export function getToday(): string {
  return moment().format(ISO_DATE_FORMAT);
}

export function addToDate(isoDate: string, amount: number, unit: 'days' | 'months' = 'days'): string {
  return moment.utc(isoDate).add(amount, unit).format(ISO_DATE_FORMAT);
}

export function clampDate(isoDate: string, minDate = isoDate, maxDate = isoDate): string {
  if (isoDate < minDate) {
    return minDate;
  }
  return isoDate > maxDate ? maxDate : isoDate;
}

/** Counts calendar days from the local date of `start` to the local date of `end`. */
export function countDaysBetween(start: string, end: string): number {
  return moment.utc(end.slice(0, 10)).diff(moment.utc(start.slice(0, 10)), 'days');
}

/** Counts started 24-hour periods by the local clock, so that a change of UTC offset adds none. At least 1. */
export function countStartedDays(start: string, end: string): number {
  const startsAnotherDay = end.slice(11, 16) > start.slice(11, 16);
  return Math.max(countDaysBetween(start, end) + Number(startsAnotherDay), 1);
}
