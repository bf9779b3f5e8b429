import { Gesture, type TapGesture } from 'react-native-gesture-handler'
import { type SharedValue, withTiming } from 'react-native-reanimated'

import type { Size } from '@/domain/geometry'
import { INITIAL_VIEWPORT, type Viewport, zoomViewport } from '@/domain/viewport'
import { ANIMATION_DURATIONS_MS } from '@/theme/dimensions'

const DOUBLE_TAP_SCALE = 2.5
/** Without a limit, two quick drags would count as a double tap. */
const MAX_TAP_DISTANCE = 24

/** Zooms in on the tapped point, or back out when `viewport` is already zoomed. */
export function createDoubleTapZoom(viewport: SharedValue<Viewport>, viewSize: Size): TapGesture {
  return Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }) => {
      const zoomedIn = zoomViewport(INITIAL_VIEWPORT, DOUBLE_TAP_SCALE, { x, y }, viewSize)
      const target = viewport.get().scale > 1 ? INITIAL_VIEWPORT : zoomedIn
      viewport.set(withTiming({ ...target }, { duration: ANIMATION_DURATIONS_MS.medium }))
    })
}
