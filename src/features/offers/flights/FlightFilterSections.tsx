import { useTranslation } from 'react-i18next';

import { Chip, OptionTile, Row } from '@/components/ui';
import { formatPrice } from '@/i18n/money';

import { FilterSection } from '../components/FilterSection';
import { PriceFilter } from '../components/PriceFilter';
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
      <PriceFilter {...props} />
      <DepartureWindowFilters {...props} />
      <AirlineFilter {...props} isCollapsible />
      <AmenityFilter {...props} />
      <DurationFilter {...props} />
    </>
  );
}

function StopFilter({ results, rows, filters, onChange }: FlightFilterProps) {
  const { t } = useTranslation(['flights', 'offers']);
  const candidateRows = filterFlightRows(rows, { ...filters, stopCategories: [] });
  const fromPrices = findLowestPrices(candidateRows, row => [getStopCategory(row)]);
  return (
    <FilterSection title={t('filters.stops')}>
      <Row gap="sm" align="stretch" wrap>
        {STOP_CATEGORIES.map(category => {
          const price = fromPrices.get(category);
          return (
            <OptionTile
              key={category}
              label={
                category === STOP_CATEGORIES.at(-1)
                  ? t('filters.twoOrMoreStops')
                  : t('stops', { count: category })
              }
              detail={
                price === undefined
                  ? t('offers:none')
                  : t('offers:fromPrice', { price: formatPrice(price, results.search.query.currency) })
              }
              isSelected={filters.stopCategories.includes(category)}
              onPress={() =>
                onChange({ ...filters, stopCategories: toggleValue(filters.stopCategories, category) })
              }
            />
          );
        })}
      </Row>
    </FilterSection>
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
