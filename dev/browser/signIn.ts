import type { SignIn } from '../../src/types/device/signIn';
import { createAuthorizationRequest } from '../retailer/account/authorizationRequest';
import { BROWSER_REDIRECT_PATH } from '../retailer/account/settings';

export const BROWSER_REDIRECT_URL = `${window.location.origin}${BROWSER_REDIRECT_PATH}`;

/** public/oauth-callback.html posts its URL on this channel. */
const CHANNEL_NAME = 'haulbook.dev.oauth';

/**
 * Cross-origin isolation detaches the popup, so its closing cannot be observed.
 * This dialog provides the Cancel button of a phone's browser session.
 */
function showPendingDialog(authorizationUrl: string): HTMLDialogElement {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Sign-in';
  dialog.style.cssText =
    'max-width: 280px; border: 0; border-radius: 12px; font: 15px system-ui';
  dialog.innerHTML = `
    <form method="dialog">
      <p>Continue in the <a target="_blank">sign-in window</a>.</p>
      <button>Cancel sign-in</button>
    </form>`;
  dialog.querySelector('a')?.setAttribute('href', authorizationUrl);
  document.body.append(dialog);
  dialog.showModal();
  return dialog;
}

/** Resolves to the redirect URL, or to null when the dialog is closed. */
async function waitForRedirect(authorizationUrl: string) {
  const channel = new BroadcastChannel(CHANNEL_NAME);
  const dialog = showPendingDialog(authorizationUrl);
  window.open(authorizationUrl, '_blank', 'popup,width=420,height=700');
  const redirectUrl = await new Promise<string | null>(resolve => {
    channel.addEventListener('message', event => resolve(event.data));
    dialog.addEventListener('close', () => resolve(null));
  });
  channel.close();
  dialog.remove();
  return redirectUrl;
}

export function createBrowserSignIn(): SignIn {
  return {
    async requestAuthorization(settings) {
      const request = await createAuthorizationRequest(settings);
      const redirectUrl = await waitForRedirect(request.url);
      return redirectUrl === null ? null : request.parseRedirect(redirectUrl);
    },
  };
}
