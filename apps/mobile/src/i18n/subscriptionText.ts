import {
  countTrialDaysLeft,
  type Entitlement,
  type EntitlementStatus,
} from '../models/entitlement';
import type { SubscriptionOffer } from '../services/billingService';
import { i18n } from '.';
import { formatDate } from './formatDate';

/** Returns a text such as `$2.99 a month`. */
export function describePrice({
  billingPeriod,
  displayPrice,
}: SubscriptionOffer): string {
  return i18n.t(`subscription.prices.${billingPeriod}`, { displayPrice });
}

/** Describes the effective `status`, given the store's last answer. */
export function describeEntitlement(
  status: EntitlementStatus,
  entitlement: Entitlement | null
): string {
  if (entitlement && entitlement.status !== status) {
    return i18n.t('subscription.status.unverified');
  }
  if (status === 'trial' && entitlement?.trialEndsAt) {
    return i18n.t('subscription.status.trialDays', {
      count: countTrialDaysLeft(entitlement.trialEndsAt, Date.now()),
    });
  }
  if (status === 'active' && entitlement?.expiresAt) {
    return i18n.t('subscription.status.activeUntil', {
      date: formatDate(entitlement.expiresAt),
    });
  }
  return i18n.t(`subscription.status.${status}`);
}
