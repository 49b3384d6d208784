import type { PushDevice } from '@/api/schema';
import type { SystemNotification } from '@/device/notifications';
import type { PushGateway } from '@/device/pushGateway';

interface FakePushGateway extends PushGateway {
  /** Null stands for Android. */
  device: PushDevice | null;
  isRegistered: boolean;
  delivered: SystemNotification[];
}

export function createFakePushGateway(): FakePushGateway {
  const fake: FakePushGateway = {
    device: { platform: 'ios', token: 'fake-device-token' },
    isRegistered: false,
    delivered: [],
    async registerToken() {
      fake.isRegistered = true;
      return fake.device;
    },
    async unregisterToken() {
      fake.isRegistered = false;
    },
    async deliverNotification(notification) {
      fake.delivered.push(notification);
    },
  };
  return fake;
}
