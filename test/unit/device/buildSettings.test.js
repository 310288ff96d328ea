import { parseBuildSettings } from '../../../src/device/buildSettings/parseBuildSettings';
import { DEFAULT_REQUEST_TIMING } from '../../../src/libs/sync/requestTiming';

const RETAILER_VARIABLES = {
  RETAILER_AUTHORIZATION_URL: 'https://signin.example.com/authorize',
  RETAILER_TOKEN_URL: 'https://signin.example.com/token',
  RETAILER_CLIENT_ID: 'client',
  RETAILER_RECEIPTS_URL: 'https://api.example.com/graphql',
  RETAILER_AUTHORIZATION_HEADER: 'x-authorization',
};

function parseVariables(variables, store = 'appStore') {
  return parseBuildSettings(variables, { appVersion: '1.2.3', store });
}

test('a build without .env has no catalog and no account sync', () => {
  expect(parseVariables({})).toMatchObject({
    userAgent: 'Haulbook/1.2.3',
    defaultCatalogUrl: null,
    retailer: null,
    plusProductId: 'app.haulbook.plus',
  });
});

test('an empty variable counts as unset', () => {
  expect(
    parseVariables({
      CATALOG_URL: '',
      PLUS_PRODUCT_ID: '',
      RETAILER_CLIENT_ID: '',
    }),
  ).toEqual(parseVariables({}));
});

test("Android's own BuildConfig fields are ignored", () => {
  expect(parseVariables({ DEBUG: true, VERSION_CODE: 7 })).toEqual(
    parseVariables({}),
  );
});

test('the catalog and terms URLs come from their variables', () => {
  expect(
    parseVariables({
      CATALOG_URL: 'https://example.com/offers',
      TERMS_URL: 'https://example.com/terms',
    }),
  ).toMatchObject({
    defaultCatalogUrl: 'https://example.com/offers',
    termsUrl: 'https://example.com/terms',
  });
});

test('the Google Play management URL names the product and the app', () => {
  const settings = parseVariables({ PLUS_PRODUCT_ID: 'plus' }, 'googlePlay');
  expect(settings.manageSubscriptionUrl).toBe(
    'https://play.google.com/store/account/subscriptions?sku=plus&package=app.haulbook',
  );
});

test('the five required retailer variables enable account sync', () => {
  expect(parseVariables(RETAILER_VARIABLES).retailer).toEqual({
    oauth: {
      authorizationUrl: 'https://signin.example.com/authorize',
      tokenUrl: 'https://signin.example.com/token',
      clientId: 'client',
      redirectUrl: 'app.haulbook://oauth',
      scopes: ['openid', 'offline_access'],
    },
    receiptsUrl: 'https://api.example.com/graphql',
    authorizationHeader: 'x-authorization',
    extraHeaders: {},
    timing: DEFAULT_REQUEST_TIMING,
  });
});

test('scopes are split on whitespace', () => {
  const { retailer } = parseVariables({
    ...RETAILER_VARIABLES,
    RETAILER_SCOPES: ' openid  receipts ',
  });
  expect(retailer.oauth.scopes).toEqual(['openid', 'receipts']);
});

test('extra headers are parsed from JSON', () => {
  const { retailer } = parseVariables({
    ...RETAILER_VARIABLES,
    RETAILER_EXTRA_HEADERS: '{"x-client":"haulbook"}',
  });
  expect(retailer.extraHeaders).toEqual({ 'x-client': 'haulbook' });
});

test.each([
  ['CATALOG_URL', 'example.com/offers'],
  ['RETAILER_AUTHORIZATION_URL', 'http://signin.example.com/authorize'],
  ['RETAILER_TOKEN_URL', 'http://signin.example.com/token'],
  ['RETAILER_RECEIPTS_URL', 'http://api.example.com/graphql'],
  ['RETAILER_CLIENT_ID', ''],
  ['RETAILER_EXTRA_HEADERS', 'x-client: haulbook'],
  ['RETAILER_EXTRA_HEADERS', '{"x-version":1}'],
])('the error for %s="%s" names the variable', (name, value) => {
  expect(() =>
    parseVariables({ ...RETAILER_VARIABLES, [name]: value }),
  ).toThrow(name);
});
