import type { Device } from '../types/device';
import { openServices } from '.';

async function runBackgroundRefresh(device: Device): Promise<void> {
  const { alerts, catalog, entitlement } = await openServices(device);
  try {
    await entitlement.refreshSubscription();
    // With no alert to deliver, a download would only cost data and battery.
    if (await alerts.hasWatchedProducts()) {
      await catalog.refreshCatalog();
    }
  } finally {
    await alerts.checkAlerts();
  }
}

/** Call it from the entry point: a background launch mounts no component. */
export function registerBackgroundRefresh(device: Device): void {
  device.backgroundTask.registerTask(() => runBackgroundRefresh(device));
}
