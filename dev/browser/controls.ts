import { openServices } from '../../src/services';
import type { EntitlementStatus } from '../../src/types/entitlement';
import type { Timestamp } from '../../src/types/primitives';
import { setEntitlementStatus } from '../fakes/entitlementStatus';
import type { BrowserDevice } from './device';

export type DevControls = ReturnType<typeof createDevControls>;

declare global {
  interface Window {
    devControls: DevControls;
  }
}

/** What the panel and the end-to-end tests use to drive the fakes. */
export function createDevControls(
  device: BrowserDevice,
  retailerOrigin: string,
) {
  const getServices = () => openServices(device);

  /** Sends `body` as JSON to one of the fake retailer's `/control` routes. */
  function configureRetailer(path: string, body: object) {
    return fetch(`${retailerOrigin}/control/${path}`, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
  }

  /** Runs `change` with the app in the background, as a system setting changes. */
  function changeInBackground(change: () => void) {
    device.appLifecycle.emitState('background');
    change();
    device.appLifecycle.emitState('foreground');
  }

  return {
    device,
    retailerOrigin,
    getServices,
    configureRetailer,
    changeInBackground,
    setTime: (time: Timestamp | string) =>
      changeInBackground(() => device.clock.setTime(time)),
    setStatus: async (status: EntitlementStatus) =>
      setEntitlementStatus(device, await getServices(), status),
  };
}
