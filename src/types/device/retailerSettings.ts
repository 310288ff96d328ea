import type { OAuthSettings } from './signIn';

export interface RequestTiming {
  /** The pause before each receipt request. */
  intervalMs: number;
  timeoutMs: number;
  /** The back-off before each retry; its length bounds the number of retries. */
  retryDelaysMs: readonly number[];
  /** A longer `Retry-After` ends the sync instead of delaying it. */
  maxRetryAfterMs: number;
}

export interface RetailerSettings {
  oauth: OAuthSettings;
  receiptsUrl: string;
  /** The name of the header that carries the bearer token. */
  authorizationHeader: string;
  /** Sent to `receiptsUrl` only. */
  extraHeaders: Record<string, string>;
  timing: RequestTiming;
}
