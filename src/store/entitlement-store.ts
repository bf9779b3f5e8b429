import * as z from 'zod/mini'
import { createStore, type StoreApi } from 'zustand/vanilla'

import {
  createFreeEntitlement,
  type Entitlement,
  entitlementSchema,
  isEntitlementActive,
} from '@/domain/entitlement'
import type { Services } from '@/services/services'

import { readStoredValue, writeStoredValue } from './stored-value'

const ENTITLEMENT_KEY = 'entitlement'

const cacheSchema = z.object({
  entitlement: entitlementSchema,
  /** True from the start of Pro until the user dismisses the notice of its end. */
  wasPro: z.boolean(),
})

type EntitlementCache = z.infer<typeof cacheSchema>

interface EntitlementStatus {
  entitlement: Entitlement
  isPro: boolean
  /** True after a lapse, until `dismissProEndedNotice`. */
  hasProEnded: boolean
}

export interface EntitlementState extends EntitlementStatus {
  /** Takes effect even when the cache cannot be written. */
  applyEntitlement(entitlement: Entitlement): void
  /** Evaluates the cached entitlement again at the current time. */
  checkExpiry(): void
  dismissProEndedNotice(): void
}

export function createEntitlementStore({
  clock,
  keyValueStorage,
}: Pick<Services, 'clock' | 'keyValueStorage'>): StoreApi<EntitlementState> {
  let cache: EntitlementCache = readStoredValue(keyValueStorage, ENTITLEMENT_KEY, cacheSchema) ?? {
    entitlement: createFreeEntitlement(clock.getNow()),
    wasPro: false,
  }

  function getStatus(): EntitlementStatus {
    const isPro = isEntitlementActive(cache.entitlement, clock.getNow())
    return { entitlement: cache.entitlement, isPro, hasProEnded: cache.wasPro && !isPro }
  }

  function updateCache(changes: Partial<EntitlementCache>): void {
    cache = { ...cache, ...changes }
    try {
      writeStoredValue(keyValueStorage, ENTITLEMENT_KEY, cache)
    } catch {
      // A full disk must not withhold a purchase. The next refresh writes the cache again.
    }
  }

  return createStore<EntitlementState>(set => ({
    ...getStatus(),

    applyEntitlement(entitlement) {
      // The stores stop listing a subscription once it has expired.
      const trialUsed = entitlement.trialUsed || cache.entitlement.trialUsed
      updateCache({
        entitlement: { ...entitlement, trialUsed },
        wasPro: cache.wasPro || entitlement.isPro,
      })
      set(getStatus())
    },

    checkExpiry: () => set(getStatus()),

    dismissProEndedNotice() {
      updateCache({ wasPro: false })
      set(getStatus())
    },
  }))
}
