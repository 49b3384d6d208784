import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Divider, IconTile, Row, Text, Touchable } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { joinDetails } from '@/i18n/text';
import { createStyles, radius, spacing, typography } from '@/theme';

import { getAppearance } from '../appearance';
import type { InboxRow } from '../inboxRows';

/** The rows of one day join to form a card. */
export function NotificationRow({ row, onPress }: { row: InboxRow; onPress: () => void }) {
  const { notification, timeLabel, dayLabel, isLastOfDay } = row;
  const { title, body, isRead } = notification;
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View>
      {dayLabel !== null && (
        <Text weight="semibold" color="secondary" role="heading" style={styles.day}>
          {dayLabel}
        </Text>
      )}
      <View style={[styles.frame, dayLabel !== null && styles.firstFrame, isLastOfDay && styles.lastFrame]}>
        <Touchable
          label={joinDetails(!isRead && t('inbox.unread'), title, body, timeLabel)}
          onPress={onPress}
          style={styles.content}
        >
          <IconTile {...getAppearance(notification)} />
          <Column fill gap="xxs">
            <Row wrap={hasLargeText} align="flex-start" justify="space-between" style={styles.titleLine}>
              <Text variant="value" weight={isRead ? 'medium' : 'bold'}>
                {title}
              </Text>
              <Row gap="xs" style={styles.time}>
                <Text
                  variant="caption"
                  weight={isRead ? 'regular' : 'semibold'}
                  color={isRead ? 'caption' : 'accent'}
                  isTabular
                >
                  {timeLabel}
                </Text>
                {!isRead && <View style={styles.unreadDot} />}
              </Row>
            </Row>
            <Text color={isRead ? 'caption' : 'secondary'}>{body}</Text>
          </Column>
        </Touchable>
        {!isLastOfDay && <Divider />}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  day: { paddingHorizontal: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  frame: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstFrame: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastFrame: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  content: { flexDirection: 'row', gap: spacing.md, paddingVertical: 14 },
  titleLine: { columnGap: spacing.sm },
  time: { minHeight: typography.value.lineHeight },
  unreadDot: {
    width: spacing.sm,
    height: spacing.sm,
    marginLeft: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
