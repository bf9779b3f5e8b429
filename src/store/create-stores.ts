import type { StoreApi } from 'zustand/vanilla'

import type { Services } from '@/services/services'

import { createDiagnosticsStore, type DiagnosticsState } from './diagnostics-store'
import { createDocumentStore, type DocumentState } from './document-store'
import { createEntitlementStore, type EntitlementState } from './entitlement-store'
import { createExportStore, type ExportState } from './export-store'
import { createLockStore, isLockActive, type LockState } from './lock-store'
import { createSettingsStore, type SettingsState } from './settings-store'

export interface Stores {
  diagnosticsStore: StoreApi<DiagnosticsState>
  documentStore: StoreApi<DocumentState>
  entitlementStore: StoreApi<EntitlementState>
  exportStore: StoreApi<ExportState>
  lockStore: StoreApi<LockState>
  settingsStore: StoreApi<SettingsState>
}

/** Creates the stores that live as long as the app. Each reads its stored state synchronously. */
export function createStores(services: Services): Stores {
  const entitlementStore = createEntitlementStore(services)
  const settingsStore = createSettingsStore(services)
  const isPro = (): boolean => entitlementStore.getState().isPro
  const isLockEnabled = (): boolean =>
    isLockActive(settingsStore.getState().settings, entitlementStore.getState())
  return {
    diagnosticsStore: createDiagnosticsStore(services),
    documentStore: createDocumentStore(services, isPro),
    entitlementStore,
    exportStore: createExportStore(services),
    lockStore: createLockStore(services, isLockEnabled),
    settingsStore,
  }
}
