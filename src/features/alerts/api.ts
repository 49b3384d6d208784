import { useMutation, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import type { ApiClient } from '@/api/client';
import { buildPersistedKey } from '@/api/persistedQueries';
import type { Alert, AlertRequest } from '@/api/schema';
import { getAccountId, useAccountId, useIsSignedIn } from '@/api/session';
import { useNotificationPermission } from '@/features/notifications';

export const MAX_ACTIVE_ALERT_COUNT = 20;

const DETAIL_KEY = ['alert'];

export function buildAlertListKey(accountId: string | null): QueryKey {
  return buildPersistedKey(accountId, 'alerts');
}

export function fetchAlerts(api: ApiClient, signal?: AbortSignal): Promise<Alert[]> {
  return api.get('/alerts', { signal });
}

/** The account's alerts, newest first. */
export function useAlerts() {
  const api = useApi();
  const accountId = useAccountId();
  return useQuery({
    queryKey: buildAlertListKey(accountId),
    enabled: useIsSignedIn() && accountId !== null,
    queryFn: ({ signal }) => fetchAlerts(api, signal),
  });
}

/** One alert with its whole history, of which the list holds only the latest points. */
export function useAlert(alertId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...DETAIL_KEY, alertId],
    enabled: useIsSignedIn(),
    // The list is the fallback while this loads, and unlike a cached copy it reflects a deletion.
    gcTime: 0,
    queryFn: ({ signal }) => api.get('/alerts/{alertId}', { path: { alertId }, signal }),
  });
}

export function useInvalidateAlerts(): () => void {
  const queryClient = useQueryClient();
  const accountId = useAccountId();
  return () => {
    queryClient.invalidateQueries({ queryKey: buildAlertListKey(accountId) });
    queryClient.invalidateQueries({ queryKey: DETAIL_KEY });
  };
}

/** A request that returns the changed alert, which is then shown at once. */
function useAlertUpdate<Input>(sendRequest: (api: ApiClient, input: Input) => Promise<Alert>) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(input: Input) {
      const accountId = getAccountId();
      const alert = await sendRequest(api, input);
      // A response that arrives after sign-out must not be stored.
      if (accountId === getAccountId()) {
        queryClient.setQueryData([...DETAIL_KEY, alert.id], alert);
        queryClient.setQueryData<Alert[]>(
          buildAlertListKey(accountId),
          list => list && upsertAlert(list, alert),
        );
      }
      return alert;
    },
    // After a timeout, the change may still have been applied.
    onSettled: useInvalidateAlerts(),
  });
}

function upsertAlert(alerts: Alert[], alert: Alert): Alert[] {
  return alerts.some(({ id }) => id === alert.id)
    ? alerts.map(other => (other.id === alert.id ? alert : other))
    : [alert, ...alerts];
}

/** Creates an alert, or replaces the one with `alertId`. */
export function useSaveAlert(alertId?: string) {
  const { requestPermission } = useNotificationPermission();
  return useAlertUpdate(async (api, body: AlertRequest) => {
    const alert = await (alertId
      ? api.put('/alerts/{alertId}', { path: { alertId }, body })
      : api.post('/alerts', { body }));
    // Not awaited, so that the alert is listed while the system's prompt is open.
    requestPermission();
    return alert;
  });
}

export function useSetAlertActive() {
  return useAlertUpdate((api, { alertId, active }: { alertId: string; active: boolean }) =>
    api.patch('/alerts/{alertId}', { path: { alertId }, body: { active } }),
  );
}

export function useDeleteAlert(alertId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const accountId = useAccountId();
  return useMutation({
    mutationFn: () => api.delete('/alerts/{alertId}', { path: { alertId } }),
    onSuccess() {
      queryClient.setQueryData<Alert[]>(buildAlertListKey(accountId), list =>
        list?.filter(({ id }) => id !== alertId),
      );
    },
  });
}
