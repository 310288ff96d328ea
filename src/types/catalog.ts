import type { Timestamp } from './primitives';

export type CatalogFailure =
  | 'unreachable'
  | 'timeout'
  | 'refused'
  | 'notFound'
  | 'serverError'
  | 'oversized'
  | 'empty'
  | 'malformed'
  | 'interrupted';

/** The most recent request for the catalog, successful or not. */
export interface CatalogAttempt {
  url: string;
  attemptedAt: Timestamp;
  failure: CatalogFailure | null;
}

export interface CatalogSummary {
  fetchedAt: Timestamp;
  /** Offers that are valid today. */
  validOfferCount: number;
}

export interface CatalogStatus {
  /** Null when neither the settings nor the build name a catalog. */
  url: string | null;
  /** Null until a catalog has been stored. */
  fetchedAt: Timestamp | null;
  validOfferCount: number;
  /** Why the most recent request failed, or null if it succeeded. */
  failure: CatalogFailure | null;
}
