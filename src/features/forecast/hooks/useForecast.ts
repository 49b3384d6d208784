import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import { useCurrency } from '@/api/currency';
import type { FlightCriteria } from '@/features/search';

const POLL_INTERVAL_MS = 3000;
const MAX_REQUEST_COUNT = 8;

export function useForecast({ legs, party }: FlightCriteria) {
  const api = useApi();
  const query = {
    origin: legs[0].origin.code,
    destination: legs[0].destination.code,
    startDate: legs[0].date,
    endDate: legs[1]?.date,
    cabin: party.cabin,
    currency: useCurrency(),
  };
  return useQuery({
    queryKey: ['forecast', query],
    queryFn: ({ signal }) => api.get('/forecast', { query, signal }),
    // The server records today's fare a few seconds after the day's first search for the trip.
    refetchInterval: ({ state: { data, dataUpdateCount, errorUpdateCount } }) => {
      const lacksToday = data !== undefined && data.history.at(-1)?.date !== data.historyEndDate;
      return lacksToday && dataUpdateCount + errorUpdateCount < MAX_REQUEST_COUNT && POLL_INTERVAL_MS;
    },
  });
}
