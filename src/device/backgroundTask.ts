import { noop } from 'es-toolkit';
import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundTask } from '../types/device/system';

/** A lower bound. It is below the catalog's own limit because the system skips runs. */
const MINIMUM_INTERVAL_MINUTES = 180;

async function waitUntilActive(): Promise<void> {
  if (AppState.currentState === 'active') {
    return;
  }
  await new Promise<void>(resolve => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

async function scheduleTask(runTask: (taskId: string) => void): Promise<void> {
  if (Platform.OS === 'android') {
    // In a headless launch, `configure` would end the job that started the app.
    await waitUntilActive();
  }
  await BackgroundFetch.configure(
    {
      minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    runTask,
    taskId => BackgroundFetch.finish(taskId),
  );
}

export const backgroundTask: BackgroundTask = {
  registerTask(task) {
    async function runTask(taskId: string) {
      // There is no screen to report a failure on, and the next run retries.
      await task().catch(noop);
      BackgroundFetch.finish(taskId);
    }

    // Android runs this instead of the `configure` callbacks once the app is closed.
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
    );

    // Rejects when the user has turned Background App Refresh off.
    scheduleTask(runTask).catch(noop);
  },
};
