import type { MailSummary } from '@/api/schema';
import { useLoadState } from '@/hooks/useLoadState';
import type { RootScreenProps } from '@/navigation/routes';

import { useMailList } from '../api';
import { MailListScreenView } from './MailListScreen.view';

export function MailListScreen({ navigation }: RootScreenProps<'MailList'>) {
  const [mails, loadState] = useLoadState(useMailList());

  function openMail({ id, parseState, tripId }: MailSummary) {
    if (parseState === 'parsed' && tripId) {
      navigation.navigate('TripDetail', { tripId });
    } else {
      navigation.navigate('MailDetail', { mailId: id });
    }
  }

  return (
    <MailListScreenView
      {...loadState}
      mails={mails}
      onOpenMail={openMail}
      onShowAddress={() => navigation.popTo('Forwarding')}
      onBack={navigation.goBack}
    />
  );
}
