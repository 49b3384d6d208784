import { useTranslation } from 'react-i18next';

import type { Alert } from '@/api/schema';
import { Row, Text } from '@/components/ui';

import { MAX_ACTIVE_ALERT_COUNT } from '../api';
import { formatCheckTime } from '../describeAlert';
import { AlertCard } from './AlertCard';

interface AlertListProps {
  alerts: Alert[];
  now: number;
  onOpenAlert: (alertId: string) => void;
}

export function AlertList({ alerts, now, onOpenAlert }: AlertListProps) {
  const { t } = useTranslation('alerts');
  const activeAlerts = alerts.filter(alert => alert.active);
  const inactiveAlerts = alerts.filter(alert => !alert.active);
  const checkedAt = activeAlerts
    .flatMap(alert => alert.checkedAt ?? [])
    .sort((first, second) => Date.parse(first) - Date.parse(second))
    .at(-1);

  function renderCard(alert: Alert) {
    return <AlertCard key={alert.id} alert={alert} onPress={() => onOpenAlert(alert.id)} />;
  }

  return (
    <>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="caption" color="caption">
          <Text variant="caption" weight="bold">
            {t('list.count', { activeCount: activeAlerts.length, maxCount: MAX_ACTIVE_ALERT_COUNT })}
          </Text>{' '}
          {t('list.active')}
        </Text>
        {checkedAt !== undefined && (
          <Text variant="caption" color="caption">
            {formatCheckTime(checkedAt, now)}
          </Text>
        )}
      </Row>
      {activeAlerts.map(renderCard)}
      {inactiveAlerts.length > 0 && (
        <Text variant="caption" weight="bold" role="heading">
          {t('list.inactive')}
        </Text>
      )}
      {inactiveAlerts.map(renderCard)}
    </>
  );
}
