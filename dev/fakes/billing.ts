import { createStore } from 'zustand/vanilla';
import type { Billing, Plan } from '../../src/types/device/billing';
import type { StoreSubscription } from '../../src/types/entitlement';

export const storeBehaviors = [
  'succeed',
  'cancel',
  'pending',
  'refuse',
  'unreachable',
  'stall',
] as const;

interface FakeBillingState {
  behavior: (typeof storeBehaviors)[number];
  subscription: StoreSubscription;
  /** Whether the store account owns a subscription that Restore can find. */
  hasRestorablePurchase: boolean;
}

const PLAN: Plan = {
  title: 'Haulbook Plus',
  displayPrice: '$19.99',
  periodUnit: 'year',
  periodCount: 1,
};

export function createSubscription(
  status: StoreSubscription['status'],
): StoreSubscription {
  return { status, expiresAt: null, willRenew: status === 'active' };
}

export type FakeBilling = ReturnType<typeof createFakeBilling>;

export function createFakeBilling() {
  const store = createStore<FakeBillingState>(() => ({
    behavior: 'succeed',
    subscription: createSubscription('none'),
    hasRestorablePurchase: false,
  }));

  function waitForStateChange() {
    return new Promise<void>(resolve => {
      const unsubscribe = store.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  /** A stalled call continues when the behavior changes. */
  async function connectToStore(): Promise<FakeBillingState> {
    while (store.getState().behavior === 'stall') {
      await waitForStateChange();
    }
    if (store.getState().behavior === 'unreachable') {
      throw new Error('Fake store is unreachable');
    }
    return store.getState();
  }

  function activateSubscription() {
    store.setState({ subscription: createSubscription('active') });
  }

  const billing: Billing = {
    async getPlan() {
      await connectToStore();
      return PLAN;
    },
    async purchase() {
      switch ((await connectToStore()).behavior) {
        case 'refuse':
          throw new Error('Fake store refused the purchase');
        case 'cancel':
          return 'cancelled';
        case 'pending':
          return 'pending';
        default:
          activateSubscription();
          return 'purchased';
      }
    },
    async restore() {
      const { behavior, hasRestorablePurchase } = await connectToStore();
      if (behavior === 'refuse') {
        throw new Error('Fake store refused the restore');
      }
      if (!hasRestorablePurchase) {
        return 'nothingToRestore';
      }
      activateSubscription();
      return 'restored';
    },
    onEntitlementChange(listener) {
      const { behavior, subscription } = store.getState();
      if (behavior !== 'unreachable') {
        listener(subscription);
      }
      return store.subscribe((state, previous) => {
        if (state.subscription !== previous.subscription) {
          listener(state.subscription);
        }
      });
    },
  };

  return { ...billing, store };
}
