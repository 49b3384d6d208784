import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccountId } from '@/api/session';
import { IconButton, Text } from '@/components/ui';
import { navigationRef } from '@/navigation/routes';
import { createStyles, radius, spacing } from '@/theme';

import { useInbox } from '../hooks/useInbox';

const MAX_BADGE_COUNT = 9;

/** Renders nothing for a guest. */
export function InboxButton() {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const accountId = useAccountId();
  const count = useInbox().data?.pages[0].unreadCount ?? 0;
  if (!accountId) {
    return null;
  }
  return (
    <View>
      <IconButton
        icon={Inbox}
        label={count > 0 ? t('inbox.buttonWithUnread', { count }) : t('inbox.title')}
        onPress={() => navigationRef.navigate('Inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tab" weight="bold" color="onFill" align="center" maxFontSizeMultiplier={1}>
            {count > MAX_BADGE_COUNT ? t('inbox.badgeOverflow', { count: MAX_BADGE_COUNT }) : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: 0,
    minWidth: 20,
    paddingHorizontal: 3,
    paddingVertical: 1,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.dangerFill,
    pointerEvents: 'none',
  },
}));
