export { FlightProgress } from './components/FlightProgress';
export { ScheduledTime } from './components/ScheduledTime';
export {
  describeCountdown,
  describeNextLocation,
  describeStatus,
  formatFlightRoute,
  formatGate,
  formatOperatingFlight,
} from './describeFlight';
export { useFlightClock } from './hooks/useFlightClock';
export { useFlightSearch } from './hooks/useFlightSearch';
export {
  applyStatus,
  getFlightPhase,
  hasFlightKey,
  isDepartingSoon,
  isFlightOver,
  LIVE_WINDOW_MS,
  sortByRelevance,
  type FlightPhase,
  type StatusFields,
} from './liveFlight';
export { FlightDetailScreen } from './screens/FlightDetailScreen';
export { FlightDetailScreenView } from './screens/FlightDetailScreen.view';
export { FlightStatusScreen } from './screens/FlightStatusScreen';
