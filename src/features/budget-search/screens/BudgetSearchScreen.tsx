import { useState } from 'react';

import { useCurrency } from '@/api/currency';
import type { BudgetSearchResult } from '@/api/schema';
import { useDestinationFares, useMeetUpFares, useOpenFare } from '@/features/search';
import { useLoadState } from '@/hooks/useLoadState';
import type { RootScreenProps } from '@/navigation/routes';

import { useMeetUpPoll } from '../hooks/useMeetUpPoll';
import { applyMeetUpParty, buildMeetUpQuery } from '../meetUp';
import { BudgetSearchScreenView } from './BudgetSearchScreen.view';

export function BudgetSearchScreen({ route, navigation }: RootScreenProps<'BudgetSearch'>) {
  const [params, setParams] = useState(route.params);
  const [selectedCode, setSelectedCode] = useState<string>();
  const currency = useCurrency();
  const search = applyMeetUpParty(params);
  const { origin, month, nights, party } = search;
  const meetUpQuery = buildMeetUpQuery(search, currency);
  const meetUpFares = useMeetUpFares(meetUpQuery);
  const singleOriginFares = useDestinationFares(
    meetUpQuery ? null : { origin: origin.code, month, nights, cabin: party.cabin },
  );
  const [result, loadState] = useLoadState<BudgetSearchResult>(meetUpQuery ? meetUpFares : singleOriginFares);
  const openFare = useOpenFare(search);
  const { createMeetUpPoll, isCreating } = useMeetUpPoll();

  return (
    <BudgetSearchScreenView
      {...loadState}
      search={search}
      currency={currency}
      result={result}
      selectedCode={selectedCode}
      isCreatingPoll={isCreating}
      onCreatePoll={() =>
        meetUpQuery && meetUpFares.data && createMeetUpPoll(meetUpQuery, meetUpFares.data.fares)
      }
      onSearchChange={changes => setParams(current => ({ ...current, ...changes }))}
      onSelect={setSelectedCode}
      onFarePress={(fare, fareOrigin) => openFare(fare.destination, fare, fareOrigin)}
      onBack={navigation.goBack}
    />
  );
}
