import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useApi } from '@/api/ApiContext';
import { useIsOffline } from '@/api/connectivity';
import { setCurrency, useCurrency } from '@/api/currency';
import { useAccount, useIsSignedIn } from '@/api/session';
import { showErrorToast, showToast } from '@/components/common';
import { useSignOut, useUpdateAccount } from '@/features/auth';
import { useTravellers } from '@/features/travellers';
import type { TabScreenProps } from '@/navigation/routes';

import { DeleteAccountDialog, SignOutDialog } from '../components/AccountDialogs';
import { CurrencyPopup } from '../components/CurrencyPopup';
import { NamePopup } from '../components/NamePopup';
import { useDataExport } from '../hooks/useDataExport';
import { ProfileScreenView } from './ProfileScreen.view';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>) {
  const { t } = useTranslation('profile');
  const api = useApi();
  const account = useAccount();
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const currency = useCurrency();
  const travellers = useTravellers();
  const accountUpdate = useUpdateAccount();
  const dataExport = useDataExport();
  const signOut = useSignOut();
  const [openModal, setOpenModal] = useState<'name' | 'currency' | 'signOut' | 'delete' | null>(null);
  const closeModal = () => setOpenModal(null);
  const pendingCurrency = accountUpdate.isPending ? accountUpdate.variables.currency : null;

  const deletion = useMutation({
    mutationFn: () => api.delete('/account', {}),
    onSuccess: () => leaveAccount(t('delete.done')),
  });

  function leaveAccount(message: string) {
    closeModal();
    showToast(message);
    signOut().catch(showErrorToast);
  }

  function selectCurrency(code: string) {
    closeModal();
    if (account) {
      accountUpdate.mutate({ currency: code }, { onError: showErrorToast });
    } else {
      setCurrency(code);
    }
  }

  function openDeleteDialog() {
    deletion.reset();
    setOpenModal('delete');
  }

  return (
    <>
      <ProfileScreenView
        account={account}
        isSignedIn={isSignedIn}
        isOffline={isOffline}
        currency={pendingCurrency ?? currency}
        travellerCount={travellers.data?.length}
        isExporting={dataExport.isPending}
        onOpenScreen={name => navigation.navigate(name)}
        onEditName={() => setOpenModal('name')}
        onChooseCurrency={() => setOpenModal('currency')}
        onOpenPrivacyPolicy={() => Linking.openURL(`${api.baseURL}/privacy`).catch(showErrorToast)}
        onExport={dataExport.mutate}
        onSignOut={() => setOpenModal('signOut')}
        onDeleteAccount={openDeleteDialog}
      />
      <NamePopup
        isOpen={openModal === 'name'}
        initialName={account?.displayName ?? ''}
        onSave={displayName => accountUpdate.mutateAsync({ displayName })}
        onClose={closeModal}
      />
      <CurrencyPopup
        isOpen={openModal === 'currency'}
        value={currency}
        onSelect={selectCurrency}
        onClose={closeModal}
      />
      <SignOutDialog
        isOpen={openModal === 'signOut'}
        onConfirm={() => leaveAccount(t('signOut.done'))}
        onClose={closeModal}
      />
      <DeleteAccountDialog
        isOpen={openModal === 'delete'}
        isDeleting={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onClose={closeModal}
      />
    </>
  );
}
