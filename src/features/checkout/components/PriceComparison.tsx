import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '@/components/ui';
import { formatExactPrice } from '@/i18n/money';
import { createStyles, radius, spacing } from '@/theme';

interface PriceComparisonProps {
  previousAmount: string;
  currentAmount: string;
  currency: string;
}

export function PriceComparison({ previousAmount, currentAmount, currency }: PriceComparisonProps) {
  const { t } = useTranslation('checkout');
  const styles = useStyles();
  const previous = formatExactPrice(previousAmount, currency);
  const current = formatExactPrice(currentAmount, currency);
  return (
    <Row
      accessible
      aria-label={t('priceChange.comparison', { previous, current })}
      wrap
      justify="center"
      style={styles.row}
    >
      <Text variant="value" color="caption" isTabular style={styles.previous}>
        {previous}
      </Text>
      <Icon icon={ArrowRight} color="caption" />
      <Text variant="display" isTabular>
        {current}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    columnGap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
  previous: { textDecorationLine: 'line-through' },
}));
