import BackgroundFetch from 'react-native-background-fetch';

import type { BackgroundScheduler } from '../backgroundScheduler';

const MIN_INTERVAL_MINUTES = 15;

export const backgroundScheduler: BackgroundScheduler = {
  async schedulePeriodicTask(task) {
    const finishTask = async (taskId: string) => BackgroundFetch.finish(taskId);
    const runTask = (taskId: string) => task().finally(() => finishTask(taskId));

    // Android runs this one when the app is closed.
    BackgroundFetch.registerHeadlessTask(({ taskId, timeout }) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: MIN_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      runTask,
      finishTask,
    );
  },
};
