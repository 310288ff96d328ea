import { v7 as createUuid } from 'uuid';
import packageJson from '../../package.json';
import type { BuildSettings } from '../../src/types/device/buildSettings';
import { createFakeBilling } from './billing';
import { createFakeCamera } from './camera';
import type { FakeClock } from './clock';
import {
  createFakeFiles,
  createFakeIncomingFiles,
  createFakeShareSheet,
} from './files';
import { createFakeNotifications } from './notifications';
import { createFakeSecureStore } from './secureStore';
import {
  createFakeAppLifecycle,
  createFakeBackgroundTask,
  createFakeBrightness,
  createFakeConnectivity,
  createFakeLinks,
  createFakeSystemUi,
} from './system';

const DEFAULT_BUILD_SETTINGS: BuildSettings = {
  appVersion: packageJson.version,
  userAgent: `Haulbook/${packageJson.version}`,
  defaultCatalogUrl: null,
  retailer: null,
  termsUrl: 'https://example.com/terms',
  manageSubscriptionUrl: 'https://example.com/subscriptions',
};

/** The part of a Device that is identical in Node and in the browser. */
export function createFakes(
  clock: FakeClock,
  buildSettings: Partial<BuildSettings>,
) {
  const files = createFakeFiles();
  return {
    appLifecycle: createFakeAppLifecycle(),
    backgroundTask: createFakeBackgroundTask(),
    billing: createFakeBilling(),
    brightness: createFakeBrightness(),
    buildSettings: { ...DEFAULT_BUILD_SETTINGS, ...buildSettings },
    camera: createFakeCamera(),
    clock,
    connectivity: createFakeConnectivity(),
    files,
    ids: { createUuid: () => createUuid() },
    incomingFiles: createFakeIncomingFiles(),
    links: createFakeLinks(),
    notifications: createFakeNotifications(clock),
    secureStore: createFakeSecureStore(),
    shareSheet: createFakeShareSheet(files),
    splashScreen: { hideSplashScreen: async () => {} },
    systemUi: createFakeSystemUi(),
  };
}
