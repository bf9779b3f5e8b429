import { createStore } from 'zustand/vanilla'

import type { ScreenPrivacy } from '@/services/screen-privacy'

import type { Fake } from './fake'

export type FakeScreenPrivacy = Fake<ScreenPrivacy, { isProtectionEnabled: boolean }>

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  const state = createStore(() => ({ isProtectionEnabled: false }))
  return {
    state,
    setProtectionEnabled: async isProtectionEnabled => state.setState({ isProtectionEnabled }),
  }
}
