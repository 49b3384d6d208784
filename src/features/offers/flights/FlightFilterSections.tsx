import { useTranslation } from 'react-i18next';

import { Chip, Row, SwitchRow } from '@/components/ui';

import { FilterSection } from '../components/FilterSection';
import { PriceFilter } from '../components/PriceFilter';
import { TileFilter } from '../components/TileFilter';
import { findLowestPrices, toggleValue } from '../resultFilters';
import { AirlineFilter } from './AirlineFilter';
import { FLIGHT_AMENITIES } from './amenityIcons';
import { filterFlightRows, getStopCategory, STOP_CATEGORIES, type FlightFilterProps } from './flightFilters';
import { DepartureWindowFilters, DurationFilter } from './TimeFilters';

export function FlightFilterSections({ section, ...props }: FlightFilterProps & { section: string }) {
  if (section === 'airlines') {
    return <AirlineFilter {...props} isCollapsible={false} />;
  }
  if (section === 'times') {
    return (
      <>
        <DepartureWindowFilters {...props} />
        <DurationFilter {...props} />
      </>
    );
  }
  return (
    <>
      <StopFilter {...props} />
      <SelfTransferFilter {...props} />
      <PriceFilter {...props} />
      <DepartureWindowFilters {...props} />
      <AirlineFilter {...props} isCollapsible />
      <AmenityFilter {...props} />
      <DurationFilter {...props} />
    </>
  );
}

function StopFilter({ results, rows, filters, onChange }: FlightFilterProps) {
  const { t } = useTranslation('flights');
  const candidateRows = filterFlightRows(rows, { ...filters, stopCategories: [] });
  return (
    <TileFilter
      title={t('filters.stops')}
      values={STOP_CATEGORIES}
      selectedValues={filters.stopCategories}
      lowestPrices={findLowestPrices(candidateRows, row => [getStopCategory(row)])}
      currency={results.search.query.currency}
      formatLabel={count =>
        count === STOP_CATEGORIES.at(-1) ? t('filters.twoOrMoreStops') : t('stops', { count })
      }
      onToggle={category =>
        onChange({ ...filters, stopCategories: toggleValue(filters.stopCategories, category) })
      }
    />
  );
}

function SelfTransferFilter({ rows, filters, onChange }: FlightFilterProps) {
  const { t } = useTranslation('connections');
  const count = rows.filter(row => row.hasSelfTransfer).length;
  if (count === 0 && !filters.hidesSelfTransfers) {
    return null;
  }
  return (
    <SwitchRow
      title={t('selfTransfer.filter')}
      subtitle={t('selfTransfer.filterDetail', { count })}
      value={filters.hidesSelfTransfers}
      onChange={hidesSelfTransfers => onChange({ ...filters, hidesSelfTransfers })}
    />
  );
}

function AmenityFilter({ filters, onChange }: FlightFilterProps) {
  const { t } = useTranslation('flights');
  return (
    <FilterSection title={t('filters.onBoard')}>
      <Row gap="sm" wrap>
        {FLIGHT_AMENITIES.map(({ amenity, icon }) => (
          <Chip
            key={amenity}
            icon={icon}
            label={t(`amenities.${amenity}`)}
            isSelected={filters.amenities.includes(amenity)}
            onPress={() => onChange({ ...filters, amenities: toggleValue(filters.amenities, amenity) })}
          />
        ))}
      </Row>
    </FilterSection>
  );
}
