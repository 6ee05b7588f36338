import type { StoreEntitlement } from '../models/entitlement';
import type { Subscribe } from './events';

export interface SubscriptionOffer {
  /** The recurring price as the store formats it, such as `$2.99`. */
  displayPrice: string;
  billingPeriod: 'month' | 'year';
  hasFreeTrial: boolean;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** Wraps the store. Rejects with `ServiceError` code `storeUnavailable`. */
export interface BillingService {
  /** Reports an ended subscription as `none` on Google Play. */
  getEntitlement(): Promise<StoreEntitlement>;
  getOffer(): Promise<SubscriptionOffer>;
  startPurchase(): Promise<PurchaseOutcome>;
  restore(): Promise<StoreEntitlement>;
  openSubscriptionSettings(): Promise<void>;
  onChange: Subscribe<StoreEntitlement>;
}
