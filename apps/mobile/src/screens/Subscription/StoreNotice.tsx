import { Banner } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import { useEntitlementStore } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useRuntime';
import { isFeatureLocked } from '../../models/entitlement';
import type { EntitlementState } from '../../stores/entitlementStore';

const OUTCOME_TONES = {
  cached: 'warning',
  cancelled: 'neutral',
  failed: 'error',
  nothingToRestore: 'neutral',
  pending: 'warning',
  unreachable: 'error',
} as const;

function selectOutcome(state: EntitlementState) {
  if (!isFeatureLocked('paidAction', state.status)) {
    return state.isStoreReachable ? null : 'cached';
  }
  switch (state.purchaseState) {
    case 'cancelled':
    case 'failed':
    case 'nothingToRestore':
    case 'pending':
      return state.purchaseState;
    // The store took the purchase, and has not reported the entitlement yet.
    case 'purchased':
      return 'pending';
    default:
      return state.offerState === 'failed' ? 'unreachable' : null;
  }
}

/** Reports how the last request to the store ended. */
export function StoreNotice() {
  const { t } = useTranslation();
  const { platform } = useServices();
  const outcome = useEntitlementStore(selectOutcome);
  if (outcome === null) return null;
  return (
    <Banner
      tone={OUTCOME_TONES[outcome]}
      message={t(`subscription.outcomes.${outcome}`, {
        store: t(`subscription.stores.${platform}`),
      })}
    />
  );
}
