import { setEntitlementStatus } from '../../dev/fakes/entitlementStatus';
import { createNodeDevice } from '../../dev/node/device';
import { openServices } from '../../src/services';
import { DEFAULT_NOW } from './builders';

export function createTestDevice({ now = DEFAULT_NOW, buildSettings } = {}) {
  const device = createNodeDevice(globalThis.esmLoaders, buildSettings);
  device.clock.setTime(now);
  return device;
}

/** A fresh install: the real services over real SQLite, with fake platform APIs. */
export async function createTestApp({
  now,
  status,
  device = createTestDevice({ now }),
} = {}) {
  const services = await openServices(device);
  if (status) {
    await setEntitlementStatus(device, services, status);
  }
  return { device, services };
}

/** Opens new services over the same stored data, as after a process restart. */
export function restartServices(device) {
  return openServices({ ...device });
}
