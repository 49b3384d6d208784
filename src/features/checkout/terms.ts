import { t } from 'i18next';

import type { Offer } from '@/api/schema';
import { formatDate, formatTime } from '@/i18n/dates';

export function formatDeadline(deadline: string): string {
  return `${formatDate(deadline)}, ${formatTime(deadline)}`;
}

export function formatRefundTerms({ payload }: Offer): string {
  if (payload.kind === 'flight') {
    return t(`checkout:terms.${payload.refundRule}`);
  }
  return payload.freeCancellationUntil
    ? t('checkout:terms.freeUntil', { deadline: formatDeadline(payload.freeCancellationUntil) })
    : t('checkout:terms.notAllowed');
}
