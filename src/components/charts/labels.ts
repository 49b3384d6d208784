import { t } from 'i18next';
import moment from 'moment';

import { formatDate, formatInstant, getToday } from '@/i18n/dates';
import { formatPrice } from '@/i18n/money';
import { joinDetails } from '@/i18n/text';

import { listTicks, type ChartPoint, type Interval } from './geometry';

export function formatPoint({ date, price }: ChartPoint, currency: string): string {
  return joinDetails(
    date.includes('T') ? formatInstant(date) : formatDate(date),
    formatPrice(price, currency),
  );
}

/** Returns evenly spaced date labels; fewer than `maxCount` when the domain covers fewer days. */
export function listDateLabels(timeDomain: Interval, maxCount: number): string[] {
  const dayCount = moment(timeDomain[1]).diff(timeDomain[0], 'days');
  const labels = listTicks(timeDomain, dayCount < maxCount ? 2 : maxCount).map(time => {
    const localValue = moment(time).format();
    return localValue.startsWith(getToday()) ? t('charts:today') : formatDate(localValue);
  });
  return [...new Set(labels)];
}
