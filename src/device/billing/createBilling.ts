import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { createEmitter } from '../../libs/emitter';
import type { Billing } from '../../types/device/billing';
import type { AppLifecycle } from '../../types/device/system';
import type { StoreSubscription } from '../../types/entitlement';
import type { Spec } from './NativeBilling';
import { parseBillingPeriod } from './billingPeriod';

interface Dependencies {
  appLifecycle: AppLifecycle;
  productId: string;
  store: Spec;
}

export function createBilling({
  appLifecycle,
  productId,
  store,
}: Dependencies): Billing {
  const changes = createEmitter<StoreSubscription>();
  const queryMutex = new Mutex();

  /** Queries run one at a time, so that a stale result never follows a newer one. */
  function reportSubscription(): Promise<StoreSubscription> {
    return queryMutex.runExclusive(async () => {
      const result = await store.getSubscription(productId);
      const subscription = { ...result, expiresAt: result.expiresAt ?? null };
      changes.emit(subscription);
      // A failure leaves the purchase unfinished, and the next report retries it.
      store.finishPurchases(productId).catch(noop);
      return subscription;
    });
  }

  /** The last known entitlement stays in force while the store cannot be queried. */
  function reportSubscriptionIfReachable(): Promise<StoreSubscription | null> {
    return reportSubscription().catch(() => null);
  }

  return {
    async getPlan() {
      const { billingPeriod, ...product } = await store.getProduct(productId);
      return { ...product, ...parseBillingPeriod(billingPeriod) };
    },

    async purchase() {
      const { outcome } = await store.purchaseProduct(productId);
      if (outcome !== 'purchased') {
        return outcome;
      }
      // The user has paid, so a query that fails or lags must not reject.
      const subscription = await reportSubscriptionIfReachable();
      return subscription?.status === 'active' ? 'purchased' : 'pending';
    },

    async restore() {
      await store.syncPurchases();
      const { status } = await reportSubscription();
      return status === 'active' ? 'restored' : 'nothingToRestore';
    },

    onEntitlementChange(listener) {
      const unsubscribeFromChanges = changes.subscribe(listener);
      const unsubscribeFromLifecycle = appLifecycle.onStateChange(state => {
        if (state === 'foreground') {
          reportSubscriptionIfReachable();
        }
      });
      const purchaseEvents = store.onPurchasesChange(() => {
        reportSubscriptionIfReachable();
      });
      store.observePurchases();
      reportSubscriptionIfReachable();

      return () => {
        unsubscribeFromChanges();
        unsubscribeFromLifecycle();
        purchaseEvents.remove();
      };
    },
  };
}
