import type { SignIn } from '../../src/types/device/signIn';
import { createAuthorizationRequest } from '../retailer/account/authorizationRequest';
import { TEST_LOGIN } from '../retailer/account/settings';

/** A user agent that keeps cookies and stops at the client's redirect URL. */
function createUserAgent(redirectUrl: string) {
  const cookies = new Map<string, string>();

  /** Follows redirects and returns the final URL. */
  async function loadUrl(url: string, form?: URLSearchParams): Promise<string> {
    const response = await fetch(url, {
      method: form ? 'POST' : 'GET',
      body: form,
      headers: { Cookie: [...cookies.values()].join('; ') },
      redirect: 'manual',
    });
    const body = await response.text();
    if (response.status >= 400) {
      throw new Error(`Sign-in failed with status ${response.status}: ${body}`);
    }
    for (const header of response.headers.getSetCookie()) {
      const [cookie = ''] = header.split(';');
      cookies.set(cookie.slice(0, cookie.indexOf('=')), cookie);
    }
    const location = response.headers.get('Location');
    if (!location) {
      return url;
    }
    return location.startsWith(redirectUrl)
      ? location
      : loadUrl(new URL(location, url).href);
  }

  return { loadUrl };
}

/** Submits the fake retailer's sign-in page over HTTP. */
export function createNodeSignIn() {
  const form = { ...TEST_LOGIN, action: 'signIn' };

  const signIn: SignIn = {
    async requestAuthorization(settings) {
      const request = await createAuthorizationRequest(settings);
      const { loadUrl } = createUserAgent(settings.redirectUrl);
      const pageUrl = await loadUrl(request.url);
      return request.parseRedirect(
        await loadUrl(pageUrl, new URLSearchParams(form)),
      );
    },
  };

  return {
    ...signIn,
    /** Changes what later sign-ins submit, such as `{ action: 'cancel' }`. */
    setFormFields(fields: Partial<typeof form>) {
      Object.assign(form, fields);
    },
  };
}
