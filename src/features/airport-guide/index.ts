export { AirportGuideRow } from './components/AirportGuideRow';
export type { AirportGuideParams } from './guideFlights';
export { clearCachedGuides, prefetchGuides } from './guideQuery';
export { useSecurityWait } from './hooks/useSecurityWaits';
export { AirportGuideScreen } from './screens/AirportGuideScreen';
