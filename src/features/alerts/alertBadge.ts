import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import type { Alert } from '@/api/schema';
import type { Tone } from '@/theme';

import { formatChange, isSoldOut } from './describeAlert';

interface AlertBadge {
  label: string;
  /** `label` with the direction that the icon shows. */
  accessibilityLabel?: string;
  tone: Tone;
  icon?: LucideIcon;
}

/** Returns the alert's latest change, or the reason why it has none to show. */
export function getAlertBadge(alert: Alert): AlertBadge {
  if (alert.status !== 'active') {
    return { label: t(`alerts:states.${alert.status}`), tone: 'neutral' };
  }
  if (isSoldOut(alert)) {
    return { label: t('alerts:states.soldOut'), tone: 'warning' };
  }
  if (!alert.change) {
    return {
      label: t(alert.checkedAt ? 'alerts:states.unchanged' : 'alerts:states.checking'),
      tone: 'accent',
    };
  }
  const label = formatChange(alert.change, alert.currency);
  return alert.change.percent < 0
    ? { label, accessibilityLabel: t('alerts:down', { change: label }), tone: 'success', icon: ArrowDown }
    : { label, accessibilityLabel: t('alerts:up', { change: label }), tone: 'danger', icon: ArrowUp };
}
