import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';

import type { QuickFilterProps } from '../resultKind';
import type { CarFilters } from './carFilters';

export function CarQuickFilters({ filters, onChange, onOpenSection }: QuickFilterProps<CarFilters>) {
  const { t } = useTranslation('cars');
  const isAutomaticOnly = filters.transmissions.length === 1 && filters.transmissions[0] === 'automatic';
  return (
    <>
      <Chip
        role="button"
        hasChevron
        label={t('filters.class')}
        isSelected={filters.carClasses.length > 0}
        onPress={() => onOpenSection('class')}
      />
      <Chip
        label={t('transmissions.automatic')}
        isSelected={isAutomaticOnly}
        onPress={() => onChange({ ...filters, transmissions: isAutomaticOnly ? [] : ['automatic'] })}
      />
      <Chip
        role="button"
        hasChevron
        label={t('filters.supplier')}
        isSelected={filters.supplierIds.length > 0}
        onPress={() => onOpenSection('supplier')}
      />
      <CarRateChips filters={filters} onChange={onChange} />
    </>
  );
}

export function CarRateChips({ filters, onChange }: Omit<QuickFilterProps<CarFilters>, 'onOpenSection'>) {
  const { t } = useTranslation(['cars', 'offers']);
  return (
    <>
      <Chip
        label={t('offers:cancellation.free')}
        isSelected={filters.hasFreeCancellation}
        onPress={() => onChange({ ...filters, hasFreeCancellation: !filters.hasFreeCancellation })}
      />
      <Chip
        label={t('unlimitedMileage')}
        isSelected={filters.hasUnlimitedMileage}
        onPress={() => onChange({ ...filters, hasUnlimitedMileage: !filters.hasUnlimitedMileage })}
      />
    </>
  );
}
