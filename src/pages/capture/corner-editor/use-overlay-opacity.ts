import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated'

import { ANIMATION_DURATIONS_MS } from '@/theme/dimensions'

import type { Drag } from './use-quad-drag'

const TIMING = { duration: ANIMATION_DURATIONS_MS.short }

/** Fades to 0 during a drag, so that a view over the canvas never covers the magnifier. */
export function useOverlayOpacity(drag: SharedValue<Drag | null>): DerivedValue<number> {
  return useDerivedValue<number>(() => withTiming(drag.get() ? 0 : 1, TIMING))
}
