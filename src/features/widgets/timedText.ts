import { t } from 'i18next';
import moment from 'moment';

import type { TimedText } from '@/device/widgets';
import { formatDate, formatTime } from '@/i18n/dates';

/** "as of 15:51" in the phone's time zone, and "as of Mar 1" from the next day. */
export function buildAsOfText(instant: string | number): TimedText {
  const localValue = moment(instant).format();
  return {
    before: t('widgets:asOf', { time: formatTime(localValue) }),
    changesAt: moment(instant).startOf('day').add(1, 'day').valueOf(),
    after: t('widgets:asOf', { time: formatDate(localValue) }),
  };
}

/** "Mar 9, 18:05" at the location, and "18:05" in the last 24 hours. */
export function buildTimeText(isoDateTime: string): TimedText {
  const time = formatTime(isoDateTime);
  return {
    before: `${formatDate(isoDateTime)}, ${time}`,
    changesAt: moment(isoDateTime).subtract(24, 'hours').valueOf(),
    after: time,
  };
}
