import type {
  EntitlementStatus,
  StoreEntitlement,
} from '@tiledrop/mobile/src/models/entitlement';
import type { BillingService } from '@tiledrop/mobile/src/services/billingService';
import { ServiceError } from '@tiledrop/mobile/src/services/serviceError';

import { waitForDelay } from './delay';
import { type DeviceStore, observeField, recordLaunch } from './deviceState';

const DAY_MS = 24 * 60 * 60 * 1000;
const SLOW_RESPONSE_MS = 4000;
const REMAINING_DAYS = { trial: 14, active: 30, expired: -1 };

export const ENTITLEMENT_STATUSES: readonly EntitlementStatus[] = [
  'none',
  'trial',
  'active',
  'expired',
];

export const BILLING_MODES = ['normal', 'slow', 'failing'] as const;
export const PURCHASE_OUTCOMES = ['purchased', 'pending', 'cancelled'] as const;

interface FakeBillingService extends BillingService {
  /** Changes the store's state and notifies `onChange` listeners. */
  setStatus(status: EntitlementStatus): void;
}

export function createEntitlement(status: EntitlementStatus): StoreEntitlement {
  if (status === 'none') return { status, trialEndsAt: null, expiresAt: null };
  const expiresAt = Date.now() + REMAINING_DAYS[status] * DAY_MS;
  return {
    status,
    trialEndsAt: status === 'trial' ? expiresAt : null,
    expiresAt,
  };
}

export function createFakeBillingService(
  device: DeviceStore
): FakeBillingService {
  function isStoreReachable() {
    const { billingMode, isOnline } = device.getState();
    return isOnline && billingMode !== 'failing';
  }

  async function queryStore() {
    if (device.getState().billingMode === 'slow')
      await waitForDelay(SLOW_RESPONSE_MS);
    if (!isStoreReachable()) {
      throw new ServiceError('storeUnavailable', 'The store is unreachable');
    }
    return device.getState();
  }

  function setStatus(status: EntitlementStatus) {
    device.setState(({ hasUsedTrial }) => ({
      entitlement: createEntitlement(status),
      hasUsedTrial: hasUsedTrial || status !== 'none',
    }));
  }

  function isTrialAvailable() {
    const { hasUsedTrial, entitlement } = device.getState();
    return !hasUsedTrial && entitlement.status === 'none';
  }

  const getEntitlement = async () => (await queryStore()).entitlement;

  return {
    setStatus,
    getEntitlement,
    restore: getEntitlement,
    async getOffer() {
      await queryStore();
      return {
        displayPrice: '$2.99',
        billingPeriod: 'month',
        hasFreeTrial: isTrialAvailable(),
      };
    },
    async startPurchase() {
      const { purchaseOutcome } = await queryStore();
      if (purchaseOutcome === 'purchased')
        setStatus(isTrialAvailable() ? 'trial' : 'active');
      return purchaseOutcome;
    },
    openSubscriptionSettings: () =>
      recordLaunch(device, 'settings', 'subscriptions'),
    onChange: (listener) =>
      observeField(
        device,
        'entitlement'
      )((entitlement) => {
        if (isStoreReachable()) listener(entitlement);
      }),
  };
}
