import {
  fetchProducts,
  type ProductSubscription,
  type RequestSubscriptionPropsByPlatforms,
} from 'expo-iap';

import type { StoreEntitlement } from '../../models/entitlement';
import type { SubscriptionOffer } from '../../services/billingService';

export const PRODUCT_ID = 'tiledrop_pro';
export const TRIAL_DURATION_MS = 14 * 24 * 60 * 60 * 1000;

export const NO_ENTITLEMENT: StoreEntitlement = {
  status: 'none',
  trialEndsAt: null,
  expiresAt: null,
};

/** Lists what differs between the App Store and Google Play. */
export interface Store {
  getEntitlement(): Promise<StoreEntitlement>;
  getOffer(): Promise<SubscriptionOffer>;
  preparePurchase(): Promise<RequestSubscriptionPropsByPlatforms>;
}

/** Returns null if the store does not sell the subscription to this user. */
export async function fetchSubscription(): Promise<ProductSubscription | null> {
  const [product] =
    (await fetchProducts({ skus: [PRODUCT_ID], type: 'subs' })) ?? [];
  return product?.type === 'subs' ? product : null;
}
