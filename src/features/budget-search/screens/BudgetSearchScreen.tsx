import { useState } from 'react';

import { useIsOffline } from '@/api/connectivity';
import { useCurrency } from '@/api/currency';
import { useDestinationFares, useOpenFare } from '@/features/search';
import type { RootScreenProps } from '@/navigation/routes';

import { BudgetSearchScreenView } from './BudgetSearchScreen.view';

export function BudgetSearchScreen({ route, navigation }: RootScreenProps<'BudgetSearch'>) {
  const [search, setSearch] = useState(route.params);
  const [selectedCode, setSelectedCode] = useState<string>();
  const { origin, month, nights, party } = search;
  const destinationFares = useDestinationFares({ origin: origin.code, month, nights, cabin: party.cabin });
  const openFare = useOpenFare(search);
  const currency = useCurrency();
  const isOffline = useIsOffline();

  return (
    <BudgetSearchScreenView
      search={search}
      currency={currency}
      result={destinationFares.data}
      error={destinationFares.isFetching ? null : destinationFares.error}
      selectedCode={selectedCode}
      isRefreshing={destinationFares.isRefetching}
      isOffline={isOffline}
      onSearchChange={changes => setSearch(current => ({ ...current, ...changes }))}
      onSelect={setSelectedCode}
      onFarePress={fare => openFare(fare.destination, fare)}
      onRetry={() => destinationFares.refetch()}
      onBack={navigation.goBack}
    />
  );
}
