export { buildAlertListKey, fetchAlerts } from './api';
export { AlertSync } from './components/AlertSync';
export { WatchPriceButton } from './components/WatchPriceButton';
export { formatAlertTitle, isSoldOut } from './describeAlert';
export { AlertDetailScreen } from './screens/AlertDetailScreen';
export { AlertFormScreen } from './screens/AlertFormScreen';
export { AlertsScreen } from './screens/AlertsScreen';
