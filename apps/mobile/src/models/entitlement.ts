export type EntitlementStatus = 'none' | 'trial' | 'active' | 'expired';

/** Holds the store's answer. Times are milliseconds since the Unix epoch. */
export interface StoreEntitlement {
  status: EntitlementStatus;
  trialEndsAt: number | null;
  expiresAt: number | null;
}

export interface Entitlement extends StoreEntitlement {
  lastCheckedAt: number;
}

export type Feature = 'freeAction' | 'paidAction' | 'shortcuts' | 'shareEntry';

const DAY_MS = 24 * 60 * 60 * 1000;
const CACHE_LIFETIME_MS = 7 * DAY_MS;

/** Decides what is locked, for the screens and for the task queue. */
export function isFeatureLocked(
  feature: Feature,
  status: EntitlementStatus
): boolean {
  return status === 'none' ? feature !== 'freeAction' : status === 'expired';
}

/** Returns the status that applies at `now`, given the last known answer. */
export function getEffectiveStatus(
  cached: Entitlement | null,
  now: number
): EntitlementStatus {
  if (!cached) return 'none';
  // The absolute age keeps a clock that was set back from extending the cache.
  const isStale = Math.abs(now - cached.lastCheckedAt) > CACHE_LIFETIME_MS;
  return isStale && cached.status !== 'expired' ? 'none' : cached.status;
}

/**
 * Returns the entitlement to cache. Google Play lists only current purchases,
 * so `none` after any other status means that the subscription ended.
 */
export function mergeEntitlement(
  cached: Entitlement | null,
  answer: StoreEntitlement,
  now: number
): Entitlement {
  return answer.status === 'none' && cached && cached.status !== 'none'
    ? { ...cached, status: 'expired', lastCheckedAt: now }
    : { ...answer, lastCheckedAt: now };
}

export function countTrialDaysLeft(trialEndsAt: number, now: number): number {
  return Math.max(0, Math.ceil((trialEndsAt - now) / DAY_MS));
}
