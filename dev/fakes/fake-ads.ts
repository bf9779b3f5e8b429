import { createStore } from 'zustand/vanilla'

import { createDeviceAds } from '@/platform/ads'
import type { Ads } from '@/services/ads'
import type { Network } from '@/services/network'

import type { Fake } from './fake'

/** `play` shows the real ad, and `grant` rewards without showing it. */
export const AD_OUTCOMES = ['play', 'grant', 'failToLoad', 'offline'] as const

interface FakeAdsState {
  outcome: (typeof AD_OUTCOMES)[number]
}

export type FakeAds = Fake<Ads, FakeAdsState>

/** Wraps the bundled ads, which need no native code, and overrides only their outcome. */
export function createFakeAds(network: Network): FakeAds {
  const state = createStore<FakeAdsState>(() => ({ outcome: 'play' }))
  const bundledAds = createDeviceAds({
    isConnected: async () => state.getState().outcome !== 'offline' && network.isConnected(),
  })

  async function loadAd<Result>(request: () => Promise<Result>): Promise<Result> {
    if (state.getState().outcome === 'failToLoad') throw new Error('outcome is "failToLoad"')
    return request()
  }

  return {
    state,
    showBanner: () => loadAd(bundledAds.showBanner),
    loadRewarded: () => loadAd(bundledAds.loadRewarded),
    showRewarded: async () =>
      state.getState().outcome === 'grant' ? 'rewarded' : bundledAds.showRewarded(),
    registerPlayer: bundledAds.registerPlayer,
  }
}
