import { PRO_FEATURES } from '@/domain/pro-features'

const SCENE_NAMES = [...PRO_FEATURES, 'brand'] as const
export type SceneName = (typeof SCENE_NAMES)[number]

const SCENE_DURATION_SECONDS = 3
export const AD_DURATION_SECONDS = SCENE_NAMES.length * SCENE_DURATION_SECONDS

/** The last scene stays on screen after the ad has ended. */
export function getSceneName(watchedSeconds: number): SceneName {
  return SCENE_NAMES[Math.floor(watchedSeconds / SCENE_DURATION_SECONDS)] ?? 'brand'
}
