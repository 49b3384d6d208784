import { useState } from 'react';

import { useIsOffline } from '@/api/connectivity';
import { WatchPriceButton } from '@/features/alerts';
import type { RootScreenProps } from '@/navigation/routes';

import { useForecast } from '../hooks/useForecast';
import { ForecastScreenView } from './ForecastScreen.view';

export function ForecastScreen({ route, navigation }: RootScreenProps<'Forecast'>) {
  const { criteria } = route.params;
  const query = useForecast(criteria);
  const isOffline = useIsOffline();
  // Background requests must not show the pull-to-refresh indicator.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshForecast() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <ForecastScreenView
      criteria={criteria}
      forecast={query.data}
      error={query.isFetching ? null : query.error}
      cachedAt={query.dataUpdatedAt}
      isOffline={isOffline}
      isRefreshing={isRefreshing}
      watchButton={<WatchPriceButton criteria={criteria} placement="footer" />}
      onRefresh={refreshForecast}
      onBack={navigation.goBack}
    />
  );
}
