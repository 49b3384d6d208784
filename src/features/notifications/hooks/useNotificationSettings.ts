import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import { buildPersistedKey } from '@/api/persistedQueries';
import { useAccountId, useIsSignedIn } from '@/api/session';
import { showErrorToast } from '@/components/common';

import type { NotificationCategory } from '../categories';

const UPDATE_KEY = 'updateNotificationCategory';

interface CategoryUpdate {
  category: NotificationCategory;
  isEnabled: boolean;
}

function useSettingsKey(): QueryKey {
  return buildPersistedKey(useAccountId(), 'notificationSettings');
}

export function useNotificationSettings() {
  const api = useApi();
  return useQuery({
    queryKey: useSettingsKey(),
    queryFn: ({ signal }) => api.get('/notification-settings', { signal }),
    enabled: useIsSignedIn(),
  });
}

/** True until the settings are known, because every category starts enabled. */
export function useIsCategoryEnabled(category: NotificationCategory): boolean {
  return !useNotificationSettings().data?.mutedCategories.includes(category);
}

export function useUpdateCategory() {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = useSettingsKey();
  return useMutation({
    mutationKey: [UPDATE_KEY],
    // The scope sends quick changes in order.
    scope: { id: UPDATE_KEY },
    mutationFn: ({ category, isEnabled }: CategoryUpdate) =>
      api.put('/notification-settings/{category}', { path: { category }, body: { isEnabled } }),
    async onSuccess(settings) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, settings);
    },
    onError: showErrorToast,
  });
}

/** Returns `savedCategories` with the updates that are still being saved applied. */
export function useOptimisticMutedCategories(
  savedCategories?: NotificationCategory[],
): NotificationCategory[] | undefined {
  const pendingUpdates = useMutationState({
    filters: { mutationKey: [UPDATE_KEY], status: 'pending' },
    select: mutation => mutation.state.variables as CategoryUpdate,
  });
  return (
    savedCategories &&
    pendingUpdates.reduce(
      (muted, { category, isEnabled }) =>
        isEnabled ? muted.filter(item => item !== category) : [...muted, category],
      savedCategories,
    )
  );
}
