import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { ApiClient } from '@/api/client';
import { useLoadState } from '@/hooks/useLoadState';
import type { RootScreenProps } from '@/navigation/routes';

import { useMail } from '../api';
import { MailActionDialog } from '../components/MailActionDialog';
import { MailDetailScreenView } from './MailDetailScreen.view';

export function MailDetailScreen({ route, navigation }: RootScreenProps<'MailDetail'>) {
  const { mailId } = route.params;
  const [mail, loadState] = useLoadState(useMail(mailId));
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  async function deleteMail(api: ApiClient) {
    await api.delete('/inbound-mails/{mailId}', { path: { mailId } });
    setIsDeleteOpen(false);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <MailDetailScreenView
        {...loadState}
        mail={mail}
        onEnterBooking={prefill => navigation.navigate('BookingForm', { mail: { id: mailId, prefill } })}
        onOpenTrip={tripId => navigation.navigate('TripDetail', { tripId })}
        onDelete={() => setIsDeleteOpen(true)}
        onBack={navigation.goBack}
      />
      <MailActionDialog
        isOpen={isDeleteOpen}
        icon={Trash}
        textKey="detail.delete"
        sendRequest={deleteMail}
        onClose={() => setIsDeleteOpen(false)}
      />
    </>
  );
}
