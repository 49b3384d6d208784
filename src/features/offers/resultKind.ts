import type { ComponentType } from 'react';

import type { Offer } from '@/api/schema';
import type { SearchCriteria } from '@/features/search';

import type { ResultFilters } from './resultFilters';
import type { ResultRow, ResultSort } from './resultRows';
import type { SearchResults } from './searchResults';

export interface QuickFilterProps<Filters> {
  filters: Filters;
  onChange: (filters: Filters) => void;
  /** Opens the filter sheet with only that section. */
  onOpenSection: (section: string) => void;
}

export interface FilterSectionProps<Row, Filters> {
  results: SearchResults;
  /** All rows, before filtering. */
  rows: Row[];
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export interface RowCardProps<Row> {
  row: Row;
  onPress: (row: Row) => void;
}

export interface OfferDetailProps<Row> {
  results: SearchResults;
  row: Row;
  offer: Offer;
  onOfferChange: (offer: Offer) => void;
}

/** What differs between product kinds on the Results and Offer Detail screens. */
export interface ResultKind<Row extends ResultRow, Filters extends ResultFilters> {
  buildRows(results: SearchResults): Row[];
  formatCount(count: number): string;
  /** Says what the prices in the list include. */
  formatPriceNote?(): string;

  sorts: ResultSort<Row>[];
  /** Follows the top row's price in each sort tab. */
  formatSortDetail?(row: Row): string;

  emptyFilters: Filters;
  filterRows(rows: Row[], filters: Filters): Row[];
  QuickFilters: ComponentType<QuickFilterProps<Filters>>;
  /** `section` is "all" or a name that QuickFilters passed to `onOpenSection`. */
  FilterSections: ComponentType<FilterSectionProps<Row, Filters> & { section: string }>;

  RowCard: ComponentType<RowCardProps<Row>>;
  RowSkeleton: ComponentType;

  /** `criteria` is always of this kind. */
  describeDetail(criteria: SearchCriteria): { title: string; subtitle: string };
  /** Identifies a variant of the item, such as a room. The provider list shows one variant at a time. */
  getVariantId?(offer: Offer): string;
  /** The terms that follow "Book here" in a provider's row. */
  formatOfferTerms(offer: Offer): string;
  formatTotalCaption(offer: Offer, criteria: SearchCriteria): string;
  /** Shown above the providers. */
  ItemDetails: ComponentType<OfferDetailProps<Row>>;
  /** Shown below the providers. */
  OfferTerms: ComponentType<OfferDetailProps<Row>>;
}
