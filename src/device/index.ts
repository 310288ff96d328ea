import type { Device } from '../types/device';
import { appLifecycle } from './appLifecycle';
import { backgroundTask } from './backgroundTask';
import NativeBilling from './billing/NativeBilling';
import { createBilling } from './billing/createBilling';
import { createBrightness } from './brightness/createBrightness';
import { display } from './brightness/display';
import { loadBuildSettings } from './buildSettings/loadBuildSettings';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { createFiles } from './files';
import { ids } from './ids';
import { createIncomingFiles } from './incomingFiles';
import { links } from './links';
import { createNotifications } from './notifications';
import { createPdfText } from './pdf';
import { secureStore } from './secureStore';
import { shareSheet } from './shareSheet';
import { signIn } from './signIn';
import { splashScreen } from './splashScreen';
import { sqlite } from './sqlite';
import { systemUi } from './systemUi';

/** Call once, at the top level of an entry file: a background launch mounts no view. */
export function createDevice(): Device {
  const { plusProductId, ...buildSettings } = loadBuildSettings();
  return {
    appLifecycle,
    backgroundTask,
    billing: createBilling({
      appLifecycle,
      productId: plusProductId,
      store: NativeBilling,
    }),
    brightness: createBrightness(display),
    buildSettings,
    camera,
    clock: { getTime: Date.now },
    connectivity: createConnectivity(),
    files: createFiles(),
    ids,
    incomingFiles: createIncomingFiles(),
    links,
    notifications: createNotifications(),
    pdfText: createPdfText(),
    secureStore,
    shareSheet,
    signIn,
    splashScreen,
    sqlite,
    systemUi,
  };
}
