import type { FakeServices } from '@dev/fakes/create-fake-services'

import type { Settings } from '@/domain/settings'
import { createSettingsStore } from '@/store/settings-store'

/** Call it before `renderApp`. */
export function storeSettings(services: FakeServices, settings: Partial<Settings>) {
  createSettingsStore(services).getState().updateSettings(settings)
}

export function readStoredSettings(services: FakeServices) {
  return createSettingsStore(services).getState().settings
}
