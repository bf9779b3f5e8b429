import type { Entitlement, ProductId } from '@/domain/entitlement'

import type { Unsubscribe } from './unsubscribe'

export interface Product {
  id: ProductId
  /** Formatted by the store, in the account's currency. */
  price: string
  /** Null when the product has no free trial, or the account is not eligible for it. */
  trialDays: number | null
}

/** `pending`: the payment awaits approval, which `onEntitlementChange` reports later. */
export type PurchaseResult =
  | { status: 'completed'; entitlement: Entitlement }
  | { status: 'cancelled' | 'pending' | 'refused' }

/** `cancelled`: the user dismissed the store's sign-in dialog. */
export type RestoreResult =
  { status: 'completed'; entitlement: Entitlement } | { status: 'cancelled' }

/** Each promise rejects when the store is unreachable. None has a timeout. */
export interface Billing {
  getProducts(): Promise<Product[]>
  purchase(productId: ProductId): Promise<PurchaseResult>
  /** Can show the store's sign-in dialog, so only a user action calls it. */
  restore(): Promise<RestoreResult>
  /** Offline, it can resolve from the store's own cache, which lacks recent renewals. */
  getEntitlement(): Promise<Entitlement>
  onEntitlementChange(listener: (entitlement: Entitlement) => void): Unsubscribe
}
