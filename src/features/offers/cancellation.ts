/** The cancellation terms that hotel and car rates share. */
import { t } from 'i18next';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { formatDate, formatTime } from '@/i18n/dates';

import type { Term } from './components/TermsCard';

interface CancellableRate {
  freeCancellationUntil: string | null;
}

export function formatCancellationSummary({ freeCancellationUntil }: CancellableRate): string {
  return t(freeCancellationUntil ? 'offers:cancellation.freeSummary' : 'offers:cancellation.noneSummary');
}

export function buildCancellationTerm({ freeCancellationUntil: deadline }: CancellableRate): Term {
  return {
    icon: Undo2,
    label: t('offers:cancellation.title'),
    value: deadline
      ? t('offers:cancellation.freeUntil', { date: formatDate(deadline), time: formatTime(deadline) })
      : t('offers:cancellation.none'),
    isFavorable: deadline !== null,
  };
}
