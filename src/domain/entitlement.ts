import { millisecondsInDay } from 'date-fns/constants'
import * as z from 'zod/mini'

const OFFLINE_GRACE_PERIOD_MS = 7 * millisecondsInDay

/** The identifiers in App Store Connect and the Play Console, in the paywall's order. */
export const PRODUCT_IDS = ['pro_yearly', 'pro_lifetime'] as const
export type ProductId = (typeof PRODUCT_IDS)[number]

/** What the store reported at `checkedAt`. */
export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.nullable(z.enum(PRODUCT_IDS)),
  /** Null without a subscription. */
  expiresAt: z.nullable(z.iso.datetime()),
  /** An estimated `expiresAt` limits offline use, but is never shown. */
  isExpiryEstimated: z.boolean(),
  willRenew: z.boolean(),
  trialUsed: z.boolean(),
  checkedAt: z.iso.datetime(),
})

export type Entitlement = z.infer<typeof entitlementSchema>

export function createFreeEntitlement(checkedAt: Date): Entitlement {
  return {
    isPro: false,
    productId: null,
    expiresAt: null,
    isExpiryEstimated: false,
    willRenew: false,
    trialUsed: false,
    checkedAt: checkedAt.toISOString(),
  }
}

export function createLifetimeEntitlement(checkedAt: Date): Entitlement {
  return { ...createFreeEntitlement(checkedAt), isPro: true, productId: 'pro_lifetime' }
}

export function createYearlyEntitlement(checkedAt: Date, expiresAt: Date): Entitlement {
  return {
    ...createFreeEntitlement(checkedAt),
    isPro: true,
    productId: 'pro_yearly',
    expiresAt: expiresAt.toISOString(),
    willRenew: true,
    trialUsed: true,
  }
}

/** A subscription stays active for 7 days past `expiresAt`, because a renewal is unseen offline. */
export function isEntitlementActive({ isPro, expiresAt }: Entitlement, now: Date): boolean {
  if (!isPro) return false
  return expiresAt === null || now.getTime() <= Date.parse(expiresAt) + OFFLINE_GRACE_PERIOD_MS
}
