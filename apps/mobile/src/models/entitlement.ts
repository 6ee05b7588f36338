export type EntitlementStatus = 'none' | 'trial' | 'active' | 'expired';

/** Holds the store's answer. Times are milliseconds since the Unix epoch. */
export interface StoreEntitlement {
  status: EntitlementStatus;
  trialEndsAt: number | null;
  expiresAt: number | null;
}
