import { useServices } from '@/services/services-context'
import { useEntitlementStore } from '@/store/stores-context'

import type { StoreOutcome } from './store-outcomes'
import { useStoreRequest } from './use-store-request'

interface Restore {
  isRestoring: boolean
  restorePurchases(): void
}

export function useRestore(onOutcome: (outcome: StoreOutcome) => void): Restore {
  const { billing } = useServices()
  const applyEntitlement = useEntitlementStore(state => state.applyEntitlement)
  const { isLoading, sendRequest } = useStoreRequest<StoreOutcome>('restore', onOutcome)

  async function requestRestore(): Promise<StoreOutcome> {
    const result = await billing.restore()
    if (result.status === 'cancelled') return 'cancelled'
    if (!result.entitlement.isPro) return 'nothingToRestore'
    applyEntitlement(result.entitlement)
    return 'success'
  }

  return { isRestoring: isLoading, restorePurchases: () => sendRequest(requestRestore) }
}
