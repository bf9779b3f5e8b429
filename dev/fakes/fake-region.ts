import { createStore } from 'zustand/vanilla'

import type { Region } from '@/services/region'

import type { Fake } from './fake'

export type FakeRegion = Fake<Region, { regionCode: string }>

export function createFakeRegion(): FakeRegion {
  const state = createStore(() => ({ regionCode: 'GB' }))
  return { state, getRegionCode: () => state.getState().regionCode }
}
