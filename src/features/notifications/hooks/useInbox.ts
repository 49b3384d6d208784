import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import { buildPersistedKey } from '@/api/persistedQueries';
import type { InboxPage } from '@/api/schema';
import { useAccountId, useIsSignedIn } from '@/api/session';

type InboxData = InfiniteData<InboxPage>;

export function useInboxKey(): QueryKey {
  return buildPersistedKey(useAccountId(), 'inbox');
}

export function useInbox() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: useInboxKey(),
    queryFn: ({ pageParam, signal }) => api.get('/notifications', { query: { cursor: pageParam }, signal }),
    initialPageParam: null as number | null,
    getNextPageParam: page => page.nextCursor,
    enabled: useIsSignedIn(),
  });
}

function markCachedRead(data: InboxData, notificationId: string | null): InboxData {
  const wasUnread = data.pages.some(page =>
    page.notifications.some(({ id, isRead }) => id === notificationId && !isRead),
  );
  const pages = data.pages.map(page => ({
    ...page,
    unreadCount: notificationId === null ? 0 : page.unreadCount - Number(wasUnread),
    notifications: page.notifications.map(notification =>
      notificationId === null || notification.id === notificationId
        ? { ...notification, isRead: true }
        : notification,
    ),
  }));
  return { ...data, pages };
}

/** The mutation takes a notification's id, or null for the whole inbox. */
export function useMarkRead() {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = useInboxKey();
  return useMutation({
    mutationFn: (notificationId: string | null) =>
      notificationId === null
        ? api.post('/notifications/read', {})
        : api.post('/notifications/{notificationId}/read', { path: { notificationId } }),
    onSuccess: (_, notificationId) =>
      queryClient.setQueryData<InboxData>(queryKey, data => data && markCachedRead(data, notificationId)),
  });
}
