import type { RequestTiming } from '../../types/device/retailerSettings';

/** The retailer publishes no rate limit; other clients pause for 0.5 to 3 s. */
export const DEFAULT_REQUEST_TIMING: RequestTiming = {
  intervalMs: 1000,
  timeoutMs: 30_000,
  retryDelaysMs: [2000, 5000, 15_000],
  maxRetryAfterMs: 60_000,
};
