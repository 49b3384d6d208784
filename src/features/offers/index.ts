export { DealBadge } from './components/DealBadge';
export { OfferSummary, OfferThumbnail } from './components/OfferSummary';
export { describeOffer, type OfferDescription } from './describeOffer';
export { SEARCH_RESULTS_KEY } from './hooks/useSearchResults';
export { OfferDetailScreen } from './screens/OfferDetailScreen';
export { ResultsScreen } from './screens/ResultsScreen';
export type { SearchResults } from './searchResults';
