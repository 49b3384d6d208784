export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** Travels with a notification and returns on a tap. A relayed push has the same keys in its payload. */
export type NotificationData = { targetType: string; targetId: string; notificationId?: string };

export interface SystemNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The Android channel. The system settings show its name. */
  channel: { id: string; name: string; isUrgent: boolean };
  data: NotificationData;
}

export interface ScheduledNotification extends SystemNotification {
  /** Epoch milliseconds. */
  fireAt: number;
}

export interface SystemNotifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt. */
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Makes `notifications` the whole schedule. They fire without the app or a network. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  /** Removes every displayed and scheduled notification. */
  cancelAll(): Promise<void>;
  /** Also reports the tap that started the app. Returns the function that removes `listener`. */
  setTapListener(listener: (data: NotificationData) => void): () => void;
}
