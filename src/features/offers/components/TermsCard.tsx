import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, Row, Text } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { spacing } from '@/theme';

export interface Term {
  icon: LucideIcon;
  label: string;
  value: string;
  isFavorable?: boolean;
}

interface TermsCardProps {
  title: string;
  badge?: string | null;
  terms: Term[];
  footnote?: string;
}

export function TermsCard({ title, badge, terms, footnote }: TermsCardProps) {
  const hasLargeText = useHasLargeText();
  return (
    <Card>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {badge ? <Badge tone="accent" label={badge} /> : null}
      </Row>
      {terms.map(({ icon, label, value, isFavorable }) => (
        <Row key={label} gap="md" accessible>
          <Icon icon={icon} color="caption" />
          <View style={[styles.texts, !hasLargeText && styles.inlineTexts]}>
            <Text color="secondary" style={styles.label}>
              {label}
            </Text>
            <Text
              weight="semibold"
              color={isFavorable ? 'success' : 'text'}
              align={hasLargeText ? 'left' : 'right'}
            >
              {value}
            </Text>
          </View>
        </Row>
      ))}
      {footnote !== undefined && (
        <Text variant="caption" color="caption">
          {footnote}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  inlineTexts: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  label: { flexShrink: 0 },
});
