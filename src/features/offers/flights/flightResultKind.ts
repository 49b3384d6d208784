import { t } from 'i18next';

import { countCheckedBags, formatPartySize, type FlightCriteria } from '@/features/search';
import { formatDuration } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import type { ResultKind } from '../resultKind';
import { FareDetails } from './FareDetails';
import { FlightCard, FlightCardSkeleton } from './FlightCard';
import { EMPTY_FLIGHT_FILTERS, filterFlightRows, type FlightFilters } from './flightFilters';
import { FlightFilterSections } from './FlightFilterSections';
import { FlightQuickFilters } from './FlightQuickFilters';
import { buildFlightRows, FLIGHT_SORTS, getFare, type FlightRow } from './flightRows';
import { ItineraryDetails } from './ItineraryDetails';

export const flightResultKind: ResultKind<FlightRow, FlightFilters> = {
  buildRows: buildFlightRows,
  formatCount: count => t('flights:count', { count }),

  sorts: FLIGHT_SORTS,
  formatSortDetail: row => formatDuration(row.averageLegMinutes),

  emptyFilters: EMPTY_FLIGHT_FILTERS,
  filterRows: filterFlightRows,
  QuickFilters: FlightQuickFilters,
  FilterSections: FlightFilterSections,

  RowCard: FlightCard,
  RowSkeleton: FlightCardSkeleton,

  describeDetail: (criteria: FlightCriteria) => ({
    title: t('flights:detail.title'),
    subtitle: joinDetails(
      t(`search:tripType.${criteria.tripType}`),
      formatPartySize(criteria.party),
      t(`search:cabins.${criteria.party.cabin}`),
    ),
  }),
  formatOfferTerms: offer =>
    joinDetails(
      getFare(offer).bagFee === null && t('flights:bags.unknown'),
      getFare(offer).changeRule === 'free' && t('flights:detail.freeChanges'),
    ),
  formatTotalCaption: (offer, criteria: FlightCriteria) =>
    getFare(offer).bagFee === null
      ? t('flights:detail.totalWithoutBags')
      : t('flights:detail.total', { count: countCheckedBags(criteria) }),
  ItemDetails: ItineraryDetails,
  OfferTerms: FareDetails,
};
