import type { ItemNumber, Timestamp, Unsubscribe } from '../primitives';
import type { PermissionStatus } from './system';

export interface LocalNotification {
  /** Posting an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  itemNumber: ItemNumber;
}

export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  showNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(
    notification: LocalNotification,
    fireAt: Timestamp,
  ): Promise<void>;
  cancelScheduled(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  listDisplayedIds(): Promise<string[]>;
  /** The first listener also receives the press that launched the app, once. */
  onPress(listener: (itemNumber: ItemNumber) => void): Unsubscribe;
}
