import { noop } from 'es-toolkit';
import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundTask } from '../types/device/system';

/** A lower bound. It is below the catalog's own limit because the system skips runs. */
const MINIMUM_INTERVAL_MINUTES = 180;

export const backgroundTask: BackgroundTask = {
  registerTask(task) {
    async function runTask(taskId: string) {
      try {
        await task();
      } finally {
        BackgroundFetch.finish(taskId);
      }
    }

    // Android runs this instead of the `configure` callbacks once the app is closed.
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
    );

    // Rejects when the user has turned Background App Refresh off.
    BackgroundFetch.configure(
      {
        minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      runTask,
      taskId => BackgroundFetch.finish(taskId),
    ).catch(noop);
  },
};
