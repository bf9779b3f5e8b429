import { useEffect, useEffectEvent, useState } from 'react'

import type { Product } from '@/services/billing'
import { useServices } from '@/services/services-context'

import { type StoreFailure, useStoreRequest } from './use-store-request'

interface Products {
  /** Empty while loading and after a failure. */
  products: Product[]
  loadFailure: StoreFailure | null
  reloadProducts(): void
}

export function useProducts(): Products {
  const { billing } = useServices()
  const [outcome, setOutcome] = useState<Product[] | StoreFailure>([])
  const { sendRequest } = useStoreRequest<Product[]>('getProducts', setOutcome)
  const loadProducts = (): void => void sendRequest(billing.getProducts)

  const loadInitialProducts = useEffectEvent(loadProducts)
  useEffect(() => loadInitialProducts(), [])

  return {
    products: Array.isArray(outcome) ? outcome : [],
    loadFailure: Array.isArray(outcome) ? null : outcome,
    reloadProducts() {
      setOutcome([])
      loadProducts()
    },
  }
}
