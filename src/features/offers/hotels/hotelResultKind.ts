import { t } from 'i18next';

import { describeSearch, type HotelCriteria } from '@/features/search';
import { countDaysBetween } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import { formatCancellationSummary } from '../cancellation';
import type { ResultKind } from '../resultKind';
import { HotelCard, HotelCardSkeleton } from './HotelCard';
import { HotelDetails } from './HotelDetails';
import { EMPTY_HOTEL_FILTERS, filterHotelRows, type HotelFilters } from './hotelFilters';
import { HotelFilterSections } from './HotelFilterSections';
import { HotelQuickFilters } from './HotelQuickFilters';
import { buildHotelRows, getHotelRate, HOTEL_SORTS, type HotelRow } from './hotelRows';
import { HotelTerms } from './HotelTerms';

export const hotelResultKind: ResultKind<HotelRow, HotelFilters> = {
  buildRows: buildHotelRows,
  formatCount: count => t('hotels:count', { count }),
  formatPriceNote: () => t('offers:totalsIncludeFees'),

  sorts: HOTEL_SORTS,

  emptyFilters: EMPTY_HOTEL_FILTERS,
  filterRows: filterHotelRows,
  QuickFilters: HotelQuickFilters,
  FilterSections: HotelFilterSections,

  RowCard: HotelCard,
  RowSkeleton: HotelCardSkeleton,

  describeDetail: criteria => ({
    title: t('hotels:detail.title'),
    subtitle: describeSearch(criteria).subtitle,
  }),
  getVariantId: offer => getHotelRate(offer).roomId,
  formatOfferTerms: offer =>
    joinDetails(
      formatCancellationSummary(getHotelRate(offer)),
      getHotelRate(offer).hasBreakfast && t('hotels:detail.withBreakfast'),
    ),
  formatTotalCaption: (_, { checkInDate, checkOutDate }: HotelCriteria) =>
    t('hotels:detail.total', { count: countDaysBetween(checkInDate, checkOutDate) }),
  ItemDetails: HotelDetails,
  OfferTerms: HotelTerms,
};
