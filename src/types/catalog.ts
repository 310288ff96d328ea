import type { Listing, Offer } from './offer';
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

export type CatalogFormat = 'jsonList' | 'savingsPage';

interface Failure {
  status: 'failure';
  failure: CatalogFailure;
}

interface Success {
  status: 'success';
  /** Rows or cards that failed validation. */
  droppedCount: number;
}

export type ListingParseResult = Failure | (Success & { listings: Listing[] });

export type CatalogResult =
  | Failure
  | (Success & { format: CatalogFormat; offers: Offer[] });

/** The outcome of checking a catalog URL. */
export type CatalogCheck =
  | Failure
  | { status: 'offline' | 'upToDate' }
  | (Success & {
      format: CatalogFormat;
      offerCount: number;
      validOfferCount: number;
    });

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
  isRefreshing: boolean;
}

export type LoadedCatalogStatus = CatalogStatus & CatalogSummary;
