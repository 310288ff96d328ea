import { omit, partition } from 'es-toolkit';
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
  /** Every post in order, including those that replaced a displayed notification. */
  postedIds: string[];
}

function excludeId<T extends LocalNotification>(list: T[], id: string): T[] {
  return list.filter(notification => notification.id !== id);
}

export function createFakeNotifications(clock: Clock) {
  const store = createStore<FakeNotificationsState>(() => ({
    permission: 'undetermined',
    promptResponse: 'granted',
    displayed: [],
    scheduled: [],
    postedIds: [],
  }));
  const presses = createBufferedEmitter<ItemNumber>();

  /** Without permission, both platforms drop a notification and report no error. */
  function postNotification(notification: LocalNotification) {
    const { permission, displayed, postedIds } = store.getState();
    if (permission === 'granted') {
      store.setState({
        displayed: [...excludeId(displayed, notification.id), notification],
        postedIds: [...postedIds, notification.id],
      });
    }
  }

  const notifications: Notifications = {
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      if (store.getState().permission === 'undetermined') {
        store.setState(state => ({ permission: state.promptResponse }));
      }
      return store.getState().permission;
    },
    showNotification: async notification => postNotification(notification),
    async scheduleNotification(notification, fireAt) {
      if (fireAt <= clock.getTime()) {
        throw new Error(`fireAt ${fireAt} must be in the future`);
      }
      store.setState(({ scheduled }) => ({
        scheduled: [
          ...excludeId(scheduled, notification.id),
          { ...notification, fireAt },
        ],
      }));
    },
    cancelScheduled: async id =>
      store.setState(state => ({ scheduled: excludeId(state.scheduled, id) })),
    listScheduledIds: async () =>
      store.getState().scheduled.map(({ id }) => id),
    listDisplayedIds: async () =>
      store.getState().displayed.map(({ id }) => id),
    onPress: presses.subscribe,
  };

  /** Fires the triggers whose time has come, as the operating system would. */
  function deliverDueNotifications() {
    const [due, scheduled] = partition(
      store.getState().scheduled,
      ({ fireAt }) => fireAt <= clock.getTime(),
    );
    store.setState({ scheduled });
    due.forEach(trigger => postNotification(omit(trigger, ['fireAt'])));
  }

  function pressNotification({ id, itemNumber }: LocalNotification) {
    store.setState(state => ({ displayed: excludeId(state.displayed, id) }));
    presses.emit(itemNumber);
  }

  return {
    ...notifications,
    store,
    deliverDueNotifications,
    pressNotification,
  };
}
