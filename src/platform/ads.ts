import { PRO_FEATURES } from '@/domain/pro-features'
import type { Ads, RewardedAdPlayer } from '@/services/ads'
import type { Network } from '@/services/network'

/**
 * Serves the bundled ads for Pro, with no request and no tracking. None is served offline, where
 * Pro cannot be bought.
 */
export function createDeviceAds(network: Network): Ads {
  let registeredPlayer: RewardedAdPlayer | null = null
  let bannerIndex = 0

  return {
    async showBanner() {
      const feature = PRO_FEATURES[bannerIndex]
      bannerIndex = (bannerIndex + 1) % PRO_FEATURES.length
      return feature && (await network.isConnected()) ? { feature } : null
    },

    loadRewarded: () => network.isConnected(),

    async showRewarded() {
      if (!registeredPlayer) throw new Error('showRewarded requires a call to registerPlayer')
      return registeredPlayer()
    },

    registerPlayer(player) {
      registeredPlayer = player
      return () => {
        registeredPlayer = null
      }
    },
  }
}
