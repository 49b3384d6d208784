import type { Alert, AlertRequest } from '@/api/schema';

import { uncheckedAlert } from '../fixtures/alerts';
import { requireFound, type Handlers } from './handlers';

function readRequest({ targetPrice, ...request }: AlertRequest): Partial<Alert> {
  return { ...(request as Partial<Alert>), targetPrice: targetPrice ? String(targetPrice) : null };
}

export function createAlertHandlers(initialAlerts: Alert[] = []): Handlers {
  let alerts = initialAlerts;

  function requireAlert(alertId: string): Alert {
    const alert = alerts.find(({ id }) => id === alertId);
    return requireFound(alert, 'This alert has been deleted.');
  }

  function updateAlert(alertId: string, changes: Partial<Alert>): Alert {
    alerts = alerts.map(alert => (alert.id === alertId ? { ...alert, ...changes } : alert));
    return requireAlert(alertId);
  }

  return {
    'get /alerts': () => alerts,
    'post /alerts': ({ body }) => {
      alerts = [{ ...uncheckedAlert, ...readRequest(body), id: `created-${alerts.length}` }, ...alerts];
      return alerts[0];
    },
    'get /alerts/{alertId}': ({ path }) => requireAlert(path.alertId),
    'put /alerts/{alertId}': ({ path, body }) => updateAlert(path.alertId, readRequest(body)),
    'patch /alerts/{alertId}': ({ path, body: { active } }) =>
      updateAlert(path.alertId, { active, status: active ? 'active' : 'paused' }),
    'delete /alerts/{alertId}': ({ path }) => {
      alerts = alerts.filter(({ id }) => id !== path.alertId);
    },
  };
}
