import { createStore, type StoreApi } from 'zustand/vanilla'

import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/domain/settings'
import type { Services } from '@/services/services'

import { readStoredValue, writeStoredValue } from './stored-value'

const SETTINGS_KEY = 'settings'

export interface SettingsState {
  settings: Settings
  /** Throws when the disk is full, and then changes nothing. */
  updateSettings(changes: Partial<Settings>): void
}

export function createSettingsStore({
  keyValueStorage,
}: Pick<Services, 'keyValueStorage'>): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => ({
    settings: readStoredValue(keyValueStorage, SETTINGS_KEY, settingsSchema) ?? DEFAULT_SETTINGS,

    updateSettings(changes) {
      const settings = { ...get().settings, ...changes }
      writeStoredValue(keyValueStorage, SETTINGS_KEY, settings)
      set({ settings })
    },
  }))
}
