import type { StoreSubscription } from '../entitlement';
import type { Unsubscribe } from '../primitives';

export interface Plan {
  title: string;
  /** Formatted by the store in the user's currency. */
  displayPrice: string;
  periodUnit: 'day' | 'week' | 'month' | 'year';
  periodCount: number;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';
export type RestoreOutcome = 'restored' | 'nothingToRestore';

/**
 * Calls reject when the store is unreachable or refuses. `purchase` and
 * `restore` notify the listeners before they resolve.
 */
export interface Billing {
  getPlan(): Promise<Plan>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  /**
   * Reports the current subscription soon after subscribing, and each change.
   * Reports nothing while the store cannot be queried.
   */
  onEntitlementChange(
    listener: (subscription: StoreSubscription) => void,
  ): Unsubscribe;
}
