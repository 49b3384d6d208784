import { t } from 'i18next';
import moment from 'moment';

import { MINUTE_MS } from '@/api/queryClient';
import type { Notification } from '@/api/schema';
import { countDaysBetween, formatDate, formatTime } from '@/i18n/dates';

export interface InboxRow {
  notification: Notification;
  timeLabel: string;
  /** Set on the first row of each day. */
  dayLabel: string | null;
  isLastOfDay: boolean;
}

function formatDay(localTime: string, now: number): string {
  const ageDays = countDaysBetween(localTime, moment(now).format());
  if (ageDays > 1) {
    return formatDate(localTime, 'withWeekday');
  }
  return t(ageDays === 1 ? 'inbox.yesterday' : 'inbox.today', { ns: 'notifications' });
}

function formatAge(localTime: string, now: number): string {
  const ageMinutes = Math.floor((now - Date.parse(localTime)) / MINUTE_MS);
  if (ageMinutes < 1) {
    return t('inbox.justNow', { ns: 'notifications' });
  }
  return ageMinutes < 60
    ? t('inbox.minutesAgo', { ns: 'notifications', count: ageMinutes })
    : formatTime(localTime);
}

/** Groups `notifications`, newest first, by day in the phone's time zone. */
export function buildInboxRows(notifications: Notification[], now: number): InboxRow[] {
  const localTimes = notifications.map(({ createdAt }) => moment(Date.parse(createdAt)).format());
  const dates = localTimes.map(localTime => localTime.slice(0, 10));
  return notifications.map((notification, index) => ({
    notification,
    timeLabel: formatAge(localTimes[index], now),
    dayLabel: dates[index] === dates[index - 1] ? null : formatDay(localTimes[index], now),
    isLastOfDay: dates[index] !== dates[index + 1],
  }));
}
