import type { Cents, LocalDate, Timestamp } from './primitives';

export type SyncFailure =
  /** The device has no connection. */
  | 'offline'
  /** HTTP 401 after a refresh, or a rejected refresh token. */
  | 'unauthorized'
  /** HTTP 403. */
  | 'forbidden'
  /** `tokenRef` has no secret, as after restoring a device backup. */
  | 'tokenMissing'
  | 'rateLimited'
  /** HTTP 5xx, a timeout or a dropped connection. */
  | 'unavailable'
  | 'redirected'
  /** Any other HTTP 4xx. */
  | 'badRequest'
  /** HTTP 2xx with GraphQL errors or a body of the wrong shape. */
  | 'invalidResponse'
  | 'diskFull'
  /** The process ended during the run. */
  | 'interrupted'
  | 'unknown';

/** What the list call says of a receipt. The service may omit any field. */
export interface ReceiptListing {
  barcode: string | null;
  isFuel: boolean;
  purchaseDate: LocalDate | null;
  total: Cents | null;
}

export interface SyncProgress {
  /** Receipts processed, unreadable ones included. */
  fetched: number;
  /** Listed receipts that the archive lacked. Zero until the list arrives. */
  total: number;
  addedCount: number;
  /** Listed receipts that the archive already held. */
  duplicateCount: number;
  unreadableReceipts: ReceiptListing[];
}

/** The current or most recent run. A cancelled run returns to `idle`. */
export interface SyncRun extends SyncProgress {
  state: 'idle' | 'running' | 'failed' | 'done';
  /** Non-null exactly when `state` is `failed`. */
  failure: SyncFailure | null;
}

/** Exists while an account is connected. */
export interface SyncSession extends SyncRun {
  /** Identifies this session's tokens in the secure store. */
  tokenRef: string;
  /** When a run last reached `done`. */
  lastSyncAt: Timestamp | null;
  /** Every receipt before this date is archived. Null until a run completes. */
  checkpointDate: LocalDate | null;
}

export interface SyncStatus {
  /** False in a build without retailer settings. */
  isAvailable: boolean;
  /** True from Cancel until the current receipt is stored. */
  isCancelling: boolean;
  session: SyncSession | null;
}

export type SignInOutcome = 'connected' | 'cancelled' | 'offline' | 'failed';
