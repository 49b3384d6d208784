import { useNavigation } from '@react-navigation/native';

import type { DatedFare, Location } from '@/api/schema';

import { addRecentSearch } from '../searchHistoryStore';
import { buildFareCriteria, type FlexibleSearch } from './flexibleSearch';

/** Returns a function that searches the flights behind one fare of `search`, for its whole party. */
export function useOpenFare(search: FlexibleSearch) {
  const navigation = useNavigation();
  return function openFare(destination: Location, fare: DatedFare, origin = search.origin) {
    const criteria = buildFareCriteria({ ...search, origin }, destination, fare);
    addRecentSearch(criteria);
    navigation.navigate('Results', { criteria });
  };
}
