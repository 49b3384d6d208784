import { useCallback } from 'react';

import { useIsOffline } from '@/api/connectivity';
import { WatchPriceButton } from '@/features/alerts';
import { LaterFlightsBanner } from '@/features/connections';
import { ForecastBanner } from '@/features/forecast';
import { buildFareCalendarParams, isSingleRouteSearch } from '@/features/search';
import type { RootScreenProps } from '@/navigation/routes';

import { ShareButton } from '../components/ShareButton';
import { useResultSelection } from '../hooks/useResultSelection';
import { useSearchResults } from '../hooks/useSearchResults';
import { getResultKind } from '../resultKinds';
import type { ResultRow } from '../resultRows';
import { ResultsScreenView } from './ResultsScreen.view';

export function ResultsScreen({ route, navigation }: RootScreenProps<'Results'>) {
  const { criteria, startedSearch, laterFlights } = route.params;
  const kind = getResultKind(criteria);
  const { refresh, ...searchState } = useSearchResults(criteria, startedSearch);
  const [selection, setSelection] = useResultSelection(route.params);
  const isOffline = useIsOffline();
  const isSingleRoute = criteria.kind === 'flight' && isSingleRouteSearch(criteria);
  const openRow = useCallback(
    (row: ResultRow) =>
      navigation.navigate('OfferDetail', {
        criteria,
        laterFlights,
        itemId: row.id,
        offerId: row.offers[0].id,
      }),
    [navigation, criteria, laterFlights],
  );

  return (
    <ResultsScreenView
      {...searchState}
      kind={kind}
      criteria={criteria}
      banner={
        isSingleRoute &&
        (laterFlights ? (
          <LaterFlightsBanner criteria={criteria} />
        ) : (
          <ForecastBanner criteria={criteria} onPress={() => navigation.navigate('Forecast', { criteria })} />
        ))
      }
      headerActions={
        <>
          <WatchPriceButton criteria={criteria} placement="header" />
          <ShareButton
            onPress={() => navigation.navigate('CreatePoll', { source: { criteria, laterFlights } })}
          />
        </>
      }
      selection={selection}
      isOffline={isOffline}
      onSelectionChange={setSelection}
      onCompareDates={
        isSingleRoute
          ? () => navigation.navigate('FareCalendar', buildFareCalendarParams(criteria))
          : undefined
      }
      onRowPress={openRow}
      onRefresh={refresh}
      onSignIn={() => navigation.navigate('SignIn')}
      onBack={navigation.goBack}
    />
  );
}
