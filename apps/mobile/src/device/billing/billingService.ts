import { applicationId } from 'expo-application';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
  initConnection,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { StoreEntitlement } from '../../models/entitlement';
import type {
  BillingService,
  PurchaseOutcome,
} from '../../services/billingService';
import { createEmitter } from '../../services/createEmitter';
import { ServiceError } from '../../services/serviceError';
import { getErrorCode } from '../getErrorCode';
import { appStore } from './appStore';
import { playStore } from './playStore';
import { PRODUCT_ID } from './store';

const store = Platform.OS === 'ios' ? appStore : playStore;

const OUTCOMES_BY_ERROR_CODE = new Map<unknown, PurchaseOutcome>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.AlreadyOwned, 'purchased'],
]);

async function purchaseSubscription(): Promise<PurchaseOutcome> {
  const request = await store.preparePurchase();
  try {
    const [purchase] = [
      await requestPurchase({ type: 'subs', request }),
    ].flat();
    if (!purchase) {
      return 'cancelled';
    }
    return purchase.purchaseState === 'purchased' ? 'purchased' : 'pending';
  } catch (error) {
    const outcome = OUTCOMES_BY_ERROR_CODE.get(getErrorCode(error));
    if (!outcome) {
      throw error;
    }
    return outcome;
  }
}

/** Creates the service, which connects to the store on its first call. */
export function createBillingService(): BillingService {
  const changes = createEmitter<StoreEntitlement>();
  let connection: Promise<boolean> | null = null;

  async function callStore<Result>(
    operation: () => Promise<Result>
  ): Promise<Result> {
    try {
      connection ??= initConnection();
      await connection;
      return await operation();
    } catch (error) {
      // Play drops the connection when it updates itself.
      connection = null;
      throw new ServiceError('storeUnavailable', String(error), {
        cause: error,
      });
    }
  }

  async function handlePurchaseUpdate(purchase: Purchase): Promise<void> {
    // StoreKit delivers a transaction at every launch until it is finished.
    if (Platform.OS === 'ios') {
      await finishTransaction({ purchase }).catch(console.error);
    }
    changes.emit(await callStore(store.getEntitlement));
  }

  purchaseUpdatedListener((purchase) => {
    handlePurchaseUpdate(purchase).catch(console.error);
  });

  return {
    getEntitlement: () => callStore(store.getEntitlement),
    getOffer: () => callStore(store.getOffer),
    startPurchase: () => callStore(purchaseSubscription),
    restore: () =>
      callStore(async () => {
        await restorePurchases();
        return store.getEntitlement();
      }),
    openSubscriptionSettings: () =>
      callStore(() =>
        deepLinkToSubscriptions({
          skuAndroid: PRODUCT_ID,
          packageNameAndroid: applicationId,
        })
      ),
    onChange: changes.subscribe,
  };
}
