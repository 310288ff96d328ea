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
