import type { BackgroundScheduler } from '@/device/backgroundScheduler';

export function createFakeBackgroundScheduler(): BackgroundScheduler & { runTask(): Promise<void> } {
  let scheduledTask: (() => Promise<void>) | undefined;
  return {
    async schedulePeriodicTask(task) {
      scheduledTask = task;
    },
    runTask: async () => scheduledTask?.(),
  };
}
