import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EnvironmentBadge } from '@/components/common';
import { ProgressBar, Row, Text } from '@/components/ui';
import { DETAIL_SEPARATOR } from '@/i18n/text';
import { spacing } from '@/theme';

import type { SearchResults } from '../searchResults';

interface SearchProgressProps {
  results: SearchResults;
  countLabel: string;
  /** Replaces the count of sites once the search is complete. */
  priceNote?: string;
}

export function SearchProgress({ results, countLabel, priceNote }: SearchProgressProps) {
  const { t } = useTranslation('offers');
  const total = results.providers.length;
  const progressLabel = t('sitesChecked', {
    checked: results.providers.filter(({ state }) => state === 'answered').length,
    total,
  });
  return (
    <Row gap="sm" justify="space-between" style={styles.row}>
      <Text variant="caption" color="caption" aria-live="polite">
        <Text variant="caption" weight="bold">
          {countLabel}
        </Text>
        {DETAIL_SEPARATOR}
        {results.isComplete && priceNote ? priceNote : progressLabel}
      </Text>
      {results.isComplete ? (
        <EnvironmentBadge />
      ) : (
        <ProgressBar label={t('searching')} fraction={results.cursor / total} style={styles.bar} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Tall enough for the badge, so that the rows below do not move when the search completes.
  row: { minHeight: spacing.xxl, marginVertical: -spacing.sm, paddingVertical: spacing.xs },
  bar: { width: 72 },
});
