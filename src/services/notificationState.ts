import { noop } from 'es-toolkit';
import type { NotificationState } from '../types/alert';
import type { Notifications } from '../types/device/notifications';
import type { SecureStore } from '../types/device/signIn';

/** In the secure store because, like triggers, it does not move to a new phone. */
const HAS_SCHEDULED_KEY = 'hasScheduledAlerts';

export async function readNotificationState(
  notifications: Notifications,
  secureStore: SecureStore,
): Promise<NotificationState> {
  const flag = await secureStore.getSecret(HAS_SCHEDULED_KEY).catch(() => null);
  return {
    hasScheduledOnDevice: flag !== null,
    hasPermission: (await notifications.getPermission()) === 'granted',
    // In this order, a trigger that fires between the two calls is in both lists.
    triggerIds: await notifications.listScheduledIds(),
    displayedIds: await notifications.listDisplayedIds(),
  };
}

/** Never rejects: a secure store failure must not block an alert. */
export function markScheduledOnDevice(secureStore: SecureStore): Promise<void> {
  return secureStore.setSecret(HAS_SCHEDULED_KEY, 'true').catch(noop);
}
