import { createStore } from 'zustand/vanilla';

import {
  isFeatureLocked,
  type Entitlement,
  type EntitlementStatus,
} from '../models/entitlement';
import type { Runtime } from '../runtime/createRuntime';
import type {
  PurchaseOutcome,
  SubscriptionOffer,
} from '../services/billingService';
import { logUnexpectedError } from '../services/failures';

export type PurchaseState =
  | PurchaseOutcome
  | 'idle'
  | 'purchasing'
  | 'restoring'
  | 'restored'
  | 'nothingToRestore'
  | 'failed';

export interface EntitlementState {
  /** The status that applies now, with the cache's age taken into account. */
  status: EntitlementStatus;
  /** The store's last answer. */
  entitlement: Entitlement | null;
  isStoreReachable: boolean;
  offer: SubscriptionOffer | null;
  offerState: 'loading' | 'ready' | 'failed';
  purchaseState: PurchaseState;
  /** Asks the store again, and forgets how the last purchase ended. */
  loadOffer(): Promise<void>;
  startPurchase(): Promise<void>;
  restorePurchase(): Promise<void>;
}

export function createEntitlementStore({
  entitlement,
  services: { billing },
}: Runtime) {
  const readCache = () => ({
    status: entitlement.getStatus(),
    entitlement: entitlement.getEntitlement(),
    isStoreReachable: entitlement.isStoreReachable(),
  });

  return createStore<EntitlementState>((set, get) => {
    entitlement.onChange(() => set(readCache()));

    const isBusy = () =>
      ['purchasing', 'restoring'].includes(get().purchaseState);

    async function runPurchaseFlow(
      initialState: PurchaseState,
      flow: () => Promise<PurchaseState>
    ) {
      if (isBusy()) return;
      set({ purchaseState: initialState });
      try {
        set({ purchaseState: await flow() });
      } catch (error) {
        logUnexpectedError(error);
        set({ purchaseState: 'failed' });
      }
    }

    return {
      ...readCache(),
      offer: null,
      offerState: 'loading',
      purchaseState: 'idle',

      async loadOffer() {
        if (!isBusy()) set({ purchaseState: 'idle' });
        set({ offerState: 'loading' });
        const refresh = entitlement.refreshEntitlement();
        try {
          set({ offer: await billing.getOffer(), offerState: 'ready' });
        } catch (error) {
          logUnexpectedError(error);
          set({ offerState: 'failed' });
        }
        await refresh;
      },

      startPurchase: () =>
        runPurchaseFlow('purchasing', async () => {
          const outcome = await billing.startPurchase();
          if (outcome === 'purchased') await entitlement.refreshEntitlement();
          return outcome;
        }),

      restorePurchase: () =>
        runPurchaseFlow('restoring', async () => {
          const answer = await billing.restore();
          await entitlement.applyAnswer(answer);
          return isFeatureLocked('paidAction', answer.status)
            ? 'nothingToRestore'
            : 'restored';
        }),
    };
  });
}
