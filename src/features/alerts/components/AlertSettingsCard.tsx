import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Alert } from '@/api/schema';
import { Card, Divider, Icon, ListRow, SwitchRow } from '@/components/ui';
import { formatPrice } from '@/i18n/money';
import { spacing } from '@/theme';

interface AlertSettingsCardProps {
  alert: Alert;
  /** The value of a pause or resumption that is being saved. */
  pendingIsActive?: boolean;
  onActiveChange: (isActive: boolean) => void;
  onDelete: () => void;
}

export function AlertSettingsCard({
  alert,
  pendingIsActive,
  onActiveChange,
  onDelete,
}: AlertSettingsCardProps) {
  const { t } = useTranslation('alerts');
  const notificationRule =
    alert.targetPrice === null
      ? t(alert.dropsOnly ? 'detail.notifiesOfDrops' : 'detail.notifiesOfChanges')
      : t('detail.notifiesAtTarget', { price: formatPrice(alert.targetPrice, alert.currency) });
  return (
    <Card style={styles.card}>
      {alert.status !== 'ended' && (
        <>
          <SwitchRow
            title={t('detail.watch')}
            subtitle={alert.active ? notificationRule : t('detail.paused')}
            value={pendingIsActive ?? alert.active}
            disabled={pendingIsActive !== undefined}
            onChange={onActiveChange}
          />
          <Divider />
        </>
      )}
      <ListRow
        title={t('delete.action')}
        titleColor="danger"
        trailing={<Icon icon={Trash} color="danger" />}
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xxs, paddingVertical: spacing.xs } });
