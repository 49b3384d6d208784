import type { PushDevice } from '@/api/schema';

import type { SystemNotification } from './notifications';

export interface PushGateway {
  /** Registers with the system's push service. Returns null on a platform that has none. */
  registerToken(): Promise<PushDevice | null>;
  unregisterToken(): Promise<void>;
  /** Displays a notification that the app has received by itself. */
  deliverNotification(notification: SystemNotification): Promise<void>;
}
