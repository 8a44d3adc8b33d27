import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundScheduler } from '../backgroundScheduler';

const INTERVAL_MINUTES = 15;

async function runAndFinishTask(
  taskId: string,
  task: () => Promise<void>,
): Promise<void> {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const backgroundScheduler: BackgroundScheduler = {
  async registerTask(task) {
    // `configure` rejects when the user has turned Background App Refresh off.
    if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) {
      return;
    }
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      taskId => runAndFinishTask(taskId, task),
      timedOutTaskId => BackgroundFetch.finish(timedOutTaskId),
    );
  },
};

/** Sets the task that Android runs after the app was terminated. Call it while the bundle loads. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runAndFinishTask(taskId, task);
    }
  });
}
