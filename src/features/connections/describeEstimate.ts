import { t } from 'i18next';

import type { ConnectionEstimate } from '@/api/schema';
import { formatDuration } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import type { Tone } from '@/theme';

const MAX_MINUTES_WITHOUT_HOURS = 90;

type Outlook = 'comfortable' | 'short' | 'unlikely';

export const OUTLOOK_TONES: Record<Outlook, Tone> = {
  comfortable: 'success',
  short: 'warning',
  unlikely: 'danger',
};

/** The thresholds come from the server, so the result agrees with its push. */
export function getOutlook(estimate: ConnectionEstimate, layoverMinutes: number): Outlook {
  if (layoverMinutes < estimate.minLikelyMinutes) {
    return 'unlikely';
  }
  return layoverMinutes < estimate.minComfortableMinutes ? 'short' : 'comfortable';
}

export function formatMinutes(minutes: number): string {
  return minutes > MAX_MINUTES_WITHOUT_HOURS ? formatDuration(minutes) : t('duration.minutes', { minutes });
}

export function formatRequiredTime({ requiredMinutes }: ConnectionEstimate): string {
  return t('connections:needs', { duration: formatMinutes(requiredMinutes) });
}

export function formatSpareTime({ requiredMinutes }: ConnectionEstimate, layoverMinutes: number): string {
  const spareMinutes = layoverMinutes - requiredMinutes;
  if (spareMinutes === 0) {
    return t('connections:noSpare');
  }
  const duration = formatMinutes(Math.abs(spareMinutes));
  return t(spareMinutes > 0 ? 'connections:spare' : 'connections:shortfall', { duration });
}

export function formatStepSummary({ steps }: ConnectionEstimate): string {
  return joinDetails(...steps.map(({ kind, minutes }) => t(`connections:steps.${kind}.short`, { minutes })));
}
