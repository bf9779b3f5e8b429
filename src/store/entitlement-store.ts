import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Services } from '@/services/services'

export interface EntitlementState {
  isPro: boolean
}

export function createEntitlementStore(_services: Services): StoreApi<EntitlementState> {
  return createStore<EntitlementState>(() => ({ isPro: false }))
}
