import { format } from 'date-fns/format';
import { range } from 'es-toolkit';
import { setEntitlementStatus } from '../../../dev/fakes/entitlementStatus';
import { MAX_TRIGGER_COUNT } from '../../../src/libs/alerts/planner';
import { buildOffer } from '../../support/builders';
import { createAlertApp } from './support/alertApp';
import { waitUntilIdle } from './support/process';

const UPCOMING_OFFER = buildOffer({ validFrom: '2027-01-11' });

function listFireTimes(app) {
  return app.getScheduled().map(({ fireAt }) => format(fireAt, 'MM-dd HH:mm'));
}

async function createAppWithTrigger() {
  const app = await createAlertApp();
  await app.storeOffers(UPCOMING_OFFER);
  return app;
}

describe('quiet hours', () => {
  test.each([
    ['00:00', '01-07 08:00'],
    ['07:59', '01-07 08:00'],
    ['21:00', '01-08 08:00'],
    ['23:59', '01-08 08:00'],
  ])('an offer found at %s is scheduled for %s', async (time, expected) => {
    const app = await createAlertApp({ now: `2027-01-07T${time}` });
    await app.storeOffers(buildOffer());
    expect(app.countPosts()).toBe(0);
    expect(listFireTimes(app)).toEqual([expected]);
  });

  test.each(['08:00', '20:59'])(
    'an offer found at %s is shown immediately',
    async time => {
      const app = await createAlertApp({ now: `2027-01-07T${time}` });
      await app.storeOffers(buildOffer());
      expect(app.countPosts()).toBe(1);
    },
  );

  test('an offer that ends before morning gives no alert', async () => {
    const app = await createAlertApp({ now: '2027-01-31T22:00' });
    await app.storeOffers(buildOffer());
    expect(await app.listStatuses()).toEqual([]);
  });
});

describe('an offer that starts later', () => {
  test('is scheduled for the morning of its first day', async () => {
    expect(listFireTimes(await createAppWithTrigger())).toEqual([
      '01-11 08:00',
    ]);
  });

  test('is not scheduled past the end of the preview', async () => {
    const app = await createAlertApp({ status: 'preview' });
    await app.storeOffers(
      buildOffer({ id: 'a', validFrom: '2027-02-04', validTo: '2027-02-28' }),
      buildOffer({ id: 'b', validFrom: '2027-02-05', validTo: '2027-02-28' }),
    );
    expect(listFireTimes(app)).toEqual(['02-04 08:00']);
  });

  test('takes the trigger of a later one when the limit is reached', async () => {
    const app = await createAlertApp();
    const laterOffers = range(MAX_TRIGGER_COUNT).map(index =>
      buildOffer({ id: `later-${index}`, validFrom: '2027-01-20' }),
    );
    await app.storeOffers(...laterOffers);
    await app.storeOffers(...laterOffers, UPCOMING_OFFER);
    expect(listFireTimes(app)).toHaveLength(MAX_TRIGGER_COUNT);
    expect(listFireTimes(app)).toContain('01-11 08:00');
  });

  test('is shown by a later check if it got no trigger', async () => {
    const app = await createAlertApp();
    await app.storeOffers(
      ...range(70).map(index => ({ ...UPCOMING_OFFER, id: `offer-${index}` })),
    );
    app.setTime('2027-01-11T10:00');
    await app.returnToApp();
    expect(app.countPosts()).toBe(70);
    expect(app.getDisplayed()).toHaveLength(70);
  });
});

describe('a scheduled alert', () => {
  test.each([
    [
      'its switch is turned off',
      app => app.services.saved.setAlertsOn('123456', false),
    ],
    [
      'its product is removed',
      app => app.services.saved.removeProduct('123456'),
    ],
    ['its offer is withdrawn', app => app.storeOffers()],
    [
      'Plus ends',
      app => setEntitlementStatus(app.device, app.services, 'expired'),
    ],
  ])('is cancelled when %s', async (_, applyChange) => {
    const app = await createAppWithTrigger();
    await applyChange(app);
    await waitUntilIdle();
    expect(app.getScheduled()).toEqual([]);
  });

  test('follows a change of name', async () => {
    const app = await createAppWithTrigger();
    await app.services.saved.setCustomName('123456', 'Kitchen roll');
    await waitUntilIdle();
    expect(app.getScheduled()).toMatchObject([{ title: 'Kitchen roll' }]);
  });

  test('is logged as shown once its trigger has fired', async () => {
    const app = await createAppWithTrigger();
    app.setTime('2027-01-11T10:00');
    await app.returnToApp();
    expect(await app.listStatuses()).toEqual(['shown']);
    expect(app.countPosts()).toBe(1);
  });

  test('is not repeated when the clock is set back by days while it is displayed', async () => {
    const app = await createAppWithTrigger();
    app.setTime('2027-01-11T08:30');
    app.setTime('2027-01-07T12:00');
    await app.returnToApp();
    app.setTime('2027-01-11T08:30');
    expect(app.countPosts()).toBe(1);
  });

  test('is not repeated when the clock is set back by hours after it was dismissed', async () => {
    const app = await createAppWithTrigger();
    app.setTime('2027-01-11T08:30');
    app.device.notifications.store.setState({ displayed: [] });
    app.setTime('2027-01-11T05:30');
    await app.returnToApp();
    app.setTime('2027-01-11T08:30');
    expect(app.countPosts()).toBe(1);
  });

  test('is shown by the check, once, if its trigger is overdue', async () => {
    const app = await createAppWithTrigger();
    app.device.clock.setTime('2027-01-11T08:30');
    await app.returnToApp();
    expect(app.countPosts()).toBe(1);
    expect(app.getScheduled()).toEqual([]);
  });

  test('is scheduled again after a device transfer on the day before', async () => {
    const app = await createAppWithTrigger();
    app.setTime('2027-01-10T20:00');
    app.device.notifications.store.setState({ scheduled: [] });
    app.device.secureStore.store.setState({ secrets: {} });
    await app.returnToApp();
    expect(listFireTimes(app)).toEqual(['01-11 08:00']);
  });

  test('does not block other alerts if cancelling it fails', async () => {
    const app = await createAppWithTrigger();
    jest
      .spyOn(app.device.notifications, 'cancelScheduled')
      .mockRejectedValue(new Error('Injected failure'));
    await app.storeOffers(buildOffer({ id: 'current' }));
    expect(app.countPosts()).toBe(1);
  });

  test('is logged as shown if permission is denied while it is displayed', async () => {
    const app = await createAppWithTrigger();
    app.setTime('2027-01-11T10:00');
    app.device.notifications.store.setState({ permission: 'denied' });
    await app.returnToApp();
    expect(await app.listStatuses()).toEqual(['shown']);
  });

  test('is scheduled again if its trigger is lost days early', async () => {
    const app = await createAppWithTrigger();
    app.device.notifications.store.setState({ scheduled: [] });
    await app.returnToApp();
    expect(listFireTimes(app)).toEqual(['01-11 08:00']);
  });

  test('returns to pending if its trigger fired without permission', async () => {
    const app = await createAppWithTrigger();
    app.device.notifications.store.setState({ permission: 'denied' });
    app.setTime('2027-01-11T10:00');
    await app.returnToApp();
    expect(await app.listStatuses()).toEqual(['pending']);
  });
});
