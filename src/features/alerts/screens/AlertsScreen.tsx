import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '@/api/queryClient';
import { NotificationsDeniedBanner } from '@/features/notifications';
import { useLoadState } from '@/hooks/useLoadState';
import { useNow } from '@/hooks/useNow';
import type { TabScreenProps } from '@/navigation/routes';

import { useAlerts } from '../api';
import { AlertsScreenView } from './AlertsScreen.view';

export function AlertsScreen({ navigation }: TabScreenProps<'Alerts'>) {
  const { t } = useTranslation('alerts');
  const [alerts, loadState] = useLoadState(useAlerts());
  const now = useNow(MINUTE_MS);
  return (
    <AlertsScreenView
      {...loadState}
      alerts={alerts}
      now={now}
      permissionNotice={<NotificationsDeniedBanner message={t('list.notificationsDenied')} />}
      onCreateAlert={() => navigation.navigate('AlertForm')}
      onOpenAlert={alertId => navigation.navigate('AlertDetail', { alertId })}
      onSignIn={() => navigation.navigate('SignIn')}
    />
  );
}
