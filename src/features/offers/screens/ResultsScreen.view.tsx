import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ErrorCard,
  Notice,
  OfflineBanner,
  Screen,
  ScreenBody,
  StackHeader,
  StateCard,
} from '@/components/common';
import { Chip, ChipRow, ScrollingTabs } from '@/components/ui';
import { describeSearch, type SearchCriteria } from '@/features/search';
import { formatPrice } from '@/i18n/money';
import { joinDetails } from '@/i18n/text';

import { FilterSheet } from '../components/FilterSheet';
import { LockedDealsBanner } from '../components/LockedDealsBanner';
import { NoOffersCard } from '../components/NoOffersCard';
import { RefreshNotice } from '../components/RefreshNotice';
import { ResultList } from '../components/ResultList';
import { ResultsSkeleton } from '../components/ResultsSkeleton';
import { SearchProgress } from '../components/SearchProgress';
import { selectRows, type ResultSelection } from '../hooks/useResultSelection';
import { countActiveFilters, type ResultFilters } from '../resultFilters';
import type { ResultKind } from '../resultKind';
import { findTopRow, type ResultRow } from '../resultRows';
import { listUnansweredProviderNames, type SearchResults } from '../searchResults';
import { styles } from './ResultsScreen.styles';

export interface ResultsScreenViewProps<Row extends ResultRow, Filters extends ResultFilters> {
  kind: ResultKind<Row, Filters>;
  criteria: SearchCriteria;
  results?: SearchResults;
  error: Error | null;
  /** Scrolls with the list, above its first row. */
  banner?: ReactNode;
  headerActions?: ReactNode;
  selection: ResultSelection<Filters>;
  isStale: boolean;
  isRefreshing: boolean;
  isOffline: boolean;
  onSelectionChange: (selection: ResultSelection<Filters>) => void;
  onCompareDates?: () => void;
  onRowPress: (row: Row) => void;
  onRefresh: () => void;
  onSignIn: () => void;
  onBack: () => void;
}

export function ResultsScreenView<Row extends ResultRow, Filters extends ResultFilters>(
  props: ResultsScreenViewProps<Row, Filters>,
) {
  const { results, error } = props;
  const { title, subtitle } = describeSearch(props.criteria);
  return (
    <Screen>
      <StackHeader title={title} subtitle={subtitle} actions={props.headerActions} onBack={props.onBack} />
      {props.isOffline && <OfflineBanner cachedAt={results && Date.parse(results.search.createdAt)} />}
      {results && (results.offers.length > 0 || !(error || results.isComplete)) ? (
        <LoadedResults {...props} results={results} />
      ) : (
        <ScreenBody>
          <MissingResults {...props} />
        </ScreenBody>
      )}
    </Screen>
  );
}

function MissingResults<Row extends ResultRow, Filters extends ResultFilters>(
  props: ResultsScreenViewProps<Row, Filters>,
) {
  const { results, error, onRefresh } = props;
  if (error) {
    return <ErrorCard error={error} onRetry={onRefresh} />;
  }
  if (!results) {
    return <ResultsSkeleton RowSkeleton={props.kind.RowSkeleton} />;
  }
  return (
    <>
      <NoOffersCard
        results={results}
        onCompareDates={props.onCompareDates}
        onChangeSearch={props.onBack}
        onRetry={onRefresh}
      />
      <LockedDealsBanner count={results.lockedDealCount} onSignIn={props.onSignIn} />
    </>
  );
}

function LoadedResults<Row extends ResultRow, Filters extends ResultFilters>(
  props: ResultsScreenViewProps<Row, Filters> & { results: SearchResults },
) {
  const { kind, results, error, selection, onSelectionChange, onRefresh } = props;
  const { filters, sortId } = selection;
  const { t } = useTranslation(['offers', 'search']);
  const [filterSheet, setFilterSheet] = useState({ isOpen: false, section: 'all' });

  const allRows = useMemo(() => kind.buildRows(results), [kind, results]);
  const rows = useMemo(
    () => selectRows(kind, allRows, { sortId, filters }),
    [kind, allRows, filters, sortId],
  );
  const topRows = useMemo(() => kind.sorts.map(sort => findTopRow(rows, sort)), [kind, rows]);

  const sortTabs = kind.sorts.map((sort, index) => {
    const topRow = topRows[index];
    const detail =
      topRow &&
      joinDetails(formatPrice(topRow.price, results.search.query.currency), kind.formatSortDetail?.(topRow));
    return { value: sort.id, label: t(`sorts.${sort.id}`), detail: detail ?? '–' };
  });
  const activeFilterCount = countActiveFilters(filters);
  const setFilters = (newFilters: Filters) => onSelectionChange({ sortId, filters: newFilters });
  const resetFilters = () => setFilters(kind.emptyFilters);
  const openFilterSection = (section: string) => setFilterSheet({ isOpen: true, section });

  function renderListHeader(shownResults: SearchResults) {
    const names = listUnansweredProviderNames(shownResults).join(', ');
    return (
      <>
        {props.banner}
        {names !== '' && shownResults.offers.length > 0 && (
          <Notice icon={CircleAlert} message={t('unanswered', { names })} />
        )}
        <SearchProgress
          results={results}
          countLabel={kind.formatCount(rows.length)}
          priceNote={kind.formatPriceNote?.()}
        />
      </>
    );
  }

  return (
    <>
      <ScrollingTabs
        tabs={sortTabs}
        value={sortId}
        onChange={id => onSelectionChange({ sortId: id, filters })}
      />
      <ChipRow>
        <Chip
          role="button"
          icon={SlidersHorizontal}
          label={joinDetails(t('filters'), activeFilterCount > 0 && String(activeFilterCount))}
          isSelected
          onPress={() => openFilterSection('all')}
        />
        {props.onCompareDates && (
          <Chip role="button" icon={CalendarDays} label={t('search:dates')} onPress={props.onCompareDates} />
        )}
        <kind.QuickFilters filters={filters} onChange={setFilters} onOpenSection={openFilterSection} />
      </ChipRow>
      {(props.isStale || error !== null) && !props.isOffline && (
        <View style={styles.notice}>
          <RefreshNotice results={results} error={error} onRefresh={onRefresh} />
        </View>
      )}
      <ResultList
        resetKey={JSON.stringify([results.search.id, selection])}
        results={results}
        rows={rows}
        RowCard={kind.RowCard}
        renderHeader={renderListHeader}
        emptyState={
          results.isComplete ? (
            <StateCard
              icon={SlidersHorizontal}
              title={t('noMatches.title')}
              message={t('noMatches.message', { results: kind.formatCount(allRows.length) })}
              action={{ label: t('noMatches.action'), onPress: resetFilters }}
            />
          ) : (
            <ResultsSkeleton RowSkeleton={kind.RowSkeleton} />
          )
        }
        isRefreshing={props.isRefreshing}
        onRefresh={onRefresh}
        onRowPress={props.onRowPress}
        onSignIn={props.onSignIn}
      />
      <FilterSheet
        isOpen={filterSheet.isOpen}
        matchingCount={rows.length}
        totalCount={allRows.length}
        formatCount={kind.formatCount}
        onReset={resetFilters}
        onClose={() => setFilterSheet({ ...filterSheet, isOpen: false })}
      >
        <kind.FilterSections
          section={filterSheet.section}
          results={results}
          rows={allRows}
          filters={filters}
          onChange={setFilters}
        />
      </FilterSheet>
    </>
  );
}
