import type { ProFeature } from '@/domain/pro-features'

import type { Unsubscribe } from './unsubscribe'

export interface BannerAd {
  feature: ProFeature
}

/** `failed`: the user closed the ad before its end. */
export type RewardedResult = 'rewarded' | 'failed'

/** Shows the full-screen ad, and resolves when it closes. */
export type RewardedAdPlayer = () => Promise<RewardedResult>

export interface Ads {
  /** Resolves with the banner to display, or with null when none is available. */
  showBanner(): Promise<BannerAd | null>
  /** Resolves with false when no ad is available, as when the phone is offline. */
  loadRewarded(): Promise<boolean>
  showRewarded(): Promise<RewardedResult>
  /** Sets the player that `showRewarded` uses. */
  registerPlayer(player: RewardedAdPlayer): Unsubscribe
}
