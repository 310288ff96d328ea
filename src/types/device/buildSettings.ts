import type { RetailerSettings } from './retailerSettings';

export interface BuildSettings {
  appVersion: string;
  /** Null keeps the platform's own header, which a browser does not let us set. */
  userAgent: string | null;
  defaultCatalogUrl: string | null;
  /** Null in a build without account sync. */
  retailer: RetailerSettings | null;
  termsUrl: string;
  manageSubscriptionUrl: string;
}
