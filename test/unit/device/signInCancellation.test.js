import { isSignInCancellation } from '../../../src/device/signIn/cancellation';

function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

test.each([
  [
    'authentication_failed',
    'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  ],
  ['authentication_error', 'User cancelled flow'],
  ['access_denied', 'End-User aborted interaction'],
])('%s "%s" is a cancellation', (code, message) => {
  expect(isSignInCancellation(createNativeError(code, message))).toBe(true);
});

test.each([
  [
    'authentication_failed',
    'The operation couldn’t be completed. (org.openid.appauth.general error -13.)',
  ],
  ['authentication_error', 'Network error'],
  ['unauthorized_client', 'Unknown client'],
])('%s "%s" is a failure', (code, message) => {
  expect(isSignInCancellation(createNativeError(code, message))).toBe(false);
});

test('an error without a code is a failure', () => {
  expect(isSignInCancellation(new TypeError('Config error'))).toBe(false);
});
