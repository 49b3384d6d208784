import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrency } from '@/api/currency';
import { ApiError } from '@/api/errors';
import type { AlertRequest } from '@/api/schema';
import { useIsSignedIn } from '@/api/session';
import { showErrorToast, showToast } from '@/components/common';
import { useActionAfterSignIn } from '@/navigation/useActionAfterSignIn';

import { findMatchingAlert } from '../alertSearches';
import { useAlerts, useSaveAlert, useSetAlertActive } from '../api';
import type { AlertLimitDialogProps } from '../components/AlertLimitDialog';

/** One tap creates or resumes the alert for `request`, after sign-in if needed. The next tap opens it. */
export function useWatchPrice(request: AlertRequest) {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const currency = useCurrency();
  const alerts = useAlerts();
  const creation = useSaveAlert();
  const activation = useSetAlertActive();
  const [limitDialog, setLimitDialog] = useState({ isOpen: false, message: '' });
  const matchingAlert = findMatchingAlert(alerts.data ?? [], request);

  async function startWatching() {
    // Right after sign-in, the account's alerts have not loaded yet.
    const alert = findMatchingAlert(alerts.data ?? (await alerts.refetch()).data ?? [], request);
    try {
      await (alert
        ? activation.mutateAsync({ alertId: alert.id, active: true })
        : creation.mutateAsync({ ...request, currency }));
      showToast(t('watch.done'));
    } catch (error) {
      if (error instanceof ApiError && error.code?.endsWith('alert_limit')) {
        setLimitDialog({ isOpen: true, message: error.message });
      } else {
        showErrorToast(error);
      }
    }
  }

  const watching = useMutation({ mutationFn: startWatching });
  const watchAfterSignIn = useActionAfterSignIn(() => watching.mutate());

  function handlePress() {
    if (!isSignedIn) {
      watchAfterSignIn();
    } else if (matchingAlert?.active) {
      navigation.navigate('AlertDetail', { alertId: matchingAlert.id });
    } else {
      watching.mutate();
    }
  }

  function closeLimitDialog() {
    setLimitDialog({ ...limitDialog, isOpen: false });
  }

  const dialogProps: AlertLimitDialogProps = {
    ...limitDialog,
    onClose: closeLimitDialog,
    onManageAlerts() {
      closeLimitDialog();
      navigation.navigate('Tabs', { screen: 'Alerts' }, { pop: true });
    },
  };
  return {
    isWatching: matchingAlert?.active ?? false,
    isPending: watching.isPending,
    handlePress,
    dialogProps,
  };
}
