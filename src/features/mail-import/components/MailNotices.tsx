import MailCheck from 'lucide-react-native/icons/mail-check';
import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
import MailSearch from 'lucide-react-native/icons/mail-search';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common';
import { navigationRef } from '@/navigation/routes';

import { useMailImport } from '../api';

/** Imports in progress, and those that need the user. */
export function MailNotices() {
  const { t } = useTranslation('mail');
  const { data } = useMailImport();
  if (!data) {
    return null;
  }
  const openGmail = () => navigationRef.navigate('Gmail');
  return (
    <>
      {data.unrecognizedCount > 0 && (
        <Notice
          icon={MailQuestionMark}
          message={t('notices.unrecognized', { count: data.unrecognizedCount })}
          action={{ label: t('notices.review'), onPress: () => navigationRef.navigate('MailList') }}
        />
      )}
      {data.forwarding?.confirmation && (
        <Notice
          icon={MailCheck}
          tone="accent"
          message={t('notices.confirmation')}
          action={{ label: t('notices.view'), onPress: () => navigationRef.navigate('Forwarding') }}
        />
      )}
      {data.pendingCount > 0 && (
        <Notice
          icon={MailSearch}
          tone="accent"
          message={t('notices.pending', { count: data.pendingCount })}
        />
      )}
      {data.gmail?.state === 'importing' && (
        <Notice
          icon={MailSearch}
          tone="accent"
          message={t('notices.importing')}
          action={{ label: t('notices.view'), onPress: openGmail }}
        />
      )}
      {data.gmail?.state === 'needsReconnect' && (
        <Notice
          icon={Unplug}
          message={t('notices.needsReconnect')}
          action={{ label: t('gmail.reconnect'), onPress: openGmail }}
        />
      )}
    </>
  );
}
