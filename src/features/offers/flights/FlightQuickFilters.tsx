import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';
import { formatTime } from '@/i18n/dates';

import type { QuickFilterProps } from '../resultKind';
import type { FlightFilters } from './flightFilters';

export function FlightQuickFilters({ filters, onChange, onOpenSection }: QuickFilterProps<FlightFilters>) {
  const { t } = useTranslation(['flights', 'connections']);
  const isNonstopOnly = filters.stopCategories.length === 1 && filters.stopCategories[0] === 0;
  return (
    <>
      {filters.departsAfter !== null && (
        <Chip
          isSelected
          label={t('connections:later.after', { time: formatTime(filters.departsAfter) })}
          trailingIcon={X}
          onPress={() => onChange({ ...filters, departsAfter: null })}
        />
      )}
      <Chip
        label={t('stops', { count: 0 })}
        isSelected={isNonstopOnly}
        onPress={() => onChange({ ...filters, stopCategories: isNonstopOnly ? [] : [0] })}
      />
      <Chip
        role="button"
        hasChevron
        label={t('filters.airlines')}
        isSelected={filters.airlineCodes.length > 0}
        onPress={() => onOpenSection('airlines')}
      />
      <Chip
        role="button"
        hasChevron
        label={t('filters.times')}
        isSelected={filters.departureWindows.flat().length > 0 || filters.maxLegMinutes !== null}
        onPress={() => onOpenSection('times')}
      />
    </>
  );
}
