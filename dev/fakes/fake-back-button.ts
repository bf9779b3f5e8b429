import { createStore } from 'zustand/vanilla'

import type { BackButton } from '@/services/back-button'

import type { Fake } from './fake'

export type FakeBackButton = Fake<BackButton, { hasExitedApp: boolean }> & {
  simulatePress(): void
}

export function createFakeBackButton(): FakeBackButton {
  const state = createStore(() => ({ hasExitedApp: false }))
  const listeners = new Set<() => void>()
  return {
    state,
    interceptPress(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    exitApp: () => state.setState({ hasExitedApp: true }),
    simulatePress: () => [...listeners].at(-1)?.(),
  }
}
