import BellPlus from 'lucide-react-native/icons/bell-plus';
import LogIn from 'lucide-react-native/icons/log-in';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '@/api/schema';
import { Notice, OfflineBanner, Screen, ScreenBody, StateCard, TabHeader } from '@/components/common';
import { Button, Column } from '@/components/ui';
import type { LoadState } from '@/hooks/useLoadState';

import { AlertCardSkeleton } from '../components/AlertCard';
import { AlertList } from '../components/AlertList';
import { AlertsPlaceholder } from '../components/AlertsPlaceholder';

interface AlertsScreenViewProps extends LoadState {
  alerts?: Alert[];
  now: number;
  permissionNotice?: ReactNode;
  onCreateAlert: () => void;
  onOpenAlert: (alertId: string) => void;
  onSignIn: () => void;
}

export function AlertsScreenView(props: AlertsScreenViewProps) {
  const { alerts, isSignedIn, onCreateAlert, onSignIn } = props;
  const { t } = useTranslation(['alerts', 'common']);
  return (
    <Screen>
      <TabHeader
        title={t('common:tabs.Alerts')}
        actions={
          isSignedIn && (
            <Button
              size="small"
              isCompact
              variant="secondary"
              icon={Plus}
              label={t('newAlert')}
              onPress={onCreateAlert}
            />
          )
        }
      />
      {props.isOffline && <OfflineBanner cachedAt={props.cachedAt} />}
      {alerts ? (
        <ScreenBody isRefreshing={props.isRefreshing} onRefresh={props.onRefresh}>
          {!isSignedIn && (
            <Notice
              icon={LogIn}
              message={t('list.sessionEnded')}
              action={{ label: t('common:signIn'), onPress: onSignIn }}
            />
          )}
          {props.permissionNotice}
          {alerts.length > 0 ? (
            <AlertList alerts={alerts} now={props.now} onOpenAlert={props.onOpenAlert} />
          ) : (
            <StateCard
              icon={BellPlus}
              title={t('list.empty.title')}
              message={t('list.empty.message')}
              action={{ label: t('list.empty.action'), onPress: isSignedIn ? onCreateAlert : onSignIn }}
            />
          )}
        </ScreenBody>
      ) : (
        <ScreenBody>
          <AlertsPlaceholder {...props}>
            <Column gap="md">
              <AlertCardSkeleton />
              <AlertCardSkeleton />
              <AlertCardSkeleton />
            </Column>
          </AlertsPlaceholder>
        </ScreenBody>
      )}
    </Screen>
  );
}
