import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import { useCurrency } from '@/api/currency';
import type { FareCalendarParams } from '@/features/search';

export function useFareCalendar({ origin, destination, month, nights, party }: FareCalendarParams) {
  const api = useApi();
  const currency = useCurrency();
  const query = {
    origin: origin.code,
    destination: destination.code,
    month,
    nights,
    cabin: party.cabin,
    currency,
  };
  return useQuery({
    queryKey: ['fareCalendar', query],
    queryFn: ({ signal }) => api.get('/fares/calendar', { query, signal }),
  });
}
