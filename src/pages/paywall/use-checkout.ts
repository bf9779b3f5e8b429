import { useState } from 'react'

import type { ProductId } from '@/domain/entitlement'
import { useServices } from '@/services/services-context'
import { useEntitlementStore } from '@/store/stores-context'

import type { NoticeOutcome, StoreOutcome } from './store-outcomes'
import { useRestore } from './use-restore'
import { useStoreRequest } from './use-store-request'

interface Checkout {
  /** True while a purchase or a restore waits for the store. */
  isBusy: boolean
  notice: NoticeOutcome | null
  clearNotice(): void
  purchaseProduct(productId: ProductId): void
  restorePurchases(): void
}

export function useCheckout(): Checkout {
  const { billing } = useServices()
  const applyEntitlement = useEntitlementStore(state => state.applyEntitlement)
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null)
  const clearNotice = (): void => setOutcome(null)
  const restore = useRestore(setOutcome)
  const purchase = useStoreRequest<StoreOutcome>('purchase', purchaseOutcome =>
    setOutcome(purchaseOutcome === 'timeout' ? 'purchaseTimeout' : purchaseOutcome),
  )

  /** Grants Pro even when it resolves after the timeout, or after the paywall has closed. */
  async function requestPurchase(productId: ProductId): Promise<StoreOutcome> {
    const result = await billing.purchase(productId)
    if (result.status !== 'completed') return result.status
    applyEntitlement(result.entitlement)
    return 'success'
  }

  return {
    isBusy: purchase.isLoading || restore.isRestoring,
    notice: outcome === 'success' || outcome === 'cancelled' ? null : outcome,
    clearNotice,
    purchaseProduct(productId) {
      clearNotice()
      void purchase.sendRequest(() => requestPurchase(productId))
    },
    restorePurchases() {
      clearNotice()
      restore.restorePurchases()
    },
  }
}
