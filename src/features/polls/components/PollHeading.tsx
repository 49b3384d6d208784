import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Poll } from '@/api/schema';
import { Badge, Column, Row, Text } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { spacing } from '@/theme';

import { formatPollDetails } from '../describePoll';

interface PollHeadingProps {
  poll: Poll;
  commonSearch: string | null;
  isOffline: boolean;
}

export function PollHeading({ poll, commonSearch, isOffline }: PollHeadingProps) {
  const { t } = useTranslation('polls');
  const hasLargeText = useHasLargeText();
  return (
    <Column gap="xxs">
      <Row gap="sm" align="flex-start" justify="space-between" wrap={hasLargeText}>
        <Text variant="display" role="heading" isCompact>
          {poll.title}
        </Text>
        {!poll.isClosed && !isOffline && (
          <View style={styles.badge}>
            <Badge icon={Radio} tone="success" label={t('live')} />
          </View>
        )}
      </Row>
      {commonSearch !== null && <Text color="secondary">{commonSearch}</Text>}
      <Text color="caption">{formatPollDetails(poll)}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: spacing.xs } });
