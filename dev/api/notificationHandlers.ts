import type { Notification, NotificationSettings } from '@/api/schema';

import type { Handlers } from './handlers';

const PAGE_SIZE = 30;

/** Reads `inbox` on each request, so a test can add to it. */
export function createNotificationHandlers(inbox: Notification[] = []): Handlers {
  const readIds = new Set<string>();
  let mutedCategories: NotificationSettings['mutedCategories'] = [];
  return {
    'get /notifications': ({ query }) => {
      const notifications = inbox.map(item => ({ ...item, isRead: item.isRead || readIds.has(item.id) }));
      const endIndex = (query?.cursor ?? 0) + PAGE_SIZE;
      return {
        notifications: notifications.slice(endIndex - PAGE_SIZE, endIndex),
        unreadCount: notifications.filter(({ isRead }) => !isRead).length,
        nextCursor: endIndex < notifications.length ? endIndex : null,
      };
    },
    'post /notifications/read': () => inbox.forEach(({ id }) => readIds.add(id)),
    'post /notifications/{notificationId}/read': ({ path }) => {
      readIds.add(path.notificationId);
    },
    'get /notification-settings': () => ({ mutedCategories }),
    'put /notification-settings/{category}': ({ path, body }) => {
      const otherCategories = mutedCategories.filter(category => category !== path.category);
      mutedCategories = body.isEnabled ? otherCategories : [...otherCategories, path.category];
      return { mutedCategories };
    },
    'put /push-token': () => {},
  };
}
