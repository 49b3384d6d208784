import { t } from 'i18next';

import type { Notification } from '@/api/schema';
import type { SystemNotification } from '@/device/notifications';

export type NotificationCategory = Notification['category'];

export const TRAVEL_CATEGORIES: NotificationCategory[] = ['flightStatus', 'flightReminders'];
export const PLANNING_CATEGORIES: NotificationCategory[] = ['priceAlerts', 'bookings', 'mailImport', 'polls'];

export function buildChannel(category: NotificationCategory): SystemNotification['channel'] {
  return {
    id: category,
    name: t(`categories.${category}.name`, { ns: 'notifications' }),
    isUrgent: TRAVEL_CATEGORIES.includes(category),
  };
}
