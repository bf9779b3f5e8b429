import { useEffect } from 'react'
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated'

import { ANIMATION_DURATIONS_MS } from '@/theme/dimensions'

/** The whole photo shows first, while its texture uploads. */
const OUTLINE_DELAY_MS = ANIMATION_DURATIONS_MS.medium
const OUTLINE_TIMING = {
  duration: ANIMATION_DURATIONS_MS.long,
  easing: Easing.bezier(0.3, 0, 0.1, 1),
}
const HANDLE_DELAY_MS = OUTLINE_DELAY_MS + ANIMATION_DURATIONS_MS.medium
const HANDLE_TIMING = { duration: ANIMATION_DURATIONS_MS.long, easing: Easing.linear }

/** Each value runs from 0 to 1 once. Under Reduce Motion, Reanimated sets it to 1 at once. */
export interface Entrance {
  outlineProgress: SharedValue<number>
  handleProgress: SharedValue<number>
}

export function useEntrance(): Entrance {
  const outlineProgress = useSharedValue(0)
  const handleProgress = useSharedValue(0)

  useEffect(() => {
    outlineProgress.set(withDelay(OUTLINE_DELAY_MS, withTiming(1, OUTLINE_TIMING)))
    handleProgress.set(withDelay(HANDLE_DELAY_MS, withTiming(1, HANDLE_TIMING)))
  }, [handleProgress, outlineProgress])

  return { outlineProgress, handleProgress }
}
