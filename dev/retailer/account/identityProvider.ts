import { once } from 'es-toolkit';
import { Router, urlencoded, type RequestHandler } from 'express';
import type { InteractionResults } from 'oidc-provider';
import type { Clock } from '../../../src/types/device/system';
import type { Timestamp } from '../../../src/types/primitives';
import type { EsmLoaders } from '../../node/esmLoaders';
import { ID_TOKEN_TTL_SECONDS } from './providerConfiguration';
import { CLIENT_ID, OAUTH_PATH, SIGN_IN_PATH, TEST_LOGIN } from './settings';
import { renderSignInPage } from './signInPage';

const ACCOUNT_ID = 'test-member';

export interface IdentityProviderOptions {
  clock: Clock;
  loaders: EsmLoaders;
  origin: string;
}

export type IdentityProvider = ReturnType<typeof createIdentityProvider>;

export function createIdentityProvider({
  clock,
  loaders,
  origin,
}: IdentityProviderOptions) {
  // oidc-provider reads the system time, but ID tokens must expire by `clock`.
  const expiryByIdToken = new Map<string, Timestamp>();
  const grants: { destroy(): Promise<void> }[] = [];

  // Loaded on first use, because most tests never sign in.
  const getProvider = once(async () => {
    const provider = await loaders.createOidcProvider(`${origin}${OAUTH_PATH}`);
    provider.on('grant.success', context => {
      const { id_token: idToken } = context.body as { id_token: string };
      const expiresAt = clock.getTime() + ID_TOKEN_TTL_SECONDS * 1000;
      expiryByIdToken.set(idToken, expiresAt);
    });
    return provider;
  });

  async function grantAccess(): Promise<InteractionResults> {
    const { Grant } = await getProvider();
    const grant = new Grant({ accountId: ACCOUNT_ID, clientId: CLIENT_ID });
    grant.addOIDCScope('openid offline_access');
    grants.push(grant);
    return {
      login: { accountId: ACCOUNT_ID },
      consent: { grantId: await grant.save() },
    };
  }

  const handleSignInForm: RequestHandler = async (request, response) => {
    const { action, email, password } = request.body;
    const provider = await getProvider();
    if (action === 'cancel') {
      await provider.interactionFinished(request, response, {
        error: 'access_denied',
      });
    } else if (email === TEST_LOGIN.email && password === TEST_LOGIN.password) {
      await provider.interactionFinished(
        request,
        response,
        await grantAccess(),
      );
    } else {
      response.status(401).send(renderSignInPage({ hasError: true }));
    }
  };

  const router = Router();
  router
    .route(`${SIGN_IN_PATH}/:uid`)
    .get((_request, response) => {
      response.send(renderSignInPage({ hasError: false }));
    })
    .post(urlencoded(), handleSignInForm);
  router.use(OAUTH_PATH, async (request, response) => {
    const provider = await getProvider();
    await provider.callback()(request, response);
  });

  return {
    router,
    isIdTokenValid: (idToken: string) =>
      clock.getTime() < (expiryByIdToken.get(idToken) ?? 0),
    expireIdTokens: () => expiryByIdToken.clear(),
    /** Invalidates ID and refresh tokens, as a password change does. */
    async revokeTokens() {
      expiryByIdToken.clear();
      await Promise.all(grants.splice(0).map(grant => grant.destroy()));
    },
  };
}
