import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '@/api/errors';
import { MINUTE_MS } from '@/api/queryClient';
import { showErrorToast, showToast } from '@/components/common';
import { ConfirmDialog } from '@/components/modals';
import { useLoadState } from '@/hooks/useLoadState';
import { useNow } from '@/hooks/useNow';
import type { RootScreenProps } from '@/navigation/routes';

import { useAlert, useAlerts, useDeleteAlert, useSetAlertActive } from '../api';
import { AlertDetailScreenView } from './AlertDetailScreen.view';

export function AlertDetailScreen({ route, navigation }: RootScreenProps<'AlertDetail'>) {
  const { alertId } = route.params;
  const { t } = useTranslation('alerts');
  const [loadedAlert, loadState] = useLoadState(useAlert(alertId));
  const list = useAlerts();
  const activation = useSetAlertActive();
  const deletion = useDeleteAlert(alertId);
  const now = useNow(MINUTE_MS);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  // The stored list shows the alert while it loads, and offline.
  const listedAlert = isNotFoundError(loadState.error)
    ? undefined
    : list.data?.find(({ id }) => id === alertId);

  function deleteAlert() {
    deletion.mutate(undefined, {
      onSuccess() {
        showToast(t('delete.done'));
        navigation.goBack();
      },
      onError: showErrorToast,
      onSettled: () => setIsConfirmingDeletion(false),
    });
  }

  return (
    <>
      <AlertDetailScreenView
        {...loadState}
        alert={loadedAlert ?? listedAlert}
        cachedAt={loadedAlert ? loadState.cachedAt : list.dataUpdatedAt}
        now={now}
        pendingIsActive={activation.isPending ? activation.variables.active : undefined}
        onActiveChange={active => activation.mutate({ alertId, active }, { onError: showErrorToast })}
        onSearch={criteria => navigation.push('Results', { criteria })}
        onEdit={alert => navigation.navigate('AlertForm', { alert })}
        onCreateAlert={() => navigation.replace('AlertForm')}
        onDelete={() => setIsConfirmingDeletion(true)}
        onSignIn={() => navigation.navigate('SignIn')}
        onBack={navigation.goBack}
      />
      <ConfirmDialog
        isOpen={isConfirmingDeletion}
        icon={Trash}
        title={t('delete.title')}
        message={t('delete.message')}
        cancelLabel={t('delete.cancel')}
        confirm={{
          label: t('delete.confirm'),
          variant: 'danger',
          isLoading: deletion.isPending,
          onPress: deleteAlert,
        }}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}
