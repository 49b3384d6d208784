import { t } from 'i18next';
import moment from 'moment';

import { formatDuration } from '@/i18n/dates';

export const DAY_MINUTES = 24 * 60;

/** Rounds up, so that a countdown reaches 0 only when `end` has come. */
export function countMinutesBetween(start: string | number, end: string | number): number {
  return Math.ceil(moment(new Date(end)).diff(new Date(start), 'minutes', true));
}

export function formatCountdown(minuteCount: number): string {
  return minuteCount < 2 * DAY_MINUTES
    ? formatDuration(minuteCount)
    : t('trips:counts.day', { count: Math.round(minuteCount / DAY_MINUTES) });
}
