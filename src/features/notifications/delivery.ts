/** Displays each notification once, whether the socket, the inbox or the push relay brings it first. */
import type { ApiClient } from '@/api/client';
import { HOUR_MS } from '@/api/queryClient';
import type { Notification, NotificationTarget } from '@/api/schema';
import { getAccountId } from '@/api/session';
import type { DeviceServices } from '@/device/services';

import { buildChannel, type NotificationCategory } from './categories';
import {
  clearDeliveryState,
  loadDeliveryState,
  updateDeliveryState,
  type DeliveryState,
} from './deliveryState';

const MAX_DISPLAY_AGE_MS = 24 * HOUR_MS;
/** Several times the size of an inbox page, which is all that is ever compared with the list. */
const MAX_HANDLED_ID_COUNT = 200;

interface DeliveryContext {
  api: ApiClient;
  services: DeviceServices;
}

export interface Reminder {
  /** Stays the same when the reminder moves. */
  id: string;
  category: NotificationCategory;
  title: string;
  body: string;
  target: NotificationTarget;
  /** Epoch milliseconds. A time in the past is ignored. */
  fireAt: number;
}

let lastOperation: Promise<void> = Promise.resolve();

/** Runs one operation at a time, because each reads state and then writes it. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation
    .then(operation)
    .catch(error => console.warn('Notification operation failed', error));
  return lastOperation;
}

/** Skips `operation` if `accountId` has signed out by its turn. */
function enqueueAccountOperation(accountId: string | null, operation: () => Promise<void>): Promise<void> {
  return enqueueOperation(async () => (accountId === getAccountId() ? operation() : undefined));
}

function shouldDisplay(notification: Notification, state: DeliveryState): boolean {
  const isRecent = Date.now() - Date.parse(notification.createdAt) < MAX_DISPLAY_AGE_MS;
  const wasDisplayedBySystem = notification.isPushed && state.hasPushToken;
  return isRecent && !notification.isRead && !notification.isMuted && !wasDisplayedBySystem;
}

async function displayOnce(services: DeviceServices, notification: Notification): Promise<void> {
  const { id, title, body, category, target } = notification;
  const state = await loadDeliveryState();
  if (state.handledIds.includes(id)) {
    return;
  }
  if (shouldDisplay(notification, state) && (await services.notifications.getPermission()) === 'granted') {
    const data = { targetType: target.type, targetId: target.id, notificationId: id };
    await services.pushGateway.deliverNotification({
      id,
      title,
      body,
      channel: buildChannel(category),
      data,
    });
  }
  await updateDeliveryState({ handledIds: [...state.handledIds, id].slice(-MAX_HANDLED_ID_COUNT) });
}

export function showNotification(services: DeviceServices, notification: Notification): Promise<void> {
  return enqueueAccountOperation(getAccountId(), () => displayOnce(services, notification));
}

/** Displays what is new in the inbox. What the inbox held at sign-in is not new. */
export async function showMissedNotifications({ api, services }: DeliveryContext): Promise<void> {
  const accountId = getAccountId();
  const oldestFirst = (await api.get('/notifications', {})).notifications.reverse();
  await enqueueAccountOperation(accountId, async () => {
    const { hasReadInbox, handledIds } = await loadDeliveryState();
    if (!hasReadInbox) {
      const initialIds = oldestFirst.map(({ id }) => id);
      await updateDeliveryState({ hasReadInbox: true, handledIds: [...initialIds, ...handledIds] });
      return;
    }
    for (const notification of oldestFirst.filter(({ id }) => !handledIds.includes(id))) {
      await displayOnce(services, notification);
    }
  });
}

export async function registerPushToken({ api, services }: DeliveryContext): Promise<void> {
  const accountId = getAccountId();
  const device = await services.pushGateway.registerToken();
  if (device) {
    await enqueueAccountOperation(accountId, () => updateDeliveryState({ hasPushToken: true }));
    await api.put('/push-token', { body: device });
  }
}

/** Makes `reminders` the phone's whole schedule: one that is absent from the list is cancelled. */
export function replaceScheduledNotifications(
  services: DeviceServices,
  reminders: Reminder[],
): Promise<void> {
  const notifications = reminders.map(({ category, target, ...content }) => ({
    ...content,
    channel: buildChannel(category),
    data: { targetType: target.type, targetId: target.id },
  }));
  return enqueueAccountOperation(getAccountId(), () =>
    services.notifications.replaceScheduled(notifications),
  );
}

/** Unregistering on the phone stops pushes at once, even if the server cannot be reached. */
export function clearNotifications({ services }: { services: DeviceServices }): Promise<void> {
  return enqueueOperation(async () => {
    await Promise.all([
      clearDeliveryState(),
      services.notifications.cancelAll(),
      services.pushGateway.unregisterToken(),
    ]);
  });
}
