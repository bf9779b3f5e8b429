import { useEffect } from 'react'
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated'

import type { ScannerState } from '@/store/scanner-store'
import { ANIMATION_DURATIONS_MS } from '@/theme/dimensions'

import { useScannerStore } from './scanner-context'

/** Each frame restarts the animation, so an ease-in phase would stall it. */
export const FOLLOW_TIMING = {
  duration: ANIMATION_DURATIONS_MS.short,
  easing: Easing.out(Easing.quad),
}

/** Animates to each new result of `selector` on the UI thread, with no React render. */
export function useAnimatedState(selector: (state: ScannerState) => number): SharedValue<number> {
  const store = useScannerStore()
  const animatedValue = useSharedValue(selector(store.getState()))

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const value = selector(state)
        if (value !== selector(previousState)) animatedValue.set(withTiming(value, FOLLOW_TIMING))
      }),
    [animatedValue, selector, store],
  )

  return animatedValue
}
