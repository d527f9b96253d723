import { isRunningInExpoGo } from 'expo';

const TASK_NAME = 'deliver-notifications';
// The shortest interval that Android accepts. Both systems run the task when they see fit.
const MINIMUM_INTERVAL_MINUTES = 15;

// Expo Go runs no background tasks, and these libraries throw on import without their native module.
const loadBackgroundTask = () => require('expo-background-task');
const loadTaskManager = () => require('expo-task-manager');

/** The app's one background task. In Expo Go, none of these functions does anything. */
export const backgroundTask = {
  /** @param {() => Promise<void>} runTask A rejection is reported to the system as a failed run. */
  define(runTask) {
    if (isRunningInExpoGo()) return;
    const { Success, Failed } = loadBackgroundTask().BackgroundTaskResult;
    loadTaskManager().defineTask(TASK_NAME, () =>
      runTask().then(
        () => Success,
        () => Failed,
      ),
    );
  },

  async register() {
    if (isRunningInExpoGo()) return;
    await loadBackgroundTask().registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    });
  },

  async unregister() {
    if (isRunningInExpoGo()) return;
    await loadBackgroundTask().unregisterTaskAsync(TASK_NAME);
  },
};
