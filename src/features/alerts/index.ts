export { buildAlertListKey, fetchAlerts, useAlerts } from './api';
export { AlertSync } from './components/AlertSync';
export { formatAlertTitle } from './describeAlert';
