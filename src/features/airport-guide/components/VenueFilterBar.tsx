import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionPopup } from '@/components/modals';
import { Chip, ChipRow } from '@/components/ui';

import { VENUE_SIDES, VENUE_TYPES, type VenueFilters } from '../venues/venueRows';

interface VenueFilterBarProps {
  filters: VenueFilters;
  onChange: (filters: VenueFilters) => void;
}

export function VenueFilterBar({ filters, onChange }: VenueFilterBarProps) {
  const { t } = useTranslation('airportGuide');
  const [isSidePopupOpen, setIsSidePopupOpen] = useState(false);
  return (
    <>
      <ChipRow>
        <Chip
          role="button"
          label={t(filters.side === 'any' ? 'venues.sideFilter' : `venues.sides.${filters.side}`)}
          isSelected={filters.side !== 'any'}
          hasChevron
          onPress={() => setIsSidePopupOpen(true)}
        />
        {VENUE_TYPES.map(type => (
          <Chip
            key={type}
            role="radio"
            label={t(`venues.types.${type}`)}
            isSelected={filters.type === type}
            onPress={() => onChange({ ...filters, type: filters.type === type ? null : type })}
          />
        ))}
      </ChipRow>
      <OptionPopup
        isOpen={isSidePopupOpen}
        title={t('venues.sideTitle')}
        options={VENUE_SIDES.map(side => ({ value: side, label: t(`venues.sides.${side}`) }))}
        value={filters.side}
        onSelect={side => {
          onChange({ ...filters, side });
          setIsSidePopupOpen(false);
        }}
        onClose={() => setIsSidePopupOpen(false)}
      />
    </>
  );
}
