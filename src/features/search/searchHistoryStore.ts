import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Location } from '@/api/schema';

import { getSearchKey, type SearchCriteria } from './criteria';

const MAX_RECENT_COUNT = 6;

interface SearchHistory {
  recentSearches: SearchCriteria[];
  recentLocations: Location[];
}

export const useSearchHistoryStore = create<SearchHistory>()(
  persist((): SearchHistory => ({ recentSearches: [], recentLocations: [] }), {
    name: 'farewing.searchHistory',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function prependUnique<Item>(items: Item[], item: Item, getKey: (item: Item) => string): Item[] {
  return [item, ...items.filter(other => getKey(other) !== getKey(item))].slice(0, MAX_RECENT_COUNT);
}

export function addRecentSearch(criteria: SearchCriteria): void {
  useSearchHistoryStore.setState(state => ({
    recentSearches: prependUnique(state.recentSearches, criteria, getSearchKey),
  }));
}

export function addRecentLocation(location: Location): void {
  useSearchHistoryStore.setState(state => ({
    recentLocations: prependUnique(state.recentLocations, location, ({ code }) => code),
  }));
}

export function clearSearchHistory(): void {
  useSearchHistoryStore.setState({ recentSearches: [], recentLocations: [] });
}
