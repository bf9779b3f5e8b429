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
  /** Stored, so that a launch keeps Pro until the store has been asked about a renewal. */
  isPro: z.boolean(),
  /** True after a lapse, until `dismissProEndedNotice`. */
  hasProEnded: z.boolean(),
})

type EntitlementCache = z.infer<typeof cacheSchema>

/** Each action takes effect even when the cache cannot be written. */
export interface EntitlementState extends EntitlementCache {
  applyEntitlement(entitlement: Entitlement): void
  /** Evaluates the cached entitlement again at the current time. */
  checkExpiry(): void
  dismissProEndedNotice(): void
}

export function createEntitlementStore({
  clock,
  keyValueStorage,
}: Pick<Services, 'clock' | 'keyValueStorage'>): StoreApi<EntitlementState> {
  return createStore<EntitlementState>((set, get) => {
    function updateCache(changes: Partial<EntitlementCache>): void {
      set(changes)
      const { entitlement, isPro, hasProEnded } = get()
      try {
        writeStoredValue(keyValueStorage, ENTITLEMENT_KEY, { entitlement, isPro, hasProEnded })
      } catch {
        // A full disk must not withhold a purchase. The next refresh writes the cache again.
      }
    }

    function evaluateEntitlement(entitlement: Entitlement): void {
      const isPro = isEntitlementActive(entitlement, clock.getNow())
      const hasProEnded = !isPro && (get().isPro || get().hasProEnded)
      updateCache({ entitlement, isPro, hasProEnded })
    }

    return {
      entitlement: createFreeEntitlement(clock.getNow()),
      isPro: false,
      hasProEnded: false,
      ...readStoredValue(keyValueStorage, ENTITLEMENT_KEY, cacheSchema),

      applyEntitlement(entitlement) {
        // The stores stop listing a subscription once it has expired.
        const trialUsed = entitlement.trialUsed || get().entitlement.trialUsed
        evaluateEntitlement({ ...entitlement, trialUsed })
      },
      checkExpiry: () => evaluateEntitlement(get().entitlement),
      dismissProEndedNotice: () => updateCache({ hasProEnded: false }),
    }
  })
}
