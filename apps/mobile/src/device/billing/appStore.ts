import {
  getAvailablePurchases,
  isEligibleForIntroOfferIOS,
  type Purchase,
  type PurchaseIOS,
} from 'expo-iap';

import {
  fetchSubscription,
  NO_ENTITLEMENT,
  PRODUCT_ID,
  TRIAL_DURATION_MS,
  type Store,
} from './store';

// A trial that spans a daylight saving change can last an hour longer.
const MAX_TRIAL_DURATION_MS = TRIAL_DURATION_MS + 60 * 60 * 1000;

type SubscriptionPeriod = PurchaseIOS & { expirationDateIOS: number };

function isSubscriptionPeriod(
  purchase: Purchase
): purchase is SubscriptionPeriod {
  return (
    purchase.productId === PRODUCT_ID &&
    'expirationDateIOS' in purchase &&
    typeof purchase.expirationDateIOS === 'number'
  );
}

function isFreeTrial(period: SubscriptionPeriod): boolean {
  // StoreKit names the offer from iOS 17.2 on.
  return period.offerIOS
    ? period.offerIOS.paymentMode === 'free-trial'
    : period.id === period.originalTransactionIdentifierIOS &&
        period.expirationDateIOS - period.transactionDate <=
          MAX_TRIAL_DURATION_MS;
}

export const appStore: Store = {
  async getEntitlement() {
    const purchases = await getAvailablePurchases({
      onlyIncludeActiveItemsIOS: false,
    });
    const [period] = purchases
      .filter(isSubscriptionPeriod)
      .sort((first, second) => second.transactionDate - first.transactionDate);
    if (!period) {
      return NO_ENTITLEMENT;
    }

    const expiresAt =
      period.revocationDateIOS ??
      Math.max(
        period.expirationDateIOS,
        period.renewalInfoIOS?.gracePeriodExpirationDate ?? 0
      );
    if (expiresAt <= Date.now()) {
      // Offline, StoreKit's history lacks the latest renewal. This request
      // then rejects, so that the cached entitlement applies.
      await fetchSubscription();
      return { status: 'expired', trialEndsAt: null, expiresAt };
    }
    return isFreeTrial(period) && Date.now() < period.expirationDateIOS
      ? { status: 'trial', trialEndsAt: period.expirationDateIOS, expiresAt }
      : { status: 'active', trialEndsAt: null, expiresAt };
  },

  async getOffer() {
    const product = await fetchSubscription();
    if (product?.platform !== 'ios' || !product.subscriptionGroupIdIOS) {
      throw new Error(`the App Store has no subscription "${PRODUCT_ID}"`);
    }
    return {
      displayPrice: product.displayPrice,
      billingPeriod:
        product.subscriptionPeriodUnitIOS === 'year' ? 'year' : 'month',
      hasFreeTrial:
        product.introductoryPricePaymentModeIOS === 'free-trial' &&
        (await isEligibleForIntroOfferIOS(product.subscriptionGroupIdIOS)),
    };
  },

  preparePurchase: async () => ({ apple: { sku: PRODUCT_ID } }),
};
