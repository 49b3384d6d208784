import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './errors';
import { enableQueryPersistence } from './persistedQueries';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** A timeout is not transient here: after 20 s the user decides whether to try again. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.code === 'not_configured') {
    return false;
  }
  const status = error.status ?? 0;
  return error.kind === 'offline' || status === 408 || status === 429 || status >= 500;
}

export function createQueryClient(): QueryClient {
  // With networkMode "always", an offline request fails with an error that the screen shows, instead of pausing.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: MINUTE_MS,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
  enableQueryPersistence(queryClient);
  return queryClient;
}

let mountedQueryClient: QueryClient | null = null;

export function setMountedQueryClient(queryClient: QueryClient | null): void {
  mountedQueryClient = queryClient;
}

/** Returns the mounted app's client, so that its screens show what a background task fetched, or else a new one. */
export function getBackgroundQueryClient(): QueryClient {
  return mountedQueryClient ?? createQueryClient();
}
