import { createFakeAppLifecycle } from '../../../dev/fakes/system';
import { parseBillingPeriod } from '../../../src/device/billing/billingPeriod';
import { createBilling } from '../../../src/device/billing/createBilling';
import { createEmitter } from '../../../src/libs/emitter';
import { yieldToEventLoop } from '../../../src/libs/scheduling';

const PRODUCT_ID = 'app.haulbook.plus';
const NONE = { status: 'none', willRenew: false };
const ACTIVE = { status: 'active', expiresAt: 5000, willRenew: true };
const STORE_ERROR = new Error('Store unreachable');

/** A Billing over a fake native module, with the first report already delivered. */
async function createSubscribedBilling() {
  const purchaseEvents = createEmitter();
  const store = {
    getProduct: jest.fn(),
    purchaseProduct: jest.fn().mockResolvedValue({ outcome: 'purchased' }),
    getSubscription: jest.fn().mockResolvedValue(NONE),
    finishPurchases: jest.fn().mockResolvedValue(),
    syncPurchases: jest.fn().mockResolvedValue(),
    observePurchases: jest.fn(),
    onPurchasesChange: listener => ({
      remove: purchaseEvents.subscribe(listener),
    }),
  };
  const appLifecycle = createFakeAppLifecycle();
  const billing = createBilling({ appLifecycle, productId: PRODUCT_ID, store });
  const reports = [];
  const unsubscribe = billing.onEntitlementChange(report =>
    reports.push(report),
  );
  await yieldToEventLoop();
  const [firstReport] = reports.splice(0);
  return {
    appLifecycle,
    billing,
    firstReport,
    purchaseEvents,
    reports,
    store,
    unsubscribe,
  };
}

describe('onEntitlementChange', () => {
  test('reports the subscription at once, with null for a missing expiry', async () => {
    const { firstReport } = await createSubscribedBilling();
    expect(firstReport).toEqual({ ...NONE, expiresAt: null });
  });

  test('does not sync, which would prompt for the store password', async () => {
    const { store } = await createSubscribedBilling();
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  test('reports a purchase that the store announces', async () => {
    const { purchaseEvents, reports, store } = await createSubscribedBilling();
    store.getSubscription.mockResolvedValue(ACTIVE);
    purchaseEvents.emit();
    await yieldToEventLoop();
    expect(reports).toEqual([ACTIVE]);
  });

  test('reports again on a return to the foreground', async () => {
    const { appLifecycle, reports, store } = await createSubscribedBilling();
    store.getSubscription.mockResolvedValue(ACTIVE);
    appLifecycle.emitState('background');
    appLifecycle.emitState('foreground');
    await yieldToEventLoop();
    expect(reports).toEqual([ACTIVE]);
  });

  test('reports nothing while the store cannot be queried', async () => {
    const { appLifecycle, reports, store } = await createSubscribedBilling();
    store.getSubscription.mockRejectedValue(STORE_ERROR);
    appLifecycle.emitState('foreground');
    await yieldToEventLoop();
    expect(reports).toEqual([]);
  });

  test('a slow query cannot overwrite a later purchase', async () => {
    const { appLifecycle, billing, reports, store } =
      await createSubscribedBilling();
    let resolveSlowQuery;
    store.getSubscription
      .mockReturnValueOnce(new Promise(resolve => (resolveSlowQuery = resolve)))
      .mockResolvedValue(ACTIVE);

    appLifecycle.emitState('foreground');
    const purchase = billing.purchase();
    await yieldToEventLoop();
    resolveSlowQuery(NONE);
    await purchase;

    expect(reports.map(report => report.status)).toEqual(['none', 'active']);
  });

  test('stops querying after unsubscribing', async () => {
    const { appLifecycle, purchaseEvents, store, unsubscribe } =
      await createSubscribedBilling();
    store.getSubscription.mockClear();
    unsubscribe();
    appLifecycle.emitState('foreground');
    purchaseEvents.emit();
    await yieldToEventLoop();
    expect(store.getSubscription).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  test('reports the subscription before it resolves', async () => {
    const { billing, reports, store } = await createSubscribedBilling();
    store.getSubscription.mockResolvedValue(ACTIVE);
    expect(await billing.purchase()).toBe('purchased');
    expect(reports).toEqual([ACTIVE]);
  });

  test('finishes the purchase only after reporting it', async () => {
    const { billing, reports, store } = await createSubscribedBilling();
    store.getSubscription.mockResolvedValue(ACTIVE);
    store.finishPurchases.mockImplementation(async () =>
      reports.push('finish'),
    );
    await billing.purchase();
    expect(reports).toEqual([ACTIVE, 'finish']);
  });

  test('succeeds when finishing fails', async () => {
    const { billing, store } = await createSubscribedBilling();
    store.getSubscription.mockResolvedValue(ACTIVE);
    store.finishPurchases.mockRejectedValue(STORE_ERROR);
    expect(await billing.purchase()).toBe('purchased');
  });

  test.each(['pending', 'cancelled'])(
    'grants nothing when it is %s',
    async outcome => {
      const { billing, reports, store } = await createSubscribedBilling();
      store.purchaseProduct.mockResolvedValue({ outcome });
      expect(await billing.purchase()).toBe(outcome);
      expect(reports).toEqual([]);
    },
  );

  test('is pending when the query after the payment fails', async () => {
    const { billing, store } = await createSubscribedBilling();
    store.getSubscription.mockRejectedValue(STORE_ERROR);
    expect(await billing.purchase()).toBe('pending');
  });

  test('rejects when the store refuses', async () => {
    const { billing, store } = await createSubscribedBilling();
    store.purchaseProduct.mockRejectedValue(STORE_ERROR);
    await expect(billing.purchase()).rejects.toBe(STORE_ERROR);
  });
});

describe('restore', () => {
  test('reports a subscription that syncing brings in', async () => {
    const { billing, reports, store } = await createSubscribedBilling();
    store.syncPurchases.mockImplementation(async () => {
      store.getSubscription.mockResolvedValue(ACTIVE);
    });
    expect(await billing.restore()).toBe('restored');
    expect(reports).toEqual([ACTIVE]);
  });

  test('finds nothing to restore in an expired subscription', async () => {
    const { billing, store } = await createSubscribedBilling();
    store.getSubscription.mockResolvedValue({ ...NONE, status: 'expired' });
    expect(await billing.restore()).toBe('nothingToRestore');
  });

  test('rejects when the store cannot be queried', async () => {
    const { billing, store } = await createSubscribedBilling();
    store.getSubscription.mockRejectedValue(STORE_ERROR);
    await expect(billing.restore()).rejects.toBe(STORE_ERROR);
  });
});

describe('getPlan', () => {
  test("returns the store's title, price and period", async () => {
    const { billing, store } = await createSubscribedBilling();
    store.getProduct.mockResolvedValue({
      title: 'Plus',
      displayPrice: '4,99 €',
      billingPeriod: 'P3M',
    });
    expect(await billing.getPlan()).toEqual({
      title: 'Plus',
      displayPrice: '4,99 €',
      periodCount: 3,
      periodUnit: 'month',
    });
  });

  test.each(['', 'P1Y6M', 'PT5M'])(
    'rejects the billing period "%s"',
    period => {
      expect(() => parseBillingPeriod(period)).toThrow(
        'Unsupported billingPeriod',
      );
    },
  );
});
