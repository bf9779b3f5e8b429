import type { NativeOffer, NativePurchase } from '@modules/store-billing/src'

const YEARLY_PHASE = { formattedPrice: '9,99 €', isFree: false, period: 'P1Y' }

export const YEARLY_OFFER: NativeOffer = { token: 'yearly-token', phases: [YEARLY_PHASE] }

export const LIFETIME_OFFER: NativeOffer = {
  token: null,
  phases: [{ formattedPrice: '24,99 €', isFree: false, period: null }],
}

export function createTrialOffer(period: string): NativeOffer {
  return {
    token: 'trial-token',
    phases: [{ formattedPrice: 'Free', isFree: true, period }, YEARLY_PHASE],
  }
}

/** By default, a subscription from Google Play. */
export function createPurchaseFixture(overrides: Partial<NativePurchase> = {}): NativePurchase {
  return {
    id: 'purchase-token',
    productId: 'pro_yearly',
    isPending: false,
    isAcknowledged: true,
    willRenew: true,
    purchaseTimeMs: Date.parse('2027-01-08T12:00:00Z'),
    expirationTimeMs: null,
    ...overrides,
  }
}
