import type { NativePurchase } from '@modules/store-billing/src'
import { addDays } from 'date-fns/addDays'
import { addYears } from 'date-fns/addYears'
import { differenceInYears } from 'date-fns/differenceInYears'

import {
  createFreeEntitlement,
  createLifetimeEntitlement,
  createYearlyEntitlement,
  type Entitlement,
  type ProductId,
} from '@/domain/entitlement'

const ASSUMED_TRIAL_DAYS = 3

/** Google Play reports neither an expiry nor a trial, so this assumes a trial, then whole years. */
function estimateExpiry(purchaseTimeMs: number, now: Date): Date {
  const trialEnd = addDays(purchaseTimeMs, ASSUMED_TRIAL_DAYS)
  return now < trialEnd ? trialEnd : addYears(trialEnd, differenceInYears(now, trialEnd) + 1)
}

function getExpiry({ purchaseTimeMs, expirationTimeMs }: NativePurchase, now: Date): Date {
  if (expirationTimeMs === null) return estimateExpiry(purchaseTimeMs, now)
  // The App Store still lists an expired subscription during its billing grace period.
  return new Date(Math.max(expirationTimeMs, now.getTime()))
}

/** A pending purchase grants nothing, and lifetime takes precedence over the subscription. */
export function convertPurchasesToEntitlement(purchases: NativePurchase[], now: Date): Entitlement {
  const findPaidPurchase = (productId: ProductId): NativePurchase | undefined =>
    purchases.find(purchase => purchase.productId === productId && !purchase.isPending)

  if (findPaidPurchase('pro_lifetime')) return createLifetimeEntitlement(now)
  const subscription = findPaidPurchase('pro_yearly')
  if (!subscription) return createFreeEntitlement(now)

  const expiresAt = getExpiry(subscription, now)
  return {
    ...createYearlyEntitlement(now, expiresAt),
    isExpiryEstimated: expiresAt.getTime() !== subscription.expirationTimeMs,
    willRenew: subscription.willRenew,
  }
}
