export { AirportGuideRow } from './components/AirportGuideRow';
export type { AirportGuideParams } from './guideFlights';
export { prefetchGuides } from './guideQuery';
export { useSecurityWait } from './hooks/useSecurityWaits';
export { AirportGuideScreen } from './screens/AirportGuideScreen';
