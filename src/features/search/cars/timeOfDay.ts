/** Conversions of a time of day that is written as HH:mm. */
import moment from 'moment';

import { formatTime, getToday } from '@/i18n/dates';

export function convertTimeToMinutes(time: string): number {
  return moment.duration(time).asMinutes();
}

export function convertMinutesToTime(minutes: number): string {
  return moment.utc(0).add(minutes, 'minutes').format('HH:mm');
}

export function formatTimeOfDay(time: string): string {
  return formatTime(`${getToday()}T${time}`);
}
