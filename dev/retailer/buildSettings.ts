import type { BuildSettings } from '../../src/types/device/buildSettings';
import type { RequestTiming } from '../../src/types/device/retailerSettings';
import {
  AUTHORIZATION_HEADER,
  CLIENT_ID,
  EXTRA_HEADERS,
  OAUTH_PATH,
  PHONE_REDIRECT_URL,
  RECEIPTS_PATH,
} from './account/settings';

export const DEFAULT_RETAILER_PORT = 5393;

/** Slow enough to watch the progress bar and to inject a fault in mid-run. */
const DEV_REQUEST_TIMING: RequestTiming = {
  intervalMs: 150,
  timeoutMs: 10_000,
  retryDelaysMs: [100, 200, 400],
  maxRetryAfterMs: 5000,
};

/** The build settings that point the app at the fake retailer on `origin`. */
export function getRetailerBuildSettings(
  origin: string,
  redirectUrl = PHONE_REDIRECT_URL,
) {
  return {
    defaultCatalogUrl: `${origin}/catalog.json`,
    retailer: {
      oauth: {
        authorizationUrl: `${origin}${OAUTH_PATH}/auth`,
        tokenUrl: `${origin}${OAUTH_PATH}/token`,
        clientId: CLIENT_ID,
        redirectUrl,
        scopes: ['openid', 'offline_access'],
      },
      receiptsUrl: `${origin}${RECEIPTS_PATH}`,
      authorizationHeader: AUTHORIZATION_HEADER,
      extraHeaders: EXTRA_HEADERS,
      timing: DEV_REQUEST_TIMING,
    },
  } satisfies Partial<BuildSettings>;
}
