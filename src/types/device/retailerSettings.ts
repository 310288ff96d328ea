import type { OAuthSettings } from './signIn';

export interface RetailerSettings {
  oauth: OAuthSettings;
  receiptsUrl: string;
  /** The name of the header that carries the bearer token. */
  authorizationHeader: string;
  extraHeaders: Record<string, string>;
}
