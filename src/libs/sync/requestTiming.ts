import type { RequestTiming } from '../../types/device/retailerSettings';
import type { SyncFailure } from '../../types/sync';

/** The retailer publishes no rate limit; other clients pause for 0.5 to 3 s. */
export const DEFAULT_REQUEST_TIMING: RequestTiming = {
  intervalMs: 1000,
  timeoutMs: 30_000,
  retryDelaysMs: [2000, 5000, 15_000],
  maxRetryAfterMs: 60_000,
};

export interface FailedAttempt {
  failure: SyncFailure;
  /** The `Retry-After` header, or 0 without one. */
  retryAfterMs: number;
}

/** Returns null when the request must not be retried. */
export function getRetryDelayMs(
  { failure, retryAfterMs }: FailedAttempt,
  attemptIndex: number,
  timing: RequestTiming,
): number | null {
  const isTransient = failure === 'rateLimited' || failure === 'unavailable';
  const backoffMs = timing.retryDelaysMs[attemptIndex];
  if (
    !isTransient ||
    backoffMs === undefined ||
    retryAfterMs > timing.maxRetryAfterMs
  ) {
    return null;
  }
  return Math.max(backoffMs, retryAfterMs);
}
