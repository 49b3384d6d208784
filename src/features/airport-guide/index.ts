export { AirportGuideRow } from './components/AirportGuideRow';
export type { AirportGuideParams } from './guideFlights';
export { prefetchGuides } from './guideQuery';
export { useGateWalk } from './hooks/useGateWalk';
export { useSecurityWait } from './hooks/useSecurityWaits';
export { computeGateWalk, type GateWalk } from './routing/gateWalk';
export { AirportGuideScreen } from './screens/AirportGuideScreen';
