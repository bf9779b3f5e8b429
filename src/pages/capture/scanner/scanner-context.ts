import { createContext, use } from 'react'
import { useStore } from 'zustand'

import type { ScannerState, ScannerStore } from '@/store/scanner-store'

export const ScannerContext = createContext<ScannerStore | null>(null)

export function useScannerStore(): ScannerStore {
  const store = use(ScannerContext)
  if (!store) throw new Error('useScannerStore requires a ScannerContext provider')
  return store
}

export function useScannerState<Value>(selector: (state: ScannerState) => Value): Value {
  return useStore(useScannerStore(), selector)
}
