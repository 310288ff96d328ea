import { getRetailerBuildSettings } from '../../dev/retailer/buildSettings';
import { startRetailerServer } from '../../dev/retailer/server';
import { registerCleanup } from './cleanup';
import { createTestApp, createTestDevice } from './testApp';

/** `createTestApp`, pointed at a fake retailer on loopback that shares its clock. */
export async function createTestAppWithRetailer({ now, status } = {}) {
  const device = createTestDevice({ now });
  const retailer = await startRetailerServer({
    loaders: globalThis.esmLoaders,
    clock: device.clock,
  });
  registerCleanup(retailer.stopServer);
  Object.assign(
    device.buildSettings,
    getRetailerBuildSettings(retailer.origin),
  );
  return { ...(await createTestApp({ device, status })), retailer };
}
