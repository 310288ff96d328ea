import type { Timestamp } from './primitives';

export type EntitlementStatus = 'none' | 'preview' | 'active' | 'expired';

export interface Entitlement {
  status: EntitlementStatus;
  source: 'preview' | 'store';
  previewStartedAt: Timestamp | null;
  previewEndsAt: Timestamp | null;
  /** When Plus is known to end. Null without Plus or while a subscription renews. */
  plusEndsAt: Timestamp | null;
}

/** The subscription as the app store last reported it. */
export interface StoreSubscription {
  status: 'none' | 'active' | 'expired';
  /** The end of the paid period. Google Play does not report it to the device. */
  expiresAt: Timestamp | null;
  willRenew: boolean;
}

export interface Preview {
  startedAt: Timestamp;
  endsAt: Timestamp;
  /** Set once `endsAt` has passed, so that setting the clock back has no effect. */
  hasEnded: boolean;
}

/** What the current tier may see. Services apply it before data reaches a screen. */
export interface AccessPolicy {
  /** Adjustment rows, price history, repeat buys, Saved and alerts. */
  hasPlus: boolean;
  /** Visible offers per channel. */
  offerLimit: number;
  matchLimit: number;
}

/** The result of a Plus-only query. A locked result carries no data. */
export type Gated<T> = { isLocked: true } | { isLocked: false; value: T };
