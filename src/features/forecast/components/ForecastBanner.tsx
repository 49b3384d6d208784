import { countPassengers, type FlightCriteria } from '@/features/search';

import { useForecast } from '../hooks/useForecast';
import { ForecastBannerView } from './ForecastBanner.view';

/** For a one-way or round trip. */
export function ForecastBanner({ criteria, onPress }: { criteria: FlightCriteria; onPress: () => void }) {
  const { data, isFetching, refetch } = useForecast(criteria);
  return (
    <ForecastBannerView
      forecast={data}
      isLoading={isFetching}
      isSingleTraveller={countPassengers(criteria.party) === 1}
      onPress={onPress}
      onRetry={() => refetch()}
    />
  );
}
