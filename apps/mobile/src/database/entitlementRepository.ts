import type { Entitlement } from '../models/entitlement';
import type { SqlExecutor } from './sqlExecutor';

export function createEntitlementRepository({
  execute,
  queryRows,
}: SqlExecutor) {
  return {
    async findEntitlement() {
      const [entitlement] = await queryRows<Entitlement>(
        `SELECT status, trial_ends_at AS trialEndsAt, expires_at AS expiresAt,
           last_checked_at AS lastCheckedAt
         FROM entitlement`
      );
      return entitlement ?? null;
    },

    saveEntitlement: ({
      status,
      trialEndsAt,
      expiresAt,
      lastCheckedAt,
    }: Entitlement) =>
      execute(
        `REPLACE INTO entitlement
           (id, status, trial_ends_at, expires_at, last_checked_at)
         VALUES (1, ?, ?, ?, ?)`,
        [status, trialEndsAt, expiresAt, lastCheckedAt]
      ),
  };
}
