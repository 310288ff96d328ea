import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import type { Configuration } from 'oidc-provider';
import { createMemoryAdapter } from './memoryAdapter';
import {
  BROWSER_REDIRECT_PATH,
  CLIENT_ID,
  PHONE_REDIRECT_URL,
  SIGN_IN_PATH,
} from './settings';

export const ID_TOKEN_TTL_SECONDS = 15 * 60;
const REFRESH_TOKEN_TTL_SECONDS = 90 * secondsInDay;

/** One public client with mandatory PKCE and rotating refresh tokens. */
export function createProviderConfiguration(): Configuration {
  // An elliptic curve key generates far faster than an RSA key.
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    adapter: createMemoryAdapter,
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    clients: [
      {
        client_id: CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        id_token_signed_response_alg: 'ES256',
        grant_types: ['authorization_code', 'refresh_token'],
        // A native client's loopback redirect URI matches on any port.
        redirect_uris: [
          PHONE_REDIRECT_URL,
          `http://127.0.0.1${BROWSER_REDIRECT_PATH}`,
          `http://localhost${BROWSER_REDIRECT_PATH}`,
        ],
      },
    ],
    clientBasedCORS: () => true,
    cookies: { keys: [randomUUID()], long: { sameSite: 'lax' } },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, accountId) => ({
      accountId,
      claims: () => ({ sub: accountId }),
    }),
    interactions: { url: (_context, { uid }) => `${SIGN_IN_PATH}/${uid}` },
    pkce: { required: () => true },
    // Azure AD B2C grants offline access without `prompt=consent`.
    issueRefreshToken: () => true,
    expiresWithSession: () => false,
    rotateRefreshToken: true,
    renderError(context, { error, error_description: description }) {
      context.type = 'text';
      context.body = `${error}: ${description}`;
    },
    ttl: {
      AccessToken: ID_TOKEN_TTL_SECONDS,
      IdToken: ID_TOKEN_TTL_SECONDS,
      Grant: REFRESH_TOKEN_TTL_SECONDS,
      RefreshToken: REFRESH_TOKEN_TTL_SECONDS,
      Interaction: secondsInHour,
      Session: secondsInHour,
    },
  };
}
