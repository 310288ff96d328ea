import { Buffer } from 'buffer';
import type {
  AuthorizationGrant,
  OAuthSettings,
} from '../../../src/types/device/signIn';

function encodeBase64Url(bytes: Uint8Array): string {
  return Buffer.from(bytes)
    .toString('base64')
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

function createRandomString(): string {
  return encodeBase64Url(crypto.getRandomValues(new Uint8Array(32)));
}

/** The client side of PKCE, which react-native-app-auth performs on a phone. */
export async function createAuthorizationRequest(settings: OAuthSettings) {
  const state = createRandomString();
  const codeVerifier = createRandomString();
  const digest = await crypto.subtle.digest(
    'SHA-256',
    new TextEncoder().encode(codeVerifier),
  );
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: settings.clientId,
    redirect_uri: settings.redirectUrl,
    scope: settings.scopes.join(' '),
    prompt: 'login',
    state,
    code_challenge: encodeBase64Url(new Uint8Array(digest)),
    code_challenge_method: 'S256',
  });

  /** Returns null when the user cancelled on the sign-in page. */
  function parseRedirect(redirectUrl: string): AuthorizationGrant | null {
    const { searchParams } = new URL(redirectUrl);
    const code = searchParams.get('code');
    const error = searchParams.get('error');
    if (searchParams.get('state') !== state) {
      throw new Error('The redirect state differs from the request state');
    }
    if (error === 'access_denied') {
      return null;
    }
    if (!code) {
      throw new Error(`Authorization failed with error "${error}"`);
    }
    return { code, codeVerifier };
  }

  return { url: `${settings.authorizationUrl}?${query}`, parseRedirect };
}
