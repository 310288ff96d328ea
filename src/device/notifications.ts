import notifee, {
  AlarmType,
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { escape, identity, noop } from 'es-toolkit';
import { Platform } from 'react-native';
import { createBufferedEmitter } from '../libs/emitter';
import { colorsByScheme } from '../libs/theme/colors';
import type {
  LocalNotification,
  Notifications,
} from '../types/device/notifications';
import type { PermissionStatus } from '../types/device/system';
import { itemNumberSchema, type ItemNumber } from '../types/primitives';

const CHANNEL_ID = 'deal-alerts';
const CHANNEL_NAME = 'Deal alerts';
const GROUP_ID = 'deals';
const GROUP_SUMMARY_ID = 'deals-summary';

/** Android 13 made notifications a runtime permission. */
const RUNTIME_PERMISSION_API_LEVEL = 33;

/** Android silently drops an app's notifications above 50; half are left for triggers. */
const MAX_DISPLAYED_COUNT = 25;

const ANDROID_OPTIONS: NotificationAndroid = {
  channelId: CHANNEL_ID,
  smallIcon: 'ic_notification',
  color: colorsByScheme.light.accent,
  groupId: GROUP_ID,
  groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
  onlyAlertOnce: true,
  // The id "default" launches the main activity.
  pressAction: { id: 'default' },
};

/** Idempotent, and does nothing on iOS. */
async function createChannel(): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: CHANNEL_NAME,
    description: 'When a product you saved goes on offer',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
}

/**
 * Android reports "denied" before the first prompt too. `requestPermission`
 * creates the channel, so its absence means that no prompt has been shown.
 */
async function isBeforeAndroidPrompt(): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= RUNTIME_PERMISSION_API_LEVEL &&
    !(await notifee.isChannelCreated(CHANNEL_ID))
  );
}

async function getPermission(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return (await isBeforeAndroidPrompt()) ? 'undetermined' : 'denied';
    default:
      return (await notifee.isChannelBlocked(CHANNEL_ID))
        ? 'denied'
        : 'granted';
  }
}

async function requestPermission(): Promise<PermissionStatus> {
  await notifee.requestPermission({ badge: false, carPlay: false });
  await createChannel();
  return getPermission();
}

function toNotifeeNotification({
  id,
  title,
  body,
  itemNumber,
}: LocalNotification): Notification {
  // Android parses the title and the body as HTML.
  const encodeText = Platform.OS === 'android' ? escape : identity<string>;
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: { itemNumber },
    android: ANDROID_OPTIONS,
    ios: { threadId: GROUP_ID, sound: 'default' },
  };
}

async function showNotification(notification: LocalNotification) {
  if (Platform.OS === 'android') {
    const displayed = await notifee.getDisplayedNotifications();
    if (displayed.length >= MAX_DISPLAYED_COUNT) {
      throw new Error(
        `${displayed.length} notifications are displayed; the limit is ${MAX_DISPLAYED_COUNT}`,
      );
    }
  }
  await createChannel();
  await notifee.displayNotification(toNotifeeNotification(notification));
}

/** Android bundles a group only under a summary, which it hides for a single child. */
async function showGroupSummary(): Promise<void> {
  await notifee.displayNotification({
    id: GROUP_SUMMARY_ID,
    subtitle: CHANNEL_NAME,
    android: { ...ANDROID_OPTIONS, groupSummary: true },
  });
}

/** Call it while the entry point loads: notifee requires its background handler by then. */
export function createNotifications(): Notifications {
  const presses = createBufferedEmitter<ItemNumber>();
  const pressedIds = new Set<Notification['id']>();

  // A launch press can arrive as an event, and repeatedly as the initial notification.
  function emitPress({ id, data }: Notification) {
    const itemNumber = itemNumberSchema.safeParse(data?.itemNumber);
    if (itemNumber.success && !pressedIds.has(id)) {
      pressedIds.add(id);
      presses.emit(itemNumber.data);
    }
  }

  async function handleEvent({ type, detail: { notification } }: Event) {
    if (type === EventType.PRESS && notification) {
      emitPress(notification);
    } else if (
      type === EventType.DELIVERED &&
      Platform.OS === 'android' &&
      notification?.id !== GROUP_SUMMARY_ID
    ) {
      // Without a summary, the alerts still show, ungrouped.
      await showGroupSummary().catch(noop);
    }
  }

  // iOS queues the launch press as an event. Android can send it before JavaScript loads.
  async function emitLaunchPress() {
    const initial =
      Platform.OS === 'android' && (await notifee.getInitialNotification());
    if (initial) {
      emitPress(initial.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission,
    requestPermission,
    showNotification,
    async scheduleNotification(notification, fireAt) {
      await createChannel();
      await notifee.createTriggerNotification(
        toNotifeeNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: fireAt,
          // Inexact, so it needs no exact-alarm permission, but it fires in Doze.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },
    cancelScheduled: id => notifee.cancelTriggerNotification(id),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    async listDisplayedIds() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed.flatMap(({ id }) => id ?? []);
    },
    onPress(listener) {
      emitLaunchPress().catch(noop);
      return presses.subscribe(listener);
    },
  };
}
