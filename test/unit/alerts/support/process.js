import { openServices, startWatchers } from '../../../../src/services';
import { registerBackgroundRefresh } from '../../../../src/services/backgroundRefresh';

/** SQLite and the fakes use promises only, so one macrotask outlasts all their work. */
export function waitUntilIdle() {
  return new Promise(resolve => setImmediate(resolve));
}

/**
 * Starts the services over `connection` as a process that can be killed between any
 * two SQL statements or notification calls. A killed process's calls never settle.
 */
export async function startProcess(device, connection) {
  let remainingCallCount = Infinity;
  let isTerminated = false;
  let stopWatchers;
  /** The notification id of the last call, if that call posted one. */
  let lastPostedId = null;

  function guardCall(call, getPostedId = () => null) {
    return (...args) => {
      isTerminated ||= remainingCallCount === 0;
      if (isTerminated) {
        return new Promise(() => {});
      }
      remainingCallCount -= 1;
      lastPostedId = getPostedId(...args);
      return call(...args);
    };
  }

  const { notifications } = device;
  const getId = notification => notification.id;
  const processDevice = {
    ...device,
    notifications: {
      ...notifications,
      showNotification: guardCall(notifications.showNotification, getId),
      scheduleNotification: guardCall(
        notifications.scheduleNotification,
        getId,
      ),
      cancelScheduled: guardCall(notifications.cancelScheduled),
    },
    sqlite: {
      openPersistent: async () => ({
        ...connection,
        runStatement: guardCall(connection.runStatement),
      }),
    },
  };
  registerBackgroundRefresh(processDevice);
  const services = await openServices(processDevice);

  return {
    services,
    /** The first call starts the watchers, as mounting the UI does. */
    enterForeground() {
      if (stopWatchers) {
        device.appLifecycle.emitState('foreground');
      } else {
        stopWatchers = startWatchers(services);
      }
    },
    setCrashPoint(callCount) {
      remainingCallCount = callCount;
    },
    hasCrashed: () => isTerminated,
    getLastPostedId: () => lastPostedId,
    async killProcess() {
      isTerminated = true;
      stopWatchers?.();
      // Discards any open transaction. The savepoint makes ROLLBACK valid without one.
      await connection.runStatement('SAVEPOINT killed', []);
      await connection.runStatement('ROLLBACK', []);
    },
  };
}
