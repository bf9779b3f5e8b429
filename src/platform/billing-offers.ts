import type { NativeOffer } from '@modules/store-billing/src'

import type { ProductId } from '@/domain/entitlement'
import type { Product } from '@/services/billing'

const PERIOD_PATTERN = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/

function convertPeriodToDays(period: string): number {
  const match = PERIOD_PATTERN.exec(period)
  if (!match) throw new RangeError(`period "${period}" is not an ISO 8601 period`)
  const [, years = 0, months = 0, weeks = 0, days = 0] = match
  return Number(years) * 365 + Number(months) * 30 + Number(weeks) * 7 + Number(days)
}

function getTrialDays({ phases: [firstPhase] }: NativeOffer): number | null {
  return firstPhase?.isFree && firstPhase.period ? convertPeriodToDays(firstPhase.period) : null
}

/**
 * Prefers a free trial followed by the regular price, then the regular price alone. Other offers
 * have terms that the paywall does not state.
 */
export function selectOffer(offers: NativeOffer[]): NativeOffer | undefined {
  return (
    offers.find(offer => offer.phases.length === 2 && getTrialDays(offer) !== null) ??
    offers.find(offer => offer.phases.length === 1)
  )
}

/** Returns null when the store does not sell the product to this account. */
export function convertOffersToProduct(id: ProductId, offers: NativeOffer[]): Product | null {
  const offer = selectOffer(offers)
  const regularPhase = offer?.phases.at(-1)
  if (!offer || !regularPhase) return null
  return { id, price: regularPhase.formattedPrice, trialDays: getTrialDays(offer) }
}
