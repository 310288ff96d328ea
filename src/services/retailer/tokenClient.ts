import { z } from 'zod';
import { isUnusableResponse, SyncError } from '../../libs/sync/failures';
import type { AuthorizationGrant } from '../../types/device/signIn';
import { createTransport, type TransportDependencies } from './transport';

/** The receipts service takes the ID token as its bearer, not an access token. */
export const tokensSchema = z.object({
  idToken: z.string(),
  refreshToken: z.string().nullable(),
});
export type Tokens = z.infer<typeof tokensSchema>;

const responseSchema = z.object({
  id_token: z.string().min(1),
  refresh_token: z.string().min(1).nullish(),
});

export function createTokenClient(dependencies: TransportDependencies) {
  const transport = createTransport(dependencies);

  async function requestTokens(
    parameters: Record<string, string>,
    signal?: AbortSignal,
  ): Promise<Tokens> {
    const { tokenUrl, clientId } = transport.getSettings().oauth;
    const form = new URLSearchParams({ ...parameters, client_id: clientId });
    const body = await transport.postRequest(
      {
        url: tokenUrl,
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        body: form.toString(),
      },
      signal,
    );
    const { data } = responseSchema.safeParse(body);
    if (!data) {
      throw new SyncError('invalidResponse');
    }
    return { idToken: data.id_token, refreshToken: data.refresh_token ?? null };
  }

  function exchangeCode({ code, codeVerifier }: AuthorizationGrant) {
    return requestTokens({
      grant_type: 'authorization_code',
      code,
      code_verifier: codeVerifier,
      redirect_uri: transport.getSettings().oauth.redirectUrl,
    });
  }

  async function refreshTokens(
    { refreshToken }: Tokens,
    signal: AbortSignal,
  ): Promise<Tokens> {
    if (refreshToken === null) {
      throw new SyncError('unauthorized');
    }
    try {
      const tokens = await requestTokens(
        { grant_type: 'refresh_token', refresh_token: refreshToken },
        signal,
      );
      return { ...tokens, refreshToken: tokens.refreshToken ?? refreshToken };
    } catch (error) {
      // A rejected refresh token is a 400, or an HTML page with no token.
      throw isUnusableResponse(error) ? new SyncError('unauthorized') : error;
    }
  }

  return { exchangeCode, refreshTokens };
}
