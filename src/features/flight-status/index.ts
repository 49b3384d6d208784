export { FlightProgress } from './components/FlightProgress';
export { ScheduledTime } from './components/ScheduledTime';
export { describeCountdown, describeNextLocation, describeStatus, formatGate } from './describeFlight';
export { useFlightClock } from './hooks/useFlightClock';
export {
  applyStatus,
  getFlightPhase,
  hasFlightKey,
  LIVE_WINDOW_MS,
  type LiveFlight,
  type StatusFields,
} from './liveFlight';
export { FlightDetailScreen } from './screens/FlightDetailScreen';
export { FlightDetailScreenView } from './screens/FlightDetailScreen.view';
