/** Runs the phone's implementation and the library's JavaScript over a fake native module. */
import { yieldToEventLoop } from '../../src/libs/scheduling';

const TASK_ID = 'react-native-background-fetch';

async function registerTask({ platform, appState, task = async () => {} }) {
  jest.resetModules();
  const {
    AppState,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Object.defineProperty(Platform, 'OS', { value: platform });
  AppState.currentState = appState;
  const native = {
    addListener() {},
    removeListeners() {},
    configure: jest.fn().mockResolvedValue(),
    finish: jest.fn(),
  };
  NativeModules.RNBackgroundFetch = native;

  require('../../src/device/backgroundTask').backgroundTask.registerTask(task);
  await yieldToEventLoop();

  return {
    native,
    async emitAppState(status) {
      const [, listener] = AppState.addEventListener.mock.lastCall;
      listener(status);
      await yieldToEventLoop();
    },
    async emitFetch() {
      DeviceEventEmitter.emit('fetch', { taskId: TASK_ID, timeout: false });
      await yieldToEventLoop();
    },
  };
}

test.each([
  ['ios', 'background'],
  ['android', 'active'],
])(
  'on %s, a launch in state %s schedules the task',
  async (platform, appState) => {
    const { native } = await registerTask({ platform, appState });
    expect(native.configure).toHaveBeenCalledTimes(1);
  },
);

test('a headless launch on Android does not reschedule the running job', async () => {
  const { native } = await registerTask({
    platform: 'android',
    appState: 'background',
  });
  expect(native.configure).not.toHaveBeenCalled();
});

test('opening the app after a headless launch schedules the task', async () => {
  const { native, emitAppState } = await registerTask({
    platform: 'android',
    appState: 'background',
  });
  await emitAppState('active');
  expect(native.configure).toHaveBeenCalledTimes(1);
});

test('a failed task is reported as finished', async () => {
  const { native, emitFetch } = await registerTask({
    platform: 'ios',
    appState: 'background',
    task: () => Promise.reject(new Error('database or disk is full')),
  });
  await emitFetch();
  expect(native.finish).toHaveBeenCalledWith(TASK_ID);
});
