import { useUserTopic } from '@/api/useTopic';

import { useAlerts, useInvalidateAlerts } from '../api';

/** Keeps the alerts current and stored for offline use, even if the user never opens the Alerts tab. */
export function AlertSync() {
  const invalidateAlerts = useInvalidateAlerts();
  useAlerts();
  useUserTopic({
    onEvent: event => event.type === 'alertsChanged' && invalidateAlerts(),
    onResync: invalidateAlerts,
  });
  return null;
}
