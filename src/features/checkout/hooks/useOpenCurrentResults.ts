import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import type { OfferSnapshot } from '@/api/schema';
import { SEARCH_RESULTS_KEY } from '@/features/offers';
import type { RootScreenProps } from '@/navigation/routes';

import { buildSearchCriteria } from '../searchCriteria';

/** Returns a function that leaves an offer that cannot be booked for a new search of the same trip. */
export function useOpenCurrentResults() {
  const navigation = useNavigation<RootScreenProps<'Checkout'>['navigation']>();
  const queryClient = useQueryClient();
  return (snapshot?: OfferSnapshot) => {
    queryClient.invalidateQueries({ queryKey: [SEARCH_RESULTS_KEY] });
    const routeNames = navigation.getState().routes.map(route => route.name);
    const resultsIndex = routeNames.lastIndexOf('Results');
    if (resultsIndex >= 0 && routeNames.at(-2) === 'OfferDetail') {
      navigation.pop(routeNames.length - 1 - resultsIndex);
    } else if (snapshot) {
      navigation.replace('Results', { criteria: buildSearchCriteria(snapshot) });
    } else {
      navigation.goBack();
    }
  };
}
