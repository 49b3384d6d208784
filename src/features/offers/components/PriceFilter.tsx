import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row, Slider, Text } from '@/components/ui';
import { formatPrice } from '@/i18n/money';
import { createStyles, spacing } from '@/theme';

import type { ResultFilters } from '../resultFilters';
import type { FilterSectionProps } from '../resultKind';
import type { ResultRow } from '../resultRows';
import { FilterSection } from './FilterSection';

const BAR_COUNT = 24;
const MAX_BAR_HEIGHT = 36;
const LABEL_WIDTH = 36;

function buildPriceHistogram(rows: ResultRow[]) {
  const prices = rows.map(row => Math.ceil(row.price));
  const lowest = prices.reduce((first, second) => Math.min(first, second), Infinity);
  const highest = prices.reduce((first, second) => Math.max(first, second), 0);
  const barSpan = (highest - lowest + 1) / BAR_COUNT;
  const counts = new Array<number>(BAR_COUNT).fill(0);
  for (const price of prices) {
    counts[Math.floor((price - lowest) / barSpan)] += 1;
  }
  const bars = counts.map((count, index) => ({
    startPrice: lowest + index * barSpan,
    endPrice: lowest + (index + 1) * barSpan,
    height: Math.max(2, (count / Math.max(...counts)) * MAX_BAR_HEIGHT),
  }));
  return { lowest, highest, bars };
}

export function PriceFilter<Filters extends ResultFilters>({
  results,
  rows,
  filters,
  onChange,
}: FilterSectionProps<ResultRow, Filters>) {
  const { t } = useTranslation('offers');
  const styles = useStyles();
  const { lowest, highest, bars } = useMemo(() => buildPriceHistogram(rows), [rows]);
  if (lowest >= highest) {
    return null;
  }
  const minPrice = filters.minPrice ?? lowest;
  const maxPrice = filters.maxPrice ?? highest;
  const [min, max] = [minPrice, maxPrice].map(price => formatPrice(price, results.search.query.currency));

  // A slider at its end sets no limit, so that results which arrive later are not hidden.
  function setPriceRange(newMinPrice: number, newMaxPrice: number) {
    onChange({
      ...filters,
      minPrice: newMinPrice > lowest ? newMinPrice : null,
      maxPrice: newMaxPrice < highest ? newMaxPrice : null,
    });
  }

  return (
    <FilterSection
      title={t('price.title')}
      value={filters.minPrice === null ? t('upTo', { value: max }) : t('price.range', { min, max })}
    >
      <Column>
        <Row align="flex-end" aria-hidden style={styles.histogram}>
          {bars.map(({ startPrice, endPrice, height }) => (
            <View
              key={startPrice}
              style={[
                styles.bar,
                { height },
                endPrice > minPrice && startPrice <= maxPrice && styles.selectedBar,
              ]}
            />
          ))}
        </Row>
        <Row>
          <Text variant="caption" color="caption" isCompact style={styles.label}>
            {t('price.max')}
          </Text>
          <Column fill>
            <Slider
              label={t('price.maximum')}
              value={maxPrice}
              min={lowest}
              max={highest}
              onChange={price => setPriceRange(Math.min(minPrice, price), price)}
            />
          </Column>
        </Row>
        <Row>
          <Text variant="caption" color="caption" isCompact style={styles.label}>
            {t('price.min')}
          </Text>
          <Column fill>
            <Slider
              label={t('price.minimum')}
              value={minPrice}
              min={lowest}
              max={highest}
              selects="above"
              onChange={price => setPriceRange(price, Math.max(maxPrice, price))}
            />
          </Column>
        </Row>
      </Column>
    </FilterSection>
  );
}

const useStyles = createStyles(colors => ({
  histogram: { height: MAX_BAR_HEIGHT, gap: 3, marginLeft: LABEL_WIDTH, marginBottom: -spacing.lg },
  bar: { flex: 1, borderTopLeftRadius: 3, borderTopRightRadius: 3, backgroundColor: colors.border },
  selectedBar: { backgroundColor: colors.accentMuted },
  label: { width: LABEL_WIDTH },
}));
