import { useCallback } from 'react';

import { useIsOffline } from '@/api/connectivity';
import { getSearchKey } from '@/features/search';
import type { RootScreenProps } from '@/navigation/routes';

import { flightResultKind } from '../flights/flightResultKind';
import { useResultSelection } from '../hooks/useResultSelection';
import { useSearchResults } from '../hooks/useSearchResults';
import type { ResultFilters } from '../resultFilters';
import type { ResultKind } from '../resultKind';
import type { ResultRow } from '../resultRows';
import { ResultsScreenView } from './ResultsScreen.view';

export function ResultsScreen(props: RootScreenProps<'Results'>) {
  return <ResultsOfKind kind={flightResultKind} {...props} />;
}

function ResultsOfKind<Row extends ResultRow, Filters extends ResultFilters>({
  kind,
  route,
  navigation,
}: RootScreenProps<'Results'> & { kind: ResultKind<Row, Filters> }) {
  const { criteria, startedSearch } = route.params;
  const { refresh, ...searchState } = useSearchResults(criteria, startedSearch);
  const [selection, setSelection] = useResultSelection(getSearchKey(criteria), kind.emptyFilters);
  const isOffline = useIsOffline();
  const openRow = useCallback(
    (row: Row) => navigation.navigate('OfferDetail', { criteria, itemId: row.id }),
    [navigation, criteria],
  );

  return (
    <ResultsScreenView
      {...searchState}
      kind={kind}
      criteria={criteria}
      selection={selection}
      isOffline={isOffline}
      onSelectionChange={setSelection}
      onRowPress={openRow}
      onRefresh={refresh}
      onSignIn={() => navigation.navigate('SignIn')}
      onBack={navigation.goBack}
    />
  );
}
