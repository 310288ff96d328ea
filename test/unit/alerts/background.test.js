import { millisecondsInHour } from 'date-fns/constants';
import { registerBackgroundRefresh } from '../../../src/services/backgroundRefresh';
import { buildOffer } from '../../support/builders';
import { createTestAppWithRetailer } from '../../support/retailer';
import { PRODUCT } from './support/alertApp';

/** No watchers run, as with the app closed. */
async function createClosedApp() {
  const app = await createTestAppWithRetailer({ status: 'active' });
  app.retailer.catalog.configure({ offers: [buildOffer()] });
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
    app.retailer.catalog.configure({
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
    app.retailer.catalog.configure({ behavior: 'serverError' });
    await app.runTask();
    expect(app.countPosts()).toBe(1);
  });
});
