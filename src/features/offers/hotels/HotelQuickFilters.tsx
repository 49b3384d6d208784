import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';

import type { QuickFilterProps } from '../resultKind';
import type { HotelFilters } from './hotelFilters';

const QUICK_MIN_RATING = 8;

export function HotelQuickFilters({ filters, onChange, onOpenSection }: QuickFilterProps<HotelFilters>) {
  const { t } = useTranslation('hotels');
  const { minRating } = filters;
  return (
    <>
      <Chip
        label={t('filters.rated', { rating: minRating ?? QUICK_MIN_RATING })}
        isSelected={minRating !== null}
        onPress={() => onChange({ ...filters, minRating: minRating === null ? QUICK_MIN_RATING : null })}
      />
      <Chip
        role="button"
        hasChevron
        label={t('filters.stars')}
        isSelected={filters.starCategories.length > 0}
        onPress={() => onOpenSection('stars')}
      />
      <HotelRateChips filters={filters} onChange={onChange} />
    </>
  );
}

export function HotelRateChips({ filters, onChange }: Omit<QuickFilterProps<HotelFilters>, 'onOpenSection'>) {
  const { t } = useTranslation(['hotels', 'offers']);
  return (
    <>
      <Chip
        label={t('breakfast')}
        isSelected={filters.hasBreakfast}
        onPress={() => onChange({ ...filters, hasBreakfast: !filters.hasBreakfast })}
      />
      <Chip
        label={t('offers:cancellation.free')}
        isSelected={filters.hasFreeCancellation}
        onPress={() => onChange({ ...filters, hasFreeCancellation: !filters.hasFreeCancellation })}
      />
    </>
  );
}
