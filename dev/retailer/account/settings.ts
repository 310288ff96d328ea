export const TEST_LOGIN = {
  email: 'member@example.com',
  password: 'bulk-paper-towels',
};

export const CLIENT_ID = 'haulbook-dev';
export const PHONE_REDIRECT_URL = 'app.haulbook://oauth';
/** The browser entry's redirect page, in dev/browser/public. */
export const BROWSER_REDIRECT_PATH = '/oauth-callback.html';

export const OAUTH_PATH = '/oauth';
export const SIGN_IN_PATH = '/sign-in';
export const RECEIPTS_PATH = '/graphql';
export const REDIRECT_TARGET_PATH = '/account-redirect-target';

export const RECEIPTS_CONTENT_TYPE = 'application/json-patch+json';
export const AUTHORIZATION_HEADER = 'retailer-x-authorization';
export const EXTRA_HEADERS = { 'client-identifier': CLIENT_ID };
