import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { loadPersistedQuery } from '@/api/persistedQueries';
import type { Alert } from '@/api/schema';
import { getAccountId } from '@/api/session';
import type { DeviceServices } from '@/device/services';
import { buildAlertListKey, fetchAlerts } from '@/features/alerts';
import { loadStoredSegments, refreshStoredTrips } from '@/features/trips';

import { buildWidgetSnapshot, type AccountData } from './buildSnapshot';

interface PublishContext {
  queryClient: QueryClient;
  services: DeviceServices;
}

let latestCallId = 0;

async function loadAccountData(queryClient: QueryClient, accountId: string): Promise<AccountData> {
  const alerts = await loadPersistedQuery<Alert[]>(queryClient, buildAlertListKey(accountId));
  return { trips: await loadStoredSegments(queryClient, accountId), alerts: alerts?.data ?? null };
}

/** Hands the widgets a snapshot of the persisted cache. For a guest, that clears them. */
export async function publishWidgetSnapshot({ queryClient, services }: PublishContext): Promise<void> {
  latestCallId += 1;
  const callId = latestCallId;
  const accountId = getAccountId();
  const data = accountId ? await loadAccountData(queryClient, accountId) : null;
  // A later call, such as the one at sign-out, can finish loading first.
  if (callId === latestCallId) {
    await services.widgets.saveSnapshot(buildWidgetSnapshot(data, Date.now()));
  }
}

async function refreshStoredAlerts(api: ApiClient, queryClient: QueryClient): Promise<void> {
  const accountId = getAccountId();
  const alerts = await fetchAlerts(api);
  // A response that arrives after sign-out must not be stored.
  if (accountId === getAccountId()) {
    queryClient.setQueryData(buildAlertListKey(accountId), alerts);
  }
}

/** Refreshes the persisted cache and then the widgets. Data whose request fails keeps its stored value. */
export async function refreshWidgets({
  api,
  ...context
}: PublishContext & { api: ApiClient }): Promise<void> {
  const { queryClient } = context;
  await Promise.allSettled([refreshStoredTrips(api, queryClient), refreshStoredAlerts(api, queryClient)]);
  await publishWidgetSnapshot(context);
}
