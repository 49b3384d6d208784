import { useMutation } from '@tanstack/react-query';
import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useApi } from '@/api/ApiContext';
import { getErrorMessage } from '@/api/errors';
import type { GmailAuthorization } from '@/api/schema';
import { showErrorToast } from '@/components/common';
import { useLoadState } from '@/hooks/useLoadState';
import type { RootScreenProps } from '@/navigation/routes';

import { useMailImport, useMailMutation } from '../api';
import { MailActionDialog } from '../components/MailActionDialog';
import { GmailScreenView } from './GmailScreen.view';

/** Google's consent page opens in the system browser. Its result returns as this screen's parameters. */
export function GmailScreen({ route, navigation }: RootScreenProps<'Gmail'>) {
  const { t } = useTranslation('mail');
  const api = useApi();
  const [mailImport, loadState] = useLoadState(useMailImport());
  const [isDisconnectOpen, setIsDisconnectOpen] = useState(false);
  const { code, state, error: consentError } = route.params ?? {};
  const sync = useMailMutation(() => api.post('/gmail/connection/sync', {}));
  const connection = useMailMutation((_, body: GmailAuthorization) => api.put('/gmail/connection', { body }));
  const { mutate: connectGmail } = connection;
  const consent = useMutation({
    async mutationFn() {
      connection.reset();
      navigation.setParams({ error: undefined });
      const { url } = await api.post('/gmail/authorizations', {});
      await Linking.openURL(url);
    },
  });

  useEffect(() => {
    if (code && state && loadState.isSignedIn) {
      navigation.setParams({ code: undefined, state: undefined });
      connectGmail({ code, state });
    }
  }, [code, state, loadState.isSignedIn, navigation, connectGmail]);

  const requestError = consent.error ?? connection.error;
  return (
    <>
      <GmailScreenView
        {...loadState}
        gmail={mailImport?.gmail}
        errorMessage={requestError ? getErrorMessage(requestError) : consentError && t('gmail.denied')}
        isConnecting={consent.isPending || connection.isPending}
        isSyncing={sync.isPending}
        onConnect={consent.mutate}
        onSync={() => sync.mutate(undefined, { onError: showErrorToast })}
        onOpenMailList={() => navigation.navigate('MailList')}
        onDisconnect={() => setIsDisconnectOpen(true)}
        onBack={navigation.goBack}
      />
      <MailActionDialog
        isOpen={isDisconnectOpen}
        icon={Unplug}
        textKey="gmail.disconnect"
        sendRequest={() => api.delete('/gmail/connection', {})}
        onClose={() => setIsDisconnectOpen(false)}
      />
    </>
  );
}
