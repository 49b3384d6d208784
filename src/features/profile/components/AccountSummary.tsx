import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SessionAccount } from '@/api/session';
import { Avatar, Column, Icon, Text, Touchable } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatEmailAddress, joinDetails } from '@/i18n/text';
import { spacing } from '@/theme';

export function AccountSummary({ account, onPress }: { account: SessionAccount; onPress: () => void }) {
  const { t } = useTranslation('profile');
  const hasLargeText = useHasLargeText();
  const title = account.displayName || t('name.add');
  return (
    <Touchable label={joinDetails(title, account.email)} onPress={() => onPress()} style={styles.row}>
      {!hasLargeText && <Avatar name={account.displayName || account.email || ''} size={54} />}
      <Column fill>
        <Text variant="heading" color={account.displayName ? 'text' : 'accent'}>
          {title}
        </Text>
        <Text color="caption" isCompact>
          {account.email ? formatEmailAddress(account.email) : t('appleAccount')}
        </Text>
      </Column>
      <Icon icon={ChevronRight} color="caption" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.md },
});
