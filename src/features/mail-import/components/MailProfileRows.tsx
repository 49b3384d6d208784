import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/ui';
import { navigationRef } from '@/navigation/routes';

import { useMailImport } from '../api';

export function MailProfileRows() {
  const { t } = useTranslation('mail');
  const { data } = useMailImport();
  return (
    <>
      {data?.forwarding !== null && (
        <LinkRow
          title={t('forwarding.title')}
          value={data?.forwarding && t('forwarding.verifiedCount', { count: data.forwarding.senders.length })}
          onPress={() => navigationRef.navigate('Forwarding')}
        />
      )}
      {data?.isGmailAvailable && (
        <LinkRow
          title={t('gmail.title')}
          value={data.gmail ? t(`gmail.states.${data.gmail.state}`) : t('gmail.connect')}
          isValueEmphasized={!data.gmail}
          onPress={() => navigationRef.navigate('Gmail')}
        />
      )}
    </>
  );
}
