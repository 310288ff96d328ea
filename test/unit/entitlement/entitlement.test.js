import { millisecondsInDay } from 'date-fns/constants';
import { describeEntitlement } from '../../../src/libs/entitlementText';
import { buildReceipt } from '../../support/builders';
import { registerCleanup } from '../../support/cleanup';
import { createTestApp, restartServices } from '../../support/testApp';

async function createAppInPreview() {
  const app = await createTestApp();
  await app.services.archive.appendReceipts([buildReceipt()]);
  return app;
}

async function createSubscribedApp({ remainingDayCount, willRenew }) {
  const { device, services } = await createTestApp();
  const expiresAt =
    device.clock.getTime() + remainingDayCount * millisecondsInDay;
  registerCleanup(services.entitlement.startWatching());
  device.billing.store.setState({
    subscription: { status: 'active', expiresAt, willRenew },
  });
  return { device, services, expiresAt };
}

async function getStatus(services) {
  return (await services.entitlement.getEntitlement()).status;
}

describe('preview', () => {
  test('a fresh install has no entitlement', async () => {
    const { services } = await createTestApp();

    expect(await getStatus(services)).toBe('none');
  });

  test('the first receipt starts a 28-day preview', async () => {
    const { device, services } = await createAppInPreview();

    expect(await services.entitlement.getEntitlement()).toMatchObject({
      status: 'preview',
      previewEndsAt: device.clock.getTime() + 28 * millisecondsInDay,
    });
  });

  test.each([
    [28 * millisecondsInDay - 1, 'preview'],
    [28 * millisecondsInDay, 'expired'],
  ])('after %d ms the status is %s', async (elapsedMs, expectedStatus) => {
    const { device, services } = await createAppInPreview();

    device.clock.advanceTime(elapsedMs);

    expect(await getStatus(services)).toBe(expectedStatus);
  });

  test('a receipt added after expiry starts no second preview', async () => {
    const { device, services } = await createAppInPreview();
    device.clock.advanceTime(40 * millisecondsInDay);

    await services.archive.appendReceipts([buildReceipt()]);

    expect(await getStatus(services)).toBe('expired');
  });

  test('setting the clock back does not revive an ended preview', async () => {
    const { device, services } = await createAppInPreview();
    device.clock.advanceTime(29 * millisecondsInDay);
    await services.entitlement.getEntitlement();

    device.clock.advanceTime(-20 * millisecondsInDay);

    expect(await getStatus(await restartServices(device))).toBe('expired');
  });

  test.each([
    ['2027-01-07', 'Plus preview: 28 days left'],
    ['2027-02-03', 'Plus preview: 1 day left'],
    ['2027-02-04', 'Plus preview: ends today'],
  ])('on %s the title is "%s"', async (today, expectedTitle) => {
    const { services } = await createAppInPreview();

    const entitlement = await services.entitlement.getEntitlement();

    expect(describeEntitlement(entitlement, today).title).toBe(expectedTitle);
  });
});

describe('subscription', () => {
  test('stays active after a restart without contact to the store', async () => {
    const { device, services } = await createSubscribedApp({
      remainingDayCount: 30,
      willRenew: true,
    });
    await services.entitlement.getEntitlement();

    expect(await getStatus(await restartServices(device))).toBe('active');
  });

  test('a cancelled subscription has a known end', async () => {
    const { services, expiresAt } = await createSubscribedApp({
      remainingDayCount: 30,
      willRenew: false,
    });

    expect((await services.entitlement.getEntitlement()).plusEndsAt).toBe(
      expiresAt,
    );
  });

  test('a cancelled subscription does not shorten a longer preview', async () => {
    const { services } = await createSubscribedApp({
      remainingDayCount: 7,
      willRenew: false,
    });
    await services.archive.appendReceipts([buildReceipt()]);

    const entitlement = await services.entitlement.getEntitlement();

    expect(entitlement.plusEndsAt).toBe(entitlement.previewEndsAt);
  });

  test.each([
    { willRenew: false, remainingDayCount: -1, expectedStatus: 'expired' },
    { willRenew: true, remainingDayCount: -15, expectedStatus: 'active' },
    { willRenew: true, remainingDayCount: -16, expectedStatus: 'expired' },
  ])(
    'is $expectedStatus with willRenew $willRenew and $remainingDayCount days remaining',
    async ({ expectedStatus, ...subscription }) => {
      const { services } = await createSubscribedApp(subscription);

      expect(await getStatus(services)).toBe(expectedStatus);
    },
  );
});

test('locked data is not loaded for a free user', async () => {
  const { services } = await createTestApp({ status: 'expired' });
  const load = jest.fn();

  expect(await services.entitlement.loadIfPlus(load)).toEqual({
    isLocked: true,
  });
  expect(load).not.toHaveBeenCalled();
});
