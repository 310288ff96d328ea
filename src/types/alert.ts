import { z } from 'zod';
import { itemNumberSchema, timestampSchema } from './primitives';

export const alertSchema = z.object({
  itemNumber: itemNumberSchema,
  offerId: z.string(),
  /** When the notification was shown, or is due to be. */
  sentAt: timestampSchema,
  title: z.string(),
  body: z.string(),
});
export type Alert = z.infer<typeof alertSchema>;

/** At most one notification is shown per key. */
export type AlertKey = Pick<Alert, 'itemNumber' | 'offerId'>;

/** `shown` is final. */
export type AlertStatus = 'pending' | 'scheduled' | 'shown';

export interface AlertLogEntry extends Alert {
  status: AlertStatus;
}

/** What the device reports at the start of a check. */
export interface NotificationState {
  hasPermission: boolean;
  /** False after a device transfer, which copies the log but no trigger. */
  hasScheduledOnDevice: boolean;
  /** The notification ids that the operating system holds a trigger for. */
  triggerIds: string[];
  /** The ids of delivered notifications that the member has not dismissed. */
  displayedIds: string[];
}
