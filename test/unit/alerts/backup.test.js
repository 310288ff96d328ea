import { startWatchers } from '../../../src/services';
import { buildOffer } from '../../support/builders';
import { registerCleanup } from '../../support/cleanup';
import { createTestApp } from '../../support/testApp';
import {
  exportBackupJson,
  restoreBackupJson,
} from '../archive/support/archiveApp';
import { createAlertApp } from './support/alertApp';
import { waitUntilIdle } from './support/process';

/** Restores `app`'s backup on a running fresh install that has cached `offer`. */
async function restoreOnNewPhone(app, offer) {
  const json = await exportBackupJson(app);

  const { device, services } = await createTestApp({ status: 'active' });
  device.notifications.store.setState({ permission: 'granted' });
  registerCleanup(startWatchers(services));
  await services.catalog.storeOffers([offer]);
  await restoreBackupJson({ services }, json);
  await waitUntilIdle();
  return device.notifications.store.getState();
}

describe('after a restore on a new phone', () => {
  test('a shown alert is not repeated', async () => {
    const app = await createAlertApp();
    await app.storeOffers(buildOffer());
    const { postedIds } = await restoreOnNewPhone(app, buildOffer());
    expect(postedIds).toEqual([]);
  });

  test('a pending alert is shown', async () => {
    const app = await createAlertApp({ permission: 'denied' });
    await app.storeOffers(buildOffer());
    const { postedIds } = await restoreOnNewPhone(app, buildOffer());
    expect(postedIds).toHaveLength(1);
  });

  test('a scheduled alert is scheduled again', async () => {
    const offer = buildOffer({ validFrom: '2027-01-08' });
    const app = await createAlertApp();
    await app.storeOffers(offer);
    const { scheduled } = await restoreOnNewPhone(app, offer);
    expect(scheduled).toHaveLength(1);
  });
});
