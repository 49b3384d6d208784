/** What the flight, hotel and car stories of the Results and Offer Detail screens share. */
import { WatchPriceButton } from '@/features/alerts';
import { FilterSheet } from '@/features/offers/components/FilterSheet';
import { ShareButton } from '@/features/offers/components/ShareButton';
import type { ResultFilters } from '@/features/offers/resultFilters';
import type { ResultRow } from '@/features/offers/resultRows';
import { ResultsScreenView, type ResultsScreenViewProps } from '@/features/offers/screens/ResultsScreen.view';
import type { SearchResults } from '@/features/offers/searchResults';
import type { SearchCriteria } from '@/features/search';

import { noop } from './noop';

const SEARCH_STATE = {
  error: null,
  isStale: false,
  isRefreshing: false,
  isOffline: false,
  onRefresh: noop,
  onBack: noop,
};

export const OFFER_DETAIL_ARGS = { ...SEARCH_STATE, onBook: noop, onShare: noop };

export function buildResultsArgs(criteria: SearchCriteria, results: SearchResults) {
  return {
    ...SEARCH_STATE,
    criteria,
    results,
    headerActions: (
      <>
        <WatchPriceButton criteria={criteria} placement="header" />
        <ShareButton onPress={noop} />
      </>
    ),
    onSelectionChange: noop,
    onRowPress: noop,
    onSignIn: noop,
  };
}

export function ResultsWithFilterSheet<Row extends ResultRow, Filters extends ResultFilters>(
  props: ResultsScreenViewProps<Row, Filters>,
) {
  const {
    kind,
    selection: { filters },
  } = props;
  const results = props.results!;
  const rows = kind.buildRows(results);
  return (
    <>
      <ResultsScreenView {...props} />
      <FilterSheet
        isOpen
        matchingCount={kind.filterRows(rows, filters).length}
        totalCount={rows.length}
        formatCount={kind.formatCount}
        onReset={noop}
        onClose={noop}
      >
        <kind.FilterSections section="all" results={results} rows={rows} filters={filters} onChange={noop} />
      </FilterSheet>
    </>
  );
}
