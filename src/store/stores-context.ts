import { createContext, use } from 'react'
import { useStore } from 'zustand'

import type { WalletDocument } from '@/domain/document'

import type { Stores } from './create-stores'
import type { DiagnosticsState } from './diagnostics-store'
import type { DocumentState } from './document-store'
import type { EntitlementState } from './entitlement-store'
import { isLockActive, type LockState } from './lock-store'
import type { SettingsState } from './settings-store'

export const StoresContext = createContext<Stores | null>(null)

export function useStores(): Stores {
  const stores = use(StoresContext)
  if (!stores) throw new Error('useStores requires a StoresContext provider')
  return stores
}

export function useDocumentStore<Value>(selector: (state: DocumentState) => Value): Value {
  return useStore(useStores().documentStore, selector)
}

export function useEntitlementStore<Value>(selector: (state: EntitlementState) => Value): Value {
  return useStore(useStores().entitlementStore, selector)
}

export function useLockStore<Value>(selector: (state: LockState) => Value): Value {
  return useStore(useStores().lockStore, selector)
}

export function useSettingsStore<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useStores().settingsStore, selector)
}

/** Returns undefined once the document has been deleted. */
export function useDocument(documentId: string): WalletDocument | undefined {
  return useDocumentStore(state => state.documents.find(({ id }) => id === documentId))
}

export function useIsPro(): boolean {
  return useEntitlementStore(state => state.isPro)
}

export function useRecordError(): DiagnosticsState['recordError'] {
  return useStore(useStores().diagnosticsStore, state => state.recordError)
}

export function useIsLockEnabled(): boolean {
  const settings = useSettingsStore(state => state.settings)
  return useEntitlementStore(state => isLockActive(settings, state))
}
