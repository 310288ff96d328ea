import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type Product = {
  title: string;
  displayPrice: string;
  /** An ISO 8601 duration with one unit, such as "P1Y". */
  billingPeriod: string;
};

type PurchaseResult = { outcome: 'purchased' | 'pending' | 'cancelled' };

type Subscription = {
  status: 'none' | 'active' | 'expired';
  expiresAt?: number;
  willRenew: boolean;
};

/** StoreKit 2 on iOS, Play Billing on Android. Calls reject when the store fails. */
export interface Spec extends TurboModule {
  getProduct(productId: string): Promise<Product>;
  purchaseProduct(productId: string): Promise<PurchaseResult>;
  /** Only a verified, completed purchase counts as active. */
  getSubscription(productId: string): Promise<Subscription>;
  /** Confirms delivery. Google Play refunds a purchase that lacks it after three days. */
  finishPurchases(productId: string): Promise<void>;
  /** May prompt for the store password, so call it only on the user's request. */
  syncPurchases(): Promise<void>;
  /** Starts `onPurchasesChange` events. Idempotent. */
  observePurchases(): void;
  /** A renewal, refund, approval or purchase happened outside `purchaseProduct`. */
  readonly onPurchasesChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
