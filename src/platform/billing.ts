import {
  type NativeOffer,
  type NativeProductType,
  type NativePurchase,
  nativeStoreBilling,
} from '@modules/store-billing/src'

import { type Entitlement, PRODUCT_IDS, type ProductId } from '@/domain/entitlement'
import type { Billing, Product, PurchaseResult } from '@/services/billing'
import type { Clock } from '@/services/clock'

import { convertOffersToProduct, selectOffer } from './billing-offers'
import { convertPurchasesToEntitlement } from './billing-purchases'

const PRODUCT_TYPES: Record<ProductId, NativeProductType> = {
  pro_yearly: 'subscription',
  pro_lifetime: 'oneTime',
}

function getOffers(productId: ProductId): Promise<NativeOffer[]> {
  return nativeStoreBilling.getOffers(productId, PRODUCT_TYPES[productId])
}

async function getProducts(): Promise<Product[]> {
  const results = await Promise.all(
    PRODUCT_IDS.map(async id => convertOffersToProduct(id, await getOffers(id))),
  )
  const products = results.filter(product => product !== null)
  if (products.length === 0) throw new Error(`the store sells none of ${PRODUCT_IDS.join(', ')}`)
  return products
}

/** Also acknowledges each paid purchase, which Google Play would otherwise refund after 3 days. */
async function loadPurchases(): Promise<NativePurchase[]> {
  const purchases = await nativeStoreBilling.getPurchases()
  for (const { id, isPending, isAcknowledged } of purchases) {
    // A failure must not withhold a paid purchase, and the next call retries it.
    if (!isPending && !isAcknowledged) nativeStoreBilling.acknowledgePurchase(id).catch(() => {})
  }
  return purchases
}

async function purchaseProduct(productId: ProductId, clock: Clock): Promise<PurchaseResult> {
  const offer = selectOffer(await getOffers(productId))
  if (!offer) return { status: 'refused' }
  const status = await nativeStoreBilling.requestPurchase(
    productId,
    PRODUCT_TYPES[productId],
    offer.token,
  )
  if (status !== 'success' && status !== 'alreadyOwned') return { status }

  // Google Play reports both statuses for an unpaid purchase too, so the purchase list decides.
  const entitlement = convertPurchasesToEntitlement(await loadPurchases(), clock.getNow())
  return entitlement.isPro ? { status: 'completed', entitlement } : { status: 'pending' }
}

export function createDeviceBilling(clock: Clock): Billing {
  async function getEntitlement(): Promise<Entitlement> {
    return convertPurchasesToEntitlement(await loadPurchases(), clock.getNow())
  }

  return {
    getProducts,
    getEntitlement,
    purchase: productId => purchaseProduct(productId, clock),

    async restore() {
      if (!(await nativeStoreBilling.syncPurchases())) return { status: 'cancelled' }
      return { status: 'completed', entitlement: await getEntitlement() }
    },

    onEntitlementChange(listener) {
      const subscription = nativeStoreBilling.addListener('onPurchasesChange', () => {
        // After a failure, the refresh on the next foreground reads the change.
        getEntitlement().then(listener, () => {})
      })
      return () => subscription.remove()
    },
  }
}
