export { OfferDetailScreen } from './screens/OfferDetailScreen';
export { ResultsScreen } from './screens/ResultsScreen';
export type { SearchResults } from './searchResults';
