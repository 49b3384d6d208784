export interface BackgroundScheduler {
  /** Has the system run `task` while the app is in the background or closed, at most every 15 minutes. */
  schedulePeriodicTask(task: () => Promise<void>): Promise<void>;
}
