import { createStore } from 'zustand/vanilla'

import type { Network } from '@/services/network'

import type { Fake } from './fake'

export type FakeNetwork = Fake<Network, { isOffline: boolean }>

export function createFakeNetwork(): FakeNetwork {
  const state = createStore(() => ({ isOffline: false }))
  return { state, isConnected: async () => !state.getState().isOffline }
}
