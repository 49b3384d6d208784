import MailMinus from 'lucide-react-native/icons/mail-minus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { Linking } from 'react-native';

import { showErrorToast } from '@/components/common';
import { useLoadState } from '@/hooks/useLoadState';
import type { RootScreenProps } from '@/navigation/routes';

import { useMailImport, useMailMutation } from '../api';
import { AutomaticForwardingSheet } from '../components/AutomaticForwardingSheet';
import { MailActionDialog } from '../components/MailActionDialog';
import { ForwardingScreenView } from './ForwardingScreen.view';

export function ForwardingScreen({ navigation }: RootScreenProps<'Forwarding'>) {
  const [mailImport, loadState] = useLoadState(useMailImport());
  const [openModal, setOpenModal] = useState<'automatic' | 'remove' | 'replace' | null>(null);
  const [selectedSender, setSelectedSender] = useState({ id: '', email: '' });
  const closeModal = () => setOpenModal(null);
  const dismissal = useMailMutation(api => api.delete('/forwarding-address/confirmation', {}));

  function confirmRemoval(id: string, email: string) {
    setSelectedSender({ id, email });
    setOpenModal('remove');
  }

  return (
    <>
      <ForwardingScreenView
        {...loadState}
        forwarding={mailImport?.forwarding}
        onAddSender={() => navigation.navigate('SenderForm')}
        onRemoveSender={confirmRemoval}
        onOpenUrl={url => Linking.openURL(url).catch(showErrorToast)}
        onDismissConfirmation={() => dismissal.mutate(undefined, { onError: showErrorToast })}
        onOpenMailList={() => navigation.navigate('MailList')}
        onShowAutomaticSteps={() => setOpenModal('automatic')}
        onReplaceAddress={() => setOpenModal('replace')}
        onBack={navigation.goBack}
      />
      <AutomaticForwardingSheet isOpen={openModal === 'automatic'} onClose={closeModal} />
      <MailActionDialog
        isOpen={openModal === 'remove'}
        icon={MailMinus}
        textKey="forwarding.remove"
        email={selectedSender.email}
        sendRequest={api =>
          api.delete('/sender-addresses/{senderId}', { path: { senderId: selectedSender.id } })
        }
        onClose={closeModal}
      />
      <MailActionDialog
        isOpen={openModal === 'replace'}
        icon={RefreshCw}
        textKey="forwarding.replace"
        sendRequest={api => api.post('/forwarding-address', {})}
        onClose={closeModal}
      />
    </>
  );
}
