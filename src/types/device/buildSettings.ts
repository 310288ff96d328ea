import type { OAuthSettings } from './signIn';

export interface RetailerSettings {
  oauth: OAuthSettings;
  receiptsUrl: string;
  /** The name of the header that carries the bearer token. */
  authorizationHeader: string;
  extraHeaders: Record<string, string>;
}

export interface BuildSettings {
  appVersion: string;
  defaultCatalogUrl: string | null;
  /** Null in a build without account sync. */
  retailer: RetailerSettings | null;
  termsUrl: string;
  manageSubscriptionUrl: string;
}
