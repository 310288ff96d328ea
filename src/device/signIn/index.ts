import { authorize } from 'react-native-app-auth';
import type { SignIn } from '../../types/device/signIn';
import { isSignInCancellation } from './cancellation';

export const signIn: SignIn = {
  async requestAuthorization(settings) {
    try {
      const { authorizationCode, codeVerifier } = await authorize({
        serviceConfiguration: {
          authorizationEndpoint: settings.authorizationUrl,
          tokenEndpoint: settings.tokenUrl,
        },
        clientId: settings.clientId,
        redirectUrl: settings.redirectUrl,
        scopes: settings.scopes,
        usePKCE: true,
        skipCodeExchange: true,
        // After Disconnect, a browser cookie must not sign the previous member in.
        additionalParameters: { prompt: 'login' },
        iosPrefersEphemeralSession: true,
      });
      if (!authorizationCode || !codeVerifier) {
        throw new Error('The response lacks authorizationCode or codeVerifier');
      }
      return { code: authorizationCode, codeVerifier };
    } catch (error) {
      if (isSignInCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
