import { createStore } from 'zustand/vanilla'

import type { ProductId } from '@/domain/entitlement'
import type { Billing, PurchaseResult } from '@/services/billing'
import type { Services } from '@/services/services'

import type { Fake } from './fake'
import type { FakeAppState } from './fake-app-state'
import { createFakeStoreAccount, type FakeStoreAccount, TRIAL_DAYS } from './fake-store-account'

/** Longer than the paywall's timeout. */
const SLOW_RESPONSE_DELAY_MS = 20_000

export const STORE_AVAILABILITIES = ['available', 'slow', 'unreachable'] as const
/** With `dialog`, the purchase waits for `state.dialog.resolve`. */
export const PURCHASE_OUTCOMES = ['completed', 'dialog', 'cancelled', 'refused', 'pending'] as const

type PurchaseStatus = PurchaseResult['status']

interface FakeBillingState {
  availability: (typeof STORE_AVAILABILITIES)[number]
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number]
  /** Set while the store's purchase dialog is showing. */
  dialog: { productId: ProductId; resolve(status: PurchaseStatus): void } | null
  pendingProductId: ProductId | null
}

export type FakeBilling = Fake<Billing, FakeBillingState> & {
  account: FakeStoreAccount
  approvePendingPurchase(): void
}

/** The purchase dialog makes `appState` inactive, as a store's dialog does on a phone. */
export function createFakeBilling(
  { clock, network }: Pick<Services, 'clock' | 'network'>,
  appState?: FakeAppState,
): FakeBilling {
  const account = createFakeStoreAccount(clock)
  const state = createStore<FakeBillingState>(() => ({
    availability: 'available',
    purchaseOutcome: 'completed',
    dialog: null,
    pendingProductId: null,
  }))

  async function connectToStore(): Promise<void> {
    const { availability } = state.getState()
    if (availability === 'unreachable' || !(await network.isConnected()))
      throw new Error('the store is unreachable')
    if (availability === 'slow')
      await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS))
  }

  async function showDialog(productId: ProductId): Promise<PurchaseStatus> {
    appState?.state.setState({ status: 'inactive' })
    const status = await new Promise<PurchaseStatus>(resolve =>
      state.setState({ dialog: { productId, resolve } }),
    )
    state.setState({ dialog: null })
    appState?.state.setState({ status: 'active' })
    return status
  }

  return {
    state,
    account,

    async getProducts() {
      await connectToStore()
      const trialDays = account.state.getState().trialUsed ? null : TRIAL_DAYS
      return [
        { id: 'pro_yearly', price: '$9.99', trialDays },
        { id: 'pro_lifetime', price: '$24.99', trialDays: null },
      ]
    },

    async purchase(productId) {
      await connectToStore()
      const { purchaseOutcome } = state.getState()
      const status = purchaseOutcome === 'dialog' ? await showDialog(productId) : purchaseOutcome
      if (status === 'pending') state.setState({ pendingProductId: productId })
      if (status !== 'completed') return { status }
      account.grantProduct(productId)
      return { status, entitlement: account.getEntitlement() }
    },

    async restore() {
      await connectToStore()
      return { status: 'completed', entitlement: account.getEntitlement() }
    },

    async getEntitlement() {
      await connectToStore()
      return account.getEntitlement()
    },

    // An unreachable store delivers no update.
    onEntitlementChange: listener =>
      account.state.subscribe(() =>
        connectToStore().then(
          () => listener(account.getEntitlement()),
          () => {},
        ),
      ),

    approvePendingPurchase() {
      const { pendingProductId } = state.getState()
      state.setState({ pendingProductId: null })
      if (pendingProductId) account.grantProduct(pendingProductId)
    },
  }
}
