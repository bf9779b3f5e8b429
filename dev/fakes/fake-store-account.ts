import { addDays } from 'date-fns/addDays'
import { addYears } from 'date-fns/addYears'
import { createStore, type StoreApi } from 'zustand/vanilla'

import {
  createFreeEntitlement,
  createLifetimeEntitlement,
  createYearlyEntitlement,
  type Entitlement,
  type ProductId,
} from '@/domain/entitlement'
import type { Clock } from '@/services/clock'

export const TRIAL_DAYS = 3

interface FakeStoreAccountState {
  productId: ProductId | null
  expiresAt: Date | null
  willRenew: boolean
  trialUsed: boolean
}

/** The user's purchases, as the store's server records them. */
export interface FakeStoreAccount {
  state: StoreApi<FakeStoreAccountState>
  getEntitlement(): Entitlement
  /** The first subscription starts with the free trial. */
  grantProduct(productId: ProductId): void
  revokeProduct(): void
}

export function createFakeStoreAccount(clock: Clock): FakeStoreAccount {
  const state = createStore<FakeStoreAccountState>(() => ({
    productId: null,
    expiresAt: null,
    willRenew: true,
    trialUsed: false,
  }))

  return {
    state,

    getEntitlement() {
      const now = clock.getNow()
      const { productId, willRenew, trialUsed } = state.getState()
      if (productId === 'pro_lifetime') return { ...createLifetimeEntitlement(now), trialUsed }

      let { expiresAt } = state.getState()
      while (willRenew && expiresAt && expiresAt <= now) expiresAt = addYears(expiresAt, 1)
      return expiresAt && expiresAt > now
        ? { ...createYearlyEntitlement(now, expiresAt), willRenew }
        : { ...createFreeEntitlement(now), trialUsed }
    },

    grantProduct(productId) {
      if (productId === 'pro_lifetime') return state.setState({ productId, expiresAt: null })
      const now = clock.getNow()
      const expiresAt = state.getState().trialUsed ? addYears(now, 1) : addDays(now, TRIAL_DAYS)
      state.setState({ productId, expiresAt, willRenew: true, trialUsed: true })
    },

    revokeProduct: () => state.setState({ productId: null, expiresAt: null }),
  }
}
