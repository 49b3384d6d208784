import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useIsOffline } from '@/api/connectivity';
import { isNotFoundError } from '@/api/errors';
import { useIsSignedIn } from '@/api/session';
import { showErrorToast } from '@/components/common';

/** The props with which a view shows the state of its query. */
export interface LoadState {
  error: Error | null;
  /** When the data was fetched, in epoch milliseconds. */
  cachedAt: number;
  isSignedIn: boolean;
  isOffline: boolean;
  /** True only for a refresh that the user asked for. */
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Cached data outlives any failed refresh, except one that says that the data no longer exists. */
export function useLoadState<Data>(query: UseQueryResult<Data>): [Data | undefined, LoadState] {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData() {
    setIsRefreshing(true);
    const { data, error } = await query.refetch();
    setIsRefreshing(false);
    if (data && error) {
      showErrorToast(error);
    }
  }

  return [
    isNotFoundError(query.error) ? undefined : query.data,
    {
      error: query.error,
      cachedAt: query.dataUpdatedAt,
      isSignedIn: useIsSignedIn(),
      isOffline: useIsOffline(),
      isRefreshing,
      onRefresh: refreshData,
    },
  ];
}
