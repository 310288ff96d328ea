import { createStore } from 'zustand/vanilla';
import { createBufferedEmitter } from '../../src/libs/emitter';
import type {
  LocalNotification,
  Notifications,
} from '../../src/types/device/notifications';
import type { Clock, PermissionStatus } from '../../src/types/device/system';
import type { ItemNumber, Timestamp } from '../../src/types/primitives';

interface FakeNotificationsState {
  permission: PermissionStatus;
  promptResponse: 'granted' | 'denied';
  displayed: LocalNotification[];
  scheduled: (LocalNotification & { fireAt: Timestamp })[];
}

export type FakeNotifications = ReturnType<typeof createFakeNotifications>;

export function createFakeNotifications(clock: Clock) {
  const store = createStore<FakeNotificationsState>(() => ({
    permission: 'undetermined',
    promptResponse: 'granted',
    displayed: [],
    scheduled: [],
  }));
  const presses = createBufferedEmitter<ItemNumber>();

  const notifications: Notifications = {
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      if (store.getState().permission === 'undetermined') {
        store.setState(state => ({ permission: state.promptResponse }));
      }
      return store.getState().permission;
    },
    showNotification: async notification =>
      store.setState(({ displayed }) => ({
        displayed: [
          ...displayed.filter(({ id }) => id !== notification.id),
          notification,
        ],
      })),
    scheduleNotification: async (notification, fireAt) =>
      store.setState(({ scheduled }) => ({
        scheduled: [
          ...scheduled.filter(({ id }) => id !== notification.id),
          { ...notification, fireAt },
        ],
      })),
    cancelScheduled: async cancelledId =>
      store.setState(({ scheduled }) => ({
        scheduled: scheduled.filter(({ id }) => id !== cancelledId),
      })),
    listScheduledIds: async () =>
      store.getState().scheduled.map(({ id }) => id),
    onPress: presses.subscribe,
  };

  /** Displays the scheduled notifications whose time has come, as the OS would. */
  async function deliverDueNotifications() {
    for (const { fireAt, ...notification } of store.getState().scheduled) {
      if (fireAt <= clock.getTime()) {
        await notifications.cancelScheduled(notification.id);
        await notifications.showNotification(notification);
      }
    }
  }

  return {
    ...notifications,
    store,
    deliverDueNotifications,
    emitPress: presses.emit,
  };
}
