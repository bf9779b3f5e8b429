import { createStore } from 'zustand/vanilla'

import type { SystemSettings } from '@/services/system-settings'

import type { Fake } from './fake'
import type { FakeAppState } from './fake-app-state'

interface FakeSystemSettingsState {
  lastOpenedPage: 'app' | 'subscriptions' | null
}

export type FakeSystemSettings = Fake<SystemSettings, FakeSystemSettingsState>

/** Opening a page sends the app to the background, as on a phone. */
export function createFakeSystemSettings(appState: FakeAppState): FakeSystemSettings {
  const state = createStore<FakeSystemSettingsState>(() => ({ lastOpenedPage: null }))

  async function openPage(page: 'app' | 'subscriptions'): Promise<void> {
    state.setState({ lastOpenedPage: page })
    appState.state.setState({ status: 'background' })
  }

  return {
    state,
    openAppSettings: () => openPage('app'),
    openSubscriptionSettings: () => openPage('subscriptions'),
  }
}
