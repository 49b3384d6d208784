import BackgroundFetch from 'react-native-background-fetch';

import { backgroundScheduler } from '../backgroundScheduler';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

async function runHeadlessEvent(task: () => Promise<void>, timeout: boolean) {
  jest.clearAllMocks();
  await backgroundScheduler.schedulePeriodicTask(task);
  await jest.mocked(BackgroundFetch.registerHeadlessTask).mock.calls[0][0]({ taskId: 'fetch', timeout });
}

it('reports completion to the system even when the task fails', async () => {
  await expect(runHeadlessEvent(() => Promise.reject(new Error('Task failed')), false)).rejects.toThrow(
    'Task failed',
  );

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('reports completion without running the task on a timeout event', async () => {
  const task = jest.fn();

  await runHeadlessEvent(task, true);

  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});
