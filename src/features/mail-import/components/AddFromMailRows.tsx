import CloudOff from 'lucide-react-native/icons/cloud-off';
import Forward from 'lucide-react-native/icons/forward';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common';
import { IconTile, LinkRow, Skeleton, SkeletonBlock, Text } from '@/components/ui';
import { formatEmailAddress } from '@/i18n/text';
import { navigationRef } from '@/navigation/routes';
import { radius, spacing } from '@/theme';

import { useMailImport } from '../api';
import { AddressField } from './AddressField';

/** The mail section of the Add booking menu. `onLeave` is called before another screen opens. */
export function AddFromMailRows({ onLeave }: { onLeave: () => void }) {
  const { t } = useTranslation(['mail', 'common']);
  const { data, isError, refetch } = useMailImport();

  function openScreen(name: 'Forwarding' | 'Gmail') {
    onLeave();
    navigationRef.navigate(name);
  }

  if (!data) {
    return (
      <View style={styles.section}>
        {isError ? (
          <Notice
            icon={CloudOff}
            message={t('menu.failed')}
            action={{ label: t('common:retry'), onPress: refetch }}
          />
        ) : (
          <Skeleton>
            <SkeletonBlock height={188} borderRadius={radius.inset} />
          </Skeleton>
        )}
      </View>
    );
  }
  const { forwarding, gmail, isGmailAvailable } = data;
  if (!forwarding && !isGmailAvailable) {
    return null;
  }
  const senderEmails = forwarding?.senders.map(sender => sender.email).join(', ');
  return (
    <View style={styles.section}>
      <Text variant="caption" weight="semibold" color="caption" role="heading">
        {t('menu.title')}
      </Text>
      {forwarding && (
        <View style={styles.forwarding}>
          <LinkRow
            leading={<IconTile icon={Forward} />}
            title={t('menu.forward')}
            subtitle={senderEmails ? t('menu.senders', { senderEmails }) : t('forwarding.noSenders')}
            onPress={() => openScreen('Forwarding')}
          />
          <AddressField address={forwarding.address} />
        </View>
      )}
      {isGmailAvailable && (
        <LinkRow
          leading={<IconTile icon={Mail} />}
          title={t(gmail ? 'gmail.title' : 'menu.connectGmail')}
          subtitle={gmail ? formatEmailAddress(gmail.email) : t('menu.gmailHint')}
          value={gmail ? t(`gmail.states.${gmail.state}`) : undefined}
          onPress={() => openScreen('Gmail')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: spacing.md },
  forwarding: { marginBottom: spacing.xs },
});
