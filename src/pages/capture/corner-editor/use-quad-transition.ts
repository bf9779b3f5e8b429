import { useEffect } from 'react'
import {
  type DerivedValue,
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnUI } from 'react-native-worklets'

import type { Quad } from '@/domain/geometry'
import { alignQuad, interpolateQuads } from '@/domain/quad'
import { ANIMATION_DURATIONS_MS } from '@/theme/dimensions'

const TIMING = { duration: ANIMATION_DURATIONS_MS.medium, easing: Easing.out(Easing.cubic) }

interface QuadTransition {
  animatedQuad: DerivedValue<Quad>
  /** A worklet. Returns the quad at which the current animation ends. */
  getTargetQuad(): Quad
  /** A worklet. Shows `quad` at once, ahead of the React render that passes it in. */
  jumpToQuad(quad: Quad): void
}

/** Animates to each new `quad`. `withTiming` cannot animate an array of points itself. */
export function useQuadTransition(quad: Quad): QuadTransition {
  const endpoints = useSharedValue({ start: quad, end: quad })
  const progress = useSharedValue(1)
  const animatedQuad = useDerivedValue(() =>
    interpolateQuads(endpoints.get().start, endpoints.get().end, progress.get()),
  )

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet'
      // Without the alignment, the renumbered corners of a rotation would twist the outline.
      endpoints.set({ start: alignQuad(animatedQuad.get(), quad), end: quad })
      progress.set(0)
      progress.set(withTiming(1, TIMING))
    })
  }, [animatedQuad, endpoints, progress, quad])

  function getTargetQuad(): Quad {
    'worklet'
    return endpoints.get().end
  }

  function jumpToQuad(targetQuad: Quad): void {
    'worklet'
    endpoints.set({ start: targetQuad, end: targetQuad })
  }

  return { animatedQuad, getTargetQuad, jumpToQuad }
}
