import { setEntitlementStatus } from '../../../dev/fakes/entitlementStatus';
import { buildOffer } from '../../support/builders';
import { restartServices } from '../../support/testApp';
import { createAlertApp, PRODUCT } from './support/alertApp';
import { waitUntilIdle } from './support/process';

describe('the notification', () => {
  test('names the product, the deal and its last day', async () => {
    const app = await createAlertApp();
    await app.storeOffers(buildOffer());
    expect(app.getDisplayed()).toEqual([
      {
        id: 'deal:123456:offer-123456',
        itemNumber: '123456',
        title: 'Paper Towels, 12 rolls',
        body: '$11.99 through Jan 31',
      },
    ]);
  });

  test("uses the member's own name for the product", async () => {
    const app = await createAlertApp();
    await app.services.saved.setCustomName('123456', 'Kitchen roll');
    await app.storeOffers(buildOffer());
    expect(app.getDisplayed()).toMatchObject([{ title: 'Kitchen roll' }]);
  });

  test('states where a restricted offer applies', async () => {
    const app = await createAlertApp();
    await app.storeOffers(
      buildOffer({ channels: ['online'], region: 'Texas' }),
    );
    expect(app.getDisplayed()[0].body).toBe(
      '$11.99 through Jan 31 · Online only · Region: Texas',
    );
  });
});

describe('no alert is posted', () => {
  test('for a product that is not saved', async () => {
    const app = await createAlertApp();
    await app.storeOffers(buildOffer({ itemNumber: '1234567' }));
    expect(app.countPosts()).toBe(0);
  });

  test('with the switch off', async () => {
    const app = await createAlertApp();
    await app.services.saved.setAlertsOn('123456', false);
    await app.storeOffers(buildOffer());
    expect(app.countPosts()).toBe(0);
  });

  test('after Plus has expired', async () => {
    const app = await createAlertApp();
    await setEntitlementStatus(app.device, app.services, 'expired');
    await app.storeOffers(buildOffer());
    expect(app.countPosts()).toBe(0);
  });

  test('for an offer that has ended', async () => {
    const app = await createAlertApp();
    await app.storeOffers(buildOffer({ validTo: '2027-01-06' }));
    expect(app.countPosts()).toBe(0);
  });
});

describe('an alert is posted once', () => {
  test('across repeated refreshes', async () => {
    const app = await createAlertApp();
    await app.storeOffers(buildOffer());
    await app.storeOffers(buildOffer({ validTo: '2027-02-14' }));
    expect(app.countPosts()).toBe(1);
  });

  test('across a restart', async () => {
    const app = await createAlertApp();
    await app.storeOffers(buildOffer());
    await (await restartServices(app.device)).alerts.checkAlerts();
    expect(app.countPosts()).toBe(1);
  });

  test('across concurrent checks', async () => {
    const app = await createAlertApp();
    app.stopWatchers();
    await app.storeOffers(buildOffer());
    const { checkAlerts } = app.services.alerts;
    await Promise.all([checkAlerts(), checkAlerts(), checkAlerts()]);
    expect(app.countPosts()).toBe(1);
  });

  test('when its offer leaves the catalog and returns', async () => {
    const app = await createAlertApp();
    await app.storeOffers(buildOffer());
    await app.storeOffers();
    await app.storeOffers(buildOffer());
    expect(app.countPosts()).toBe(1);
  });

  test('when its product is removed and saved again', async () => {
    const app = await createAlertApp();
    await app.storeOffers(buildOffer());
    await app.services.saved.removeProduct('123456');
    await waitUntilIdle();
    await app.services.saved.saveProduct(PRODUCT);
    await waitUntilIdle();
    expect(app.countPosts()).toBe(1);
  });
});

test('a second offer for the same product gets its own alert', async () => {
  const app = await createAlertApp();
  await app.storeOffers(buildOffer());
  await app.storeOffers(buildOffer({ id: 'lower-price', offerPrice: 999 }));
  expect(app.getDisplayed()).toHaveLength(2);
});

test('turning the switch on alerts for a current offer', async () => {
  const app = await createAlertApp();
  await app.services.saved.setAlertsOn('123456', false);
  await app.storeOffers(buildOffer());
  await app.services.saved.setAlertsOn('123456', true);
  await waitUntilIdle();
  expect(app.countPosts()).toBe(1);
});

test('a shown alert is counted in usage', async () => {
  const app = await createAlertApp();
  await app.storeOffers(buildOffer());
  expect(await app.services.usage.listCounters()).toContainEqual({
    name: 'alertsShown',
    count: 1,
  });
});

describe('an alert that could not be shown', () => {
  test('stays pending while permission is denied', async () => {
    const app = await createAlertApp({ permission: 'denied' });
    await app.storeOffers(buildOffer());
    expect(await app.listStatuses()).toEqual(['pending']);
  });

  test('is shown on return from granting permission', async () => {
    const app = await createAlertApp({ permission: 'denied' });
    await app.storeOffers(buildOffer());
    app.device.notifications.store.setState({ permission: 'granted' });
    await app.returnToApp();
    expect(app.countPosts()).toBe(1);
  });

  test('does not block the others, and is retried by the next check', async () => {
    const app = await createAlertApp();
    jest
      .spyOn(app.device.notifications, 'showNotification')
      .mockRejectedValueOnce(new Error('Injected failure'));
    await app.storeOffers(buildOffer({ id: 'a' }), buildOffer({ id: 'b' }));
    expect(await app.listStatuses()).toEqual(['pending', 'shown']);

    await app.returnToApp();
    expect(await app.listStatuses()).toEqual(['shown', 'shown']);
    expect(app.countPosts()).toBe(2);
  });
});

test('after a crash between notifying and logging, the repost replaces the notification', async () => {
  const app = await createAlertApp();
  const { showNotification } = app.device.notifications;
  jest
    .spyOn(app.device.notifications, 'showNotification')
    .mockImplementationOnce(notification => {
      showNotification(notification);
      return new Promise(() => {});
    });
  await app.storeOffers(buildOffer());
  app.stopWatchers();

  await (await restartServices(app.device)).alerts.checkAlerts();

  expect(app.countPosts()).toBe(2);
  expect(app.getDisplayed()).toHaveLength(1);
  expect(await app.listStatuses()).toEqual(['shown']);
});
