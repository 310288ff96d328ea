import { millisecondsInDay } from 'date-fns/constants';
import type {
  AccessPolicy,
  Entitlement,
  EntitlementStatus,
  Preview,
  StoreSubscription,
} from '../types/entitlement';
import type { Timestamp } from '../types/primitives';

export const PREVIEW_DAY_COUNT = 28;

/** A renewal that an offline phone has not seen yet is assumed for this long. */
const RENEWAL_GRACE_MS = 16 * millisecondsInDay;

/** The single definition of what each tier may see. */
export function getAccessPolicy(status: EntitlementStatus): AccessPolicy {
  return status === 'preview' || status === 'active'
    ? { hasPlus: true, offerLimit: Infinity, matchLimit: Infinity }
    : { hasPlus: false, offerLimit: 10, matchLimit: 1 };
}

export function createPreview(startedAt: Timestamp): Preview {
  const endsAt = startedAt + PREVIEW_DAY_COUNT * millisecondsInDay;
  return { startedAt, endsAt, hasEnded: false };
}

function isSubscriptionActive(
  { status, expiresAt, willRenew }: StoreSubscription,
  now: Timestamp,
): boolean {
  const graceMs = willRenew ? RENEWAL_GRACE_MS : 0;
  return (
    status === 'active' && (expiresAt === null || now < expiresAt + graceMs)
  );
}

/** A preview can outlast a cancelled subscription. */
function getPlusEndTime(
  { expiresAt, willRenew }: StoreSubscription,
  preview: Preview | null,
): Timestamp | null {
  if (willRenew || expiresAt === null) {
    return null;
  }
  return preview && !preview.hasEnded
    ? Math.max(expiresAt, preview.endsAt)
    : expiresAt;
}

export function resolveEntitlement(
  preview: Preview | null,
  subscription: StoreSubscription,
  now: Timestamp,
): Entitlement {
  const previewDates = {
    previewStartedAt: preview?.startedAt ?? null,
    previewEndsAt: preview?.endsAt ?? null,
  };
  if (isSubscriptionActive(subscription, now)) {
    const plusEndsAt = getPlusEndTime(subscription, preview);
    return { ...previewDates, status: 'active', source: 'store', plusEndsAt };
  }
  if (preview && !preview.hasEnded && now < preview.endsAt) {
    return {
      ...previewDates,
      status: 'preview',
      source: 'preview',
      plusEndsAt: preview.endsAt,
    };
  }
  const hasSubscribed = subscription.status !== 'none';
  return {
    ...previewDates,
    status: preview || hasSubscribed ? 'expired' : 'none',
    source: hasSubscribed ? 'store' : 'preview',
    plusEndsAt: null,
  };
}
