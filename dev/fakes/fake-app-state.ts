import { createStore } from 'zustand/vanilla'

import type { AppState, AppStatus } from '@/services/app-state'

import type { Fake } from './fake'

export type FakeAppState = Fake<AppState, { status: AppStatus }>

export function createFakeAppState(): FakeAppState {
  const state = createStore<{ status: AppStatus }>(() => ({ status: 'active' }))
  return {
    state,
    getStatus: () => state.getState().status,
    onStatusChange: listener => state.subscribe(({ status }) => listener(status)),
  }
}
