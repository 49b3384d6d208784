import './i18n';

import type { QueryClient } from '@tanstack/react-query';

import { createApiClient, type ApiClient, type ApiConnection } from './api/client';
import { getBackgroundQueryClient } from './api/queryClient';
import { getSessionToken, restoreSession } from './api/session';
import type { DeviceServices } from './device/services';
import { showMissedNotifications } from './features/notifications';
import { refreshFlightReminders } from './features/trips';
import { refreshWidgets } from './features/widgets';
import { setRegionalSettings } from './i18n/regionalSettings';

type BackgroundStep = (context: {
  api: ApiClient;
  queryClient: QueryClient;
  services: DeviceServices;
}) => Promise<unknown>;

/**
 * Run periodically for a signed-in user, possibly with no screen mounted. The steps run concurrently, and one
 * that fails does not stop the others.
 */
const BACKGROUND_STEPS: BackgroundStep[] = [showMissedNotifications, refreshFlightReminders, refreshWidgets];

async function runBackgroundSteps(services: DeviceServices, connection: ApiConnection): Promise<void> {
  if (!getSessionToken()) {
    await restoreSession(services.secureStorage);
  }
  if (getSessionToken()) {
    setRegionalSettings(services.regionalSettings);
    // A 401 is left for the next start of the app, which can ask the user to sign in.
    const api = createApiClient(connection, () => {});
    const queryClient = getBackgroundQueryClient();
    await Promise.allSettled(BACKGROUND_STEPS.map(runStep => runStep({ api, queryClient, services })));
  }
}

/** Call this from the entry file, because the system can start the task without rendering the app. */
export function scheduleBackgroundSteps(services: DeviceServices, connection: ApiConnection): void {
  services.backgroundScheduler
    .schedulePeriodicTask(() => runBackgroundSteps(services, connection))
    .catch(error => console.warn('The system does not allow background refresh', error));
}
