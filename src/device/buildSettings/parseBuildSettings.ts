import { pickBy } from 'es-toolkit';
import { z } from 'zod';
import { DEFAULT_REQUEST_TIMING } from '../../libs/sync/requestTiming';
import type { BuildSettings } from '../../types/device/buildSettings';
import type { RetailerSettings } from '../../types/device/retailerSettings';

/** Also the bundle identifier, the application id and the redirect scheme. */
export const APP_ID = 'app.haulbook';

export interface PhoneBuildSettings extends BuildSettings {
  plusProductId: string;
}

interface Build {
  appVersion: string;
  store: 'appStore' | 'googlePlay';
}

type Environment = Record<string, string | undefined>;

const STANDARD_TERMS_URLS: Record<Build['store'], string> = {
  appStore: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  googlePlay: 'https://play.google.com/about/play-terms/',
};

// z.url() depends on the URL class, which accepts any string in React Native.
const httpsUrlSchema = z
  .string()
  .regex(/^https:\/\/[^\s/?#]+\S*$/, 'Expected an https URL');

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Expected JSON');
    return z.NEVER;
  }
});

const appVariablesSchema = z.object({
  CATALOG_URL: httpsUrlSchema.optional(),
  PLUS_PRODUCT_ID: z.string().default(`${APP_ID}.plus`),
  TERMS_URL: httpsUrlSchema.optional(),
});

const retailerVariablesSchema = z.object({
  RETAILER_AUTHORIZATION_URL: httpsUrlSchema,
  RETAILER_TOKEN_URL: httpsUrlSchema,
  RETAILER_CLIENT_ID: z.string(),
  RETAILER_RECEIPTS_URL: httpsUrlSchema,
  RETAILER_AUTHORIZATION_HEADER: z.string(),
  RETAILER_SCOPES: z.string().trim().default('openid offline_access'),
  RETAILER_EXTRA_HEADERS: jsonTextSchema
    .pipe(z.record(z.string(), z.string()))
    .default({}),
});

function parseVariables<T>(schema: z.ZodType<T>, variables: Environment): T {
  const result = schema.safeParse(variables);
  if (!result.success) {
    throw new Error(`Invalid .env:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

function parseRetailerSettings(
  variables: Environment,
): RetailerSettings | null {
  if (!Object.keys(variables).some(name => name.startsWith('RETAILER_'))) {
    return null;
  }
  const values = parseVariables(retailerVariablesSchema, variables);
  return {
    oauth: {
      authorizationUrl: values.RETAILER_AUTHORIZATION_URL,
      tokenUrl: values.RETAILER_TOKEN_URL,
      clientId: values.RETAILER_CLIENT_ID,
      redirectUrl: `${APP_ID}://oauth`,
      scopes: values.RETAILER_SCOPES.split(/\s+/),
    },
    receiptsUrl: values.RETAILER_RECEIPTS_URL,
    authorizationHeader: values.RETAILER_AUTHORIZATION_HEADER,
    extraHeaders: values.RETAILER_EXTRA_HEADERS,
    timing: DEFAULT_REQUEST_TIMING,
  };
}

/**
 * Parses the variables that .env.example documents. An empty variable counts as
 * unset. Throws on an invalid value or on incomplete retailer settings.
 */
export function parseBuildSettings(
  environment: Environment,
  { appVersion, store }: Build,
): PhoneBuildSettings {
  const variables = pickBy(environment, Boolean);
  const values = parseVariables(appVariablesSchema, variables);
  return {
    appVersion,
    userAgent: `Haulbook/${appVersion}`,
    defaultCatalogUrl: values.CATALOG_URL ?? null,
    retailer: parseRetailerSettings(variables),
    plusProductId: values.PLUS_PRODUCT_ID,
    termsUrl: values.TERMS_URL ?? STANDARD_TERMS_URLS[store],
    manageSubscriptionUrl:
      store === 'appStore'
        ? 'https://apps.apple.com/account/subscriptions'
        : `https://play.google.com/store/account/subscriptions?sku=${values.PLUS_PRODUCT_ID}&package=${APP_ID}`,
  };
}
