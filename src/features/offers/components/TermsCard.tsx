import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Badge, Card, Icon, Row, Text } from '@/components/ui';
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
          <Row fill wrap justify="space-between" style={styles.texts}>
            <Text color="secondary">{label}</Text>
            <Text weight="semibold" color={isFavorable ? 'success' : 'text'}>
              {value}
            </Text>
          </Row>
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

const styles = StyleSheet.create({ texts: { columnGap: spacing.md } });
