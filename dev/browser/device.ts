import type { StoreApi } from 'zustand';
import type { Device } from '../../src/types/device';
import { createFakes } from '../fakes';
import { createFakeClock } from '../fakes/clock';
import { getRetailerBuildSettings } from '../retailer/buildSettings';
import { downloadSharedFiles, pickBrowserFiles } from './files';
import { createBrowserPdfText } from './pdfText';
import { BROWSER_REDIRECT_URL, createBrowserSignIn } from './signIn';
import { browserSqlite } from './sqlite';

/** Keeps a fake's state across reloads, as a phone keeps it across launches. */
function persistStore<State>(name: string, store: StoreApi<State>) {
  const key = `haulbook.dev.${name}`;
  store.setState(JSON.parse(localStorage.getItem(key) ?? '{}'));
  store.subscribe(state => localStorage.setItem(key, JSON.stringify(state)));
}

export type BrowserDevice = ReturnType<typeof createBrowserDevice>;

export function createBrowserDevice(retailerOrigin: string) {
  const fakes = createFakes(createFakeClock(Date.now), {
    ...getRetailerBuildSettings(retailerOrigin, BROWSER_REDIRECT_URL),
    userAgent: null,
  });
  persistStore('billing', fakes.billing.store);
  persistStore('camera', fakes.camera.store);
  persistStore('clock', fakes.clock.store);
  persistStore('connectivity', fakes.connectivity.store);
  persistStore('notifications', fakes.notifications.store);
  persistStore('secureStore', fakes.secureStore.store);

  window.addEventListener('online', () => fakes.connectivity.setOnline(true));
  window.addEventListener('offline', () => fakes.connectivity.setOnline(false));
  downloadSharedFiles(fakes.shareSheet);

  return {
    ...fakes,
    files: { ...fakes.files, pickFiles: () => pickBrowserFiles(fakes.files) },
    pdfText: createBrowserPdfText(),
    signIn: createBrowserSignIn(),
    sqlite: browserSqlite,
  } satisfies Device;
}
