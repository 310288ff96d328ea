/** Shared by the fake retailer and the dev entries, so it imports nothing of Node. */

export const TEST_LOGIN = {
  email: 'member@example.com',
  password: 'bulk-paper-towels',
};

export const CLIENT_ID = 'haulbook-dev';
export const PHONE_REDIRECT_URL = 'app.haulbook://oauth';
/** The browser entry's redirect page, in dev/browser/public. */
export const BROWSER_REDIRECT_PATH = '/oauth-callback.html';

export const OAUTH_PATH = '/oauth';
export const RECEIPTS_PATH = '/graphql';

export const AUTHORIZATION_HEADER = 'retailer-x-authorization';
export const EXTRA_HEADERS = { 'client-identifier': CLIENT_ID };
