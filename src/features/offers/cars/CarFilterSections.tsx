import { useTranslation } from 'react-i18next';

import { Column, ListRow, Row } from '@/components/ui';

import { FilterSection } from '../components/FilterSection';
import { PriceFilter } from '../components/PriceFilter';
import { formatLowestPrice, TileFilter } from '../components/TileFilter';
import { findLowestPrices, toggleValue } from '../resultFilters';
import { CarClassFilter } from './CarClassFilter';
import { filterCarRows, type CarFilterProps } from './carFilters';
import { CarRateChips } from './CarQuickFilters';

const TRANSMISSIONS = ['automatic', 'manual'] as const;
const MIN_SEAT_COUNTS = [4, 5, 7, 9];

export function CarFilterSections({ section, ...props }: CarFilterProps & { section: string }) {
  const { t } = useTranslation('cars');
  if (section === 'class') {
    return <CarClassFilter {...props} />;
  }
  if (section === 'supplier') {
    return <SupplierFilter {...props} />;
  }
  return (
    <>
      <CarClassFilter {...props} />
      <PriceFilter {...props} />
      <TransmissionFilter {...props} />
      <SeatFilter {...props} />
      <FilterSection title={t('filters.terms')}>
        <Row gap="sm" wrap>
          <CarRateChips {...props} />
        </Row>
      </FilterSection>
      <SupplierFilter {...props} />
    </>
  );
}

function TransmissionFilter({ results, rows, filters, onChange }: CarFilterProps) {
  const { t } = useTranslation('cars');
  const candidateRows = filterCarRows(rows, { ...filters, transmissions: [] });
  return (
    <TileFilter
      title={t('filters.transmission')}
      values={TRANSMISSIONS}
      selectedValues={filters.transmissions}
      lowestPrices={findLowestPrices(candidateRows, ({ car }) => [car.transmission])}
      currency={results.search.query.currency}
      formatLabel={transmission => t(`transmissions.${transmission}`)}
      onToggle={transmission =>
        onChange({ ...filters, transmissions: toggleValue(filters.transmissions, transmission) })
      }
    />
  );
}

function SeatFilter({ results, rows, filters, onChange }: CarFilterProps) {
  const { t } = useTranslation('cars');
  const candidateRows = filterCarRows(rows, { ...filters, minSeats: null });
  return (
    <TileFilter
      title={t('filters.seats')}
      values={MIN_SEAT_COUNTS}
      selectedValues={[filters.minSeats]}
      lowestPrices={findLowestPrices(candidateRows, ({ car }) =>
        MIN_SEAT_COUNTS.filter(seats => seats <= car.seats),
      )}
      currency={results.search.query.currency}
      formatLabel={seats => t('filters.minSeats', { seats })}
      onToggle={seats => onChange({ ...filters, minSeats: seats === filters.minSeats ? null : seats })}
    />
  );
}

function SupplierFilter({ results, rows, filters, onChange }: CarFilterProps) {
  const { t } = useTranslation('cars');
  const lowestPrices = findLowestPrices(filterCarRows(rows, { ...filters, supplierIds: [] }), ({ car }) => [
    car.supplierId,
  ]);
  const namesById = new Map(rows.map(({ car }) => [car.supplierId, car.supplierName]));
  const suppliers = Array.from(namesById, ([id, name]) => ({ id, name })).sort((first, second) =>
    first.name.localeCompare(second.name),
  );
  return (
    <FilterSection title={t('filters.supplier')}>
      <Column>
        {suppliers.map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            value={formatLowestPrice(lowestPrices.get(id), results.search.query.currency)}
            selection={{ kind: 'checkbox', isSelected: filters.supplierIds.includes(id) }}
            onPress={() => onChange({ ...filters, supplierIds: toggleValue(filters.supplierIds, id) })}
          />
        ))}
      </Column>
    </FilterSection>
  );
}
