import type { SignIn } from '../../src/types/device/signIn';

export function createBrowserSignIn(): SignIn {
  return {
    requestAuthorization: () => Promise.reject(new Error('Not implemented')),
  };
}
