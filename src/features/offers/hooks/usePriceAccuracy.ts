import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import { HOUR_MS } from '@/api/queryClient';

export function usePriceAccuracy() {
  const api = useApi();
  return useQuery({
    queryKey: ['priceAccuracy'],
    queryFn: ({ signal }) => api.get('/providers/price-accuracy', { signal }),
    staleTime: HOUR_MS,
  });
}
