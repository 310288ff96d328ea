import { z } from 'zod';

const nativeErrorSchema = z.object({ code: z.string(), message: z.string() });

// react-native-app-auth has no error code for a closed browser.
const IOS_CANCELLATION = /org\.openid\.appauth\.general\D+-3\b/;
const ANDROID_CANCELLATION = /^User cancelled flow/;

/** True when the user closed the browser or declined on the sign-in page. */
export function isSignInCancellation(error: unknown): boolean {
  const { data } = nativeErrorSchema.safeParse(error);
  return (
    data !== undefined &&
    (data.code === 'access_denied' ||
      IOS_CANCELLATION.test(data.message) ||
      ANDROID_CANCELLATION.test(data.message))
  );
}
