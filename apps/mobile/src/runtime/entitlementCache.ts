import type { Database } from '../database/database';
import {
  getEffectiveStatus,
  mergeEntitlement,
  type Entitlement,
  type StoreEntitlement,
} from '../models/entitlement';
import type { BillingService } from '../services/billingService';
import { createEmitter } from '../services/createEmitter';
import { logUnexpectedError } from '../services/failures';

/** Holds the store's last answer, which applies while the store is unreachable. */
export function createEntitlementCache(
  billing: BillingService,
  database: Database
) {
  const changes = createEmitter();
  let entitlement: Entitlement | null = null;
  let isStoreReachable = true;
  let answerCount = 0;

  async function applyAnswer(answer: StoreEntitlement) {
    answerCount += 1;
    entitlement = mergeEntitlement(entitlement, answer, Date.now());
    isStoreReachable = true;
    changes.emit();
    // The store is authoritative, so its answer applies even if this fails.
    await database.entitlement
      .saveEntitlement(entitlement)
      .catch(logUnexpectedError);
  }

  return {
    onChange: changes.subscribe,
    applyAnswer,
    getEntitlement: () => entitlement,
    getStatus: () => getEffectiveStatus(entitlement, Date.now()),
    isStoreReachable: () => isStoreReachable,

    async loadEntitlement() {
      entitlement = await database.entitlement.findEntitlement();
      changes.emit();
    },

    async refreshEntitlement() {
      const previousAnswerCount = answerCount;
      // The cache may have aged out, and the store may be slow to answer.
      changes.emit();
      try {
        const answer = await billing.getEntitlement();
        // An answer from before a purchase must not undo that purchase.
        if (answerCount === previousAnswerCount) await applyAnswer(answer);
      } catch (error) {
        logUnexpectedError(error);
        isStoreReachable = false;
        changes.emit();
      }
    },
  };
}
