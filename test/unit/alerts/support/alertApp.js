import { startWatchers } from '../../../../src/services';
import { registerCleanup } from '../../../support/cleanup';
import { createTestApp } from '../../../support/testApp';
import { waitUntilIdle } from './process';

export const PRODUCT = { itemNumber: '123456', name: 'PAPER TOWEL' };

/** A running app in which PRODUCT is saved with alerts on. */
export async function createAlertApp({
  now,
  status = 'active',
  permission = 'granted',
} = {}) {
  const { device, services } = await createTestApp({ now, status });
  const { store, deliverDueNotifications } = device.notifications;
  store.setState({ permission });
  const stopWatchers = startWatchers(services);
  registerCleanup(stopWatchers);
  await services.saved.saveProduct(PRODUCT);
  await waitUntilIdle();

  return {
    device,
    services,
    stopWatchers,
    getDisplayed: () => store.getState().displayed,
    getScheduled: () => store.getState().scheduled,
    countPosts: () => store.getState().postedIds.length,
    async listStatuses() {
      const history = await services.alerts.getHistory();
      return history.value.map(entry => entry.status);
    },
    async storeOffers(...offers) {
      await services.catalog.storeOffers(offers);
      await waitUntilIdle();
    },
    /** Changes the time without opening the app. */
    setTime(time) {
      device.clock.setTime(time);
      deliverDueNotifications();
    },
    async returnToApp() {
      device.appLifecycle.emitState('foreground');
      await waitUntilIdle();
    },
  };
}
