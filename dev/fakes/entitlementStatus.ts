import {
  insertPreviewIfAbsent,
  markPreviewEnded,
  upsertSubscription,
} from '../../src/database/entitlement';
import { createPreview } from '../../src/libs/entitlement';
import type { Services } from '../../src/services';
import type { Clock } from '../../src/types/device/system';
import type { EntitlementStatus } from '../../src/types/entitlement';
import { createSubscription, type FakeBilling } from './billing';

/** Rewrites the stored preview and the fake store's subscription to give `status`. */
export async function setEntitlementStatus(
  { billing, clock }: { billing: FakeBilling; clock: Clock },
  { database, events }: Pick<Services, 'database' | 'events'>,
  status: EntitlementStatus,
): Promise<void> {
  const now = clock.getTime();
  const subscription = createSubscription(
    status === 'active' ? 'active' : 'none',
  );
  await database.runTransaction(async transaction => {
    await transaction.execute('DELETE FROM plus_preview');
    if (status === 'preview') {
      await insertPreviewIfAbsent(transaction, createPreview(now));
    }
    if (status === 'expired') {
      const durationMs = createPreview(0).endsAt;
      await insertPreviewIfAbsent(transaction, createPreview(now - durationMs));
      await markPreviewEnded(transaction);
    }
    await upsertSubscription(transaction, subscription);
  });
  billing.store.setState({ subscription });
  events.publish('entitlement');
}
