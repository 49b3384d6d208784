import type {
  NotificationData,
  NotificationPermission,
  ScheduledNotification,
  SystemNotifications,
} from '@/device/notifications';

interface FakeNotifications extends SystemNotifications {
  permission: NotificationPermission;
  /** What the user chooses in the system's prompt. */
  promptAnswer: NotificationPermission;
  promptCount: number;
  settingsOpenCount: number;
  scheduled: ScheduledNotification[];
  /** Before the app is rendered, this is the tap that starts it. */
  tapNotification(data: NotificationData): void;
}

export function createFakeNotifications(): FakeNotifications {
  let tapListener: ((data: NotificationData) => void) | null = null;
  const pendingTaps: NotificationData[] = [];
  const fake: FakeNotifications = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    settingsOpenCount: 0,
    scheduled: [],
    getPermission: async () => fake.permission,
    async requestPermission() {
      fake.promptCount += 1;
      fake.permission = fake.promptAnswer;
      return fake.permission;
    },
    async openSystemSettings() {
      fake.settingsOpenCount += 1;
    },
    async replaceScheduled(notifications) {
      fake.scheduled = notifications.filter(({ fireAt }) => fireAt > Date.now());
    },
    async cancelAll() {
      fake.scheduled = [];
    },
    setTapListener(listener) {
      tapListener = listener;
      pendingTaps.splice(0).forEach(data => listener(data));
      return () => {
        tapListener = null;
      };
    },
    tapNotification: data => (tapListener ? tapListener(data) : pendingTaps.push(data)),
  };
  return fake;
}
