import type { BillingService } from '@tiledrop/mobile/src/services/billingService';
import { registerDevMenuItems } from 'expo-dev-client';
import { Storage } from 'expo-sqlite/kv-store';

import {
  BILLING_MODES,
  createFakeBillingService,
  ENTITLEMENT_STATUSES,
  PURCHASE_OUTCOMES,
} from '../fakes/fakeBillingService';
import { loadPersistentDevice } from '../fakes/persistentDevice';

/** Creates the fake store and adds its switches to the dev menu. */
export function createDevMenuBilling(): BillingService {
  const device = loadPersistentDevice({
    getItem: (key) => Storage.getItemSync(key),
    setItem: (key, value) => Storage.setItemSync(key, value),
  });
  const billing = createFakeBillingService(device);

  void registerDevMenuItems([
    ...ENTITLEMENT_STATUSES.map((status) => ({
      name: `Entitlement: ${status}`,
      callback: () => billing.setStatus(status),
    })),
    ...BILLING_MODES.map((billingMode) => ({
      name: `Store: ${billingMode}`,
      callback: () => device.setState({ billingMode }),
    })),
    ...PURCHASE_OUTCOMES.map((purchaseOutcome) => ({
      name: `Purchase: ${purchaseOutcome}`,
      callback: () => device.setState({ purchaseOutcome }),
    })),
  ]);
  return billing;
}
