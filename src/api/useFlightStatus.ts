import {
  queryOptions,
  useQueries,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import DataLoader from 'dataloader';

import { useApi } from './ApiContext';
import type { ApiClient } from './client';
import { buildPersistedKey, removePersistedQueries } from './persistedQueries';
import { HOUR_MS, MINUTE_MS } from './queryClient';
import type { FlightMatch, FlightStatus } from './schema';
import { getAccountId, useAccountId } from './session';
import { useTopic } from './useTopic';

/** The server polls a flight that nobody follows only while it is being read. */
const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const RETENTION_MS = 30 * 24 * HOUR_MS;
const MAX_KEYS_PER_REQUEST = 100;

/** A flight that the provider does not know is absent. */
export type StatusesByKey = Partial<Record<string, FlightStatus>>;

type StatusLoader = DataLoader<string, FlightStatus | undefined>;

const loadersByApi = new WeakMap<ApiClient, StatusLoader>();

export async function fetchFlightStatuses(
  api: ApiClient,
  flightKeys: readonly string[],
): Promise<StatusesByKey> {
  if (flightKeys.length === 0) {
    return {};
  }
  return (await api.get('/flight-statuses', { query: { flightKeys: flightKeys.join(',') } })).statuses;
}

/** Each flight has a query of its own. The loader sends the queries that start together as one request. */
function getStatusLoader(api: ApiClient): StatusLoader {
  const loader: StatusLoader =
    loadersByApi.get(api) ??
    new DataLoader(
      async flightKeys => {
        const statuses = await fetchFlightStatuses(api, flightKeys);
        return flightKeys.map(flightKey => statuses[flightKey]);
      },
      {
        cache: false,
        maxBatchSize: MAX_KEYS_PER_REQUEST,
        batchScheduleFn: sendBatch => Promise.resolve().then(sendBatch),
      },
    );
  loadersByApi.set(api, loader);
  return loader;
}

/** Without `flightKey`, the prefix of every status query. */
export function buildStatusKey(accountId: string | null, ...flightKey: [string] | []): QueryKey {
  return buildPersistedKey(accountId, 'flightStatus', ...flightKey);
}

/** A response can arrive after the event that superseded it. */
function selectNewerStatus(cached?: FlightStatus | null, received?: FlightStatus): FlightStatus | null {
  if (!cached || !received) {
    return cached ?? received ?? null;
  }
  const isNewer =
    received.revision >= cached.revision || Date.parse(received.updatedAt) > Date.parse(cached.updatedAt);
  return isNewer ? received : cached;
}

function buildStatusQuery(api: ApiClient, accountId: string | null, flightKey: string) {
  return queryOptions({
    queryKey: buildStatusKey(accountId, flightKey),
    async queryFn({ client, queryKey }): Promise<FlightStatus | null> {
      const status = await getStatusLoader(api).load(flightKey);
      return selectNewerStatus(client.getQueryData(queryKey), status);
    },
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

/** Caches a status that arrived in an event or inside another response. */
export function storeFlightStatus(queryClient: QueryClient, { flightKey, status }: FlightMatch): void {
  queryClient.setQueryData<FlightStatus | null>(buildStatusKey(getAccountId(), flightKey), cached =>
    selectNewerStatus(cached, status),
  );
}

export function removeExpiredStatuses(queryClient: QueryClient, accountId: string | null): Promise<void> {
  return removePersistedQueries(queryClient, buildStatusKey(accountId), queryKey => {
    const departureDate = String(queryKey[queryKey.length - 1])
      .split('-')
      .slice(1, 4)
      .join('-');
    return Date.now() - Date.parse(departureDate) > RETENTION_MS;
  });
}

function useStatusEvents(flightKeys: string[]): void {
  const queryClient = useQueryClient();
  const accountId = useAccountId();
  useTopic('flight', flightKeys, {
    onEvent(event) {
      if (event.type === 'flightStatus') {
        flightKeys
          .filter(flightKey => event.status.flightKeys.includes(flightKey))
          .forEach(flightKey => storeFlightStatus(queryClient, { flightKey, status: event.status }));
      }
    },
    onResync: () =>
      flightKeys.forEach(flightKey =>
        queryClient.invalidateQueries({ queryKey: buildStatusKey(accountId, flightKey) }),
      ),
  });
}

/** Returns the live statuses of `flightKeys`, or the last known ones offline. The result changes only with them. */
export function useFlightStatuses(flightKeys: string[]): StatusesByKey {
  const api = useApi();
  const accountId = useAccountId();
  const uniqueKeys = [...new Set(flightKeys)];
  useStatusEvents(uniqueKeys);
  return useQueries({
    queries: uniqueKeys.map(flightKey => buildStatusQuery(api, accountId, flightKey)),
    combine: results =>
      Object.fromEntries(results.flatMap(({ data }, index) => (data ? [[uniqueKeys[index], data]] : []))),
  });
}

/** Null while the flight has no status. */
export function useFlightStatus(flightKey: string | null | undefined): FlightStatus | null {
  return useFlightStatuses(flightKey ? [flightKey] : [])[flightKey ?? ''] ?? null;
}

/** Like `useFlightStatus`, for a screen that also shows the query's error and cache time. */
export function useFlightStatusQuery(flightKey: string): UseQueryResult<FlightStatus | null> {
  useStatusEvents([flightKey]);
  return useQuery(buildStatusQuery(useApi(), useAccountId(), flightKey));
}
