import { useTranslation } from 'react-i18next';

import type { Car } from '@/api/schema';
import { Row, Text, Touchable } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { joinDetails } from '@/i18n/text';
import { createStyles, radius, spacing } from '@/theme';

import { FilterSection } from '../components/FilterSection';
import { formatLowestPrice } from '../components/TileFilter';
import { findLowestPrices, toggleValue } from '../resultFilters';
import { CarDrawing } from './CarDrawing';
import { filterCarRows, type CarFilterProps } from './carFilters';
import { CAR_SHAPES } from './carShapes';

export const CAR_CLASSES = Object.keys(CAR_SHAPES) as Car['carClass'][];

export function CarClassFilter({ results, rows, filters, onChange }: CarFilterProps) {
  const { t } = useTranslation('cars');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const lowestPrices = findLowestPrices(filterCarRows(rows, { ...filters, carClasses: [] }), ({ car }) => [
    car.carClass,
  ]);
  return (
    <FilterSection title={t('filters.class')}>
      <Row gap="sm" align="stretch" wrap>
        {CAR_CLASSES.map(carClass => {
          const isSelected = filters.carClasses.includes(carClass);
          const name = t(`classes.${carClass}`);
          const price = formatLowestPrice(lowestPrices.get(carClass), results.search.query.currency);
          return (
            <Touchable
              key={carClass}
              label={joinDetails(name, price)}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => onChange({ ...filters, carClasses: toggleValue(filters.carClasses, carClass) })}
              style={[styles.tile, hasLargeText && styles.halfWidth, isSelected && styles.selected]}
            >
              <CarDrawing carClass={carClass} width={68} />
              <Text variant="caption" weight="semibold" color={isSelected ? 'accent' : 'text'} align="center">
                {name}
              </Text>
              <Text variant="caption" color={isSelected ? 'accent' : 'caption'} align="center">
                {price}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </FilterSection>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    flexGrow: 1,
    flexBasis: 76,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.inset,
  },
  halfWidth: { flexBasis: '45%' },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
