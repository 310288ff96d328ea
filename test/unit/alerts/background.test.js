import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { createSubscription } from '../../../dev/fakes/billing';
import { upsertSubscription } from '../../../src/database/entitlement';
import { registerBackgroundRefresh } from '../../../src/services/backgroundRefresh';
import { buildOffer } from '../../support/builders';
import { registerCleanup } from '../../support/cleanup';
import { createTestAppWithRetailer } from '../../support/retailer';
import { createAlertApp, PRODUCT } from './support/alertApp';

/** No watchers run, as with the app closed. */
async function createClosedApp() {
  const app = await createTestAppWithRetailer({ status: 'active' });
  app.retailer.catalog.updateConfig({ offers: [buildOffer()] });
  await app.services.saved.saveProduct(PRODUCT);
  registerBackgroundRefresh(app.device);
  return {
    ...app,
    runTask: app.device.backgroundTask.runTask,
    countPosts: () =>
      app.device.notifications.store.getState().postedIds.length,
  };
}

describe('the background task', () => {
  test('fetches the catalog and posts the alert', async () => {
    const app = await createClosedApp();
    await app.runTask();
    expect(app.countPosts()).toBe(1);
  });

  test('posts one alert for an offer listed in two channels', async () => {
    const app = await createClosedApp();
    app.retailer.catalog.updateConfig({
      offers: [buildOffer(), buildOffer({ channels: ['online'] })],
    });
    await app.runTask();
    expect(app.countPosts()).toBe(1);
  });

  test('makes one request per six hours', async () => {
    const app = await createClosedApp();
    const requestCounts = [];
    for (const hourCount of [0, 5, 1]) {
      app.device.clock.advanceTime(hourCount * millisecondsInHour);
      await app.runTask();
      requestCounts.push(app.retailer.catalog.requests.length);
    }
    expect(requestCounts).toEqual([1, 1, 2]);
  });

  test('makes no request while every alert is off', async () => {
    const app = await createClosedApp();
    await app.services.saved.setAlertsOn(PRODUCT.itemNumber, false);
    await app.runTask();
    expect(app.retailer.catalog.requests).toEqual([]);
  });

  test('checks the cached offers when the request fails', async () => {
    const app = await createClosedApp();
    await app.services.catalog.storeOffers([buildOffer()]);
    app.retailer.catalog.updateConfig({ behavior: 'serverError' });
    await app.runTask();
    expect(app.countPosts()).toBe(1);
  });
});

describe('when the subscription changes while the app is closed', () => {
  async function createAppWithDueAlert(status) {
    const app = await createAlertApp({ status });
    app.stopWatchers();
    await app.storeOffers(buildOffer());
    registerBackgroundRefresh(app.device);
    return { ...app, runTask: app.device.backgroundTask.runTask };
  }

  test('alerts continue after a renewal', async () => {
    const app = await createAppWithDueAlert('active');
    await upsertSubscription(app.services.database, {
      ...createSubscription('active'),
      expiresAt: app.device.clock.getTime() - 30 * millisecondsInDay,
    });
    await app.runTask();
    expect(app.countPosts()).toBe(1);
  });

  test('alerts stop after an expiry', async () => {
    const app = await createAppWithDueAlert('active');
    app.device.billing.store.setState({
      subscription: createSubscription('expired'),
    });
    await app.runTask();
    expect(app.countPosts()).toBe(0);
  });

  test('the stored subscription applies if the store is unreachable', async () => {
    const app = await createAppWithDueAlert('active');
    app.device.billing.store.setState({
      behavior: 'unreachable',
      subscription: createSubscription('expired'),
    });
    jest.useFakeTimers();
    registerCleanup(jest.useRealTimers);
    await Promise.all([app.runTask(), jest.runAllTimersAsync()]);
    expect(app.countPosts()).toBe(1);
  });

  test('the store is not queried for a member who never subscribed', async () => {
    const app = await createAppWithDueAlert('preview');
    const subscribe = jest.spyOn(app.device.billing, 'onEntitlementChange');
    await app.runTask();
    expect(subscribe).not.toHaveBeenCalled();
  });
});
