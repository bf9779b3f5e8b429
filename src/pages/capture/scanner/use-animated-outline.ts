import { useEffect } from 'react'
import {
  type DerivedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

import type { Point, Quad, Size } from '@/domain/geometry'
import { alignQuad } from '@/domain/quad'

import { useScannerStore } from './scanner-context'
import { FOLLOW_TIMING } from './use-animated-state'
import { getGuideQuad, getLiveQuad } from './view-quads'

/** `withTiming` can animate an array of numbers, but not an array of points. */
function flattenQuad(quad: Quad): number[] {
  return quad.flatMap(({ x, y }) => [x, y])
}

/** Follows the live outline on the UI thread, and returns to the guide when it is lost. */
export function useAnimatedOutline(viewSize: Size): DerivedValue<Quad> {
  const store = useScannerStore()
  const coordinates = useSharedValue(flattenQuad(getGuideQuad(store.getState(), viewSize)))

  useEffect(() => {
    let targetQuad = getGuideQuad(store.getState(), viewSize)
    return store.subscribe(state => {
      const quad = getLiveQuad(state, viewSize) ?? getGuideQuad(state, viewSize)
      // The detector can renumber the corners between frames, which would twist the outline.
      targetQuad = alignQuad(quad, targetQuad)
      coordinates.set(withTiming(flattenQuad(targetQuad), FOLLOW_TIMING))
    })
  }, [coordinates, store, viewSize])

  return useDerivedValue<Quad>(() => {
    const values = coordinates.get()
    const getPoint = (index: number): Point => ({
      x: values[2 * index]!,
      y: values[2 * index + 1]!,
    })
    return [getPoint(0), getPoint(1), getPoint(2), getPoint(3)]
  })
}
