import { t } from 'i18next';

import { describeSearch, type CarCriteria } from '@/features/search';
import { joinDetails } from '@/i18n/text';

import { formatCancellationSummary } from '../cancellation';
import type { ResultKind } from '../resultKind';
import { CarCard, CarCardSkeleton } from './CarCard';
import { CarDetails } from './CarDetails';
import { EMPTY_CAR_FILTERS, filterCarRows, type CarFilters } from './carFilters';
import { CarFilterSections } from './CarFilterSections';
import { CarQuickFilters } from './CarQuickFilters';
import { buildCarRows, CAR_SORTS, countRentalDays, getCarRate, type CarRow } from './carRows';
import { CarTerms, formatMileageLimit } from './CarTerms';

export const carResultKind: ResultKind<CarRow, CarFilters> = {
  buildRows: buildCarRows,
  formatCount: count => t('cars:count', { count }),
  formatPriceNote: () => t('offers:totalsIncludeFees'),

  sorts: CAR_SORTS,

  emptyFilters: EMPTY_CAR_FILTERS,
  filterRows: filterCarRows,
  QuickFilters: CarQuickFilters,
  FilterSections: CarFilterSections,

  RowCard: CarCard,
  RowSkeleton: CarCardSkeleton,

  describeDetail: criteria => ({
    title: t('cars:detail.title'),
    subtitle: describeSearch(criteria).subtitle,
  }),
  formatOfferTerms: offer =>
    joinDetails(
      formatCancellationSummary(getCarRate(offer)),
      formatMileageLimit(getCarRate(offer)) ?? t('cars:detail.withUnlimitedMileage'),
    ),
  formatTotalCaption: (_, criteria: CarCriteria) =>
    t('cars:detail.total', { count: countRentalDays(criteria) }),
  ItemDetails: CarDetails,
  OfferTerms: CarTerms,
};
