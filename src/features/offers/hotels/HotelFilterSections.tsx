import { useTranslation } from 'react-i18next';

import { Chip, Row } from '@/components/ui';

import { FilterSection } from '../components/FilterSection';
import { PriceFilter } from '../components/PriceFilter';
import { TileFilter } from '../components/TileFilter';
import { findLowestPrices, toggleValue } from '../resultFilters';
import { HOTEL_AMENITIES } from './hotelAmenities';
import { filterHotelRows, getStarCategory, STAR_CATEGORIES, type HotelFilterProps } from './hotelFilters';
import { HotelRateChips } from './HotelQuickFilters';

const MIN_RATINGS = [7, 8, 9];

export function HotelFilterSections({ section, ...props }: HotelFilterProps & { section: string }) {
  const { t } = useTranslation('hotels');
  if (section === 'stars') {
    return <StarFilter {...props} />;
  }
  return (
    <>
      <StarFilter {...props} />
      <RatingFilter {...props} />
      <PriceFilter {...props} />
      <FilterSection title={t('filters.included')}>
        <Row gap="sm" wrap>
          <HotelRateChips {...props} />
        </Row>
      </FilterSection>
      <AmenityFilter {...props} />
    </>
  );
}

function StarFilter({ results, rows, filters, onChange }: HotelFilterProps) {
  const { t } = useTranslation('hotels');
  const candidateRows = filterHotelRows(rows, { ...filters, starCategories: [] });
  return (
    <TileFilter
      title={t('filters.stars')}
      values={STAR_CATEGORIES}
      selectedValues={filters.starCategories}
      lowestPrices={findLowestPrices(candidateRows, ({ hotel }) => [getStarCategory(hotel)])}
      currency={results.search.query.currency}
      formatLabel={count =>
        count === STAR_CATEGORIES[0] ? t('filters.upToTwoStars') : t('starCount', { count })
      }
      onToggle={category =>
        onChange({ ...filters, starCategories: toggleValue(filters.starCategories, category) })
      }
    />
  );
}

function RatingFilter({ results, rows, filters, onChange }: HotelFilterProps) {
  const { t } = useTranslation('hotels');
  const candidateRows = filterHotelRows(rows, { ...filters, minRating: null });
  return (
    <TileFilter
      title={t('filters.rating')}
      values={MIN_RATINGS}
      selectedValues={[filters.minRating]}
      lowestPrices={findLowestPrices(candidateRows, ({ hotel }) =>
        MIN_RATINGS.filter(rating => rating <= (hotel.rating ?? 0)),
      )}
      currency={results.search.query.currency}
      formatLabel={rating => t('filters.minRating', { rating })}
      onToggle={rating => onChange({ ...filters, minRating: rating === filters.minRating ? null : rating })}
    />
  );
}

function AmenityFilter({ filters, onChange }: HotelFilterProps) {
  const { t } = useTranslation('hotels');
  return (
    <FilterSection title={t('filters.amenities')}>
      <Row gap="sm" wrap>
        {HOTEL_AMENITIES.map(({ amenity, icon }) => (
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
