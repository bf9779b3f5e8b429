import { useMemo } from 'react'
import type { ViewStyle } from 'react-native'
import { Gesture, type PinchGesture } from 'react-native-gesture-handler'
import {
  type AnimatedStyle,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated'

import type { Point, Size } from '@/domain/geometry'
import { INITIAL_VIEWPORT, panViewport, type Viewport, zoomViewport } from '@/domain/viewport'

interface PinchZoom {
  viewport: SharedValue<Viewport>
  /** Zooms and pans with two fingers, on the UI thread. Attach it to an untransformed view. */
  pinchGesture: PinchGesture
  /** Applies `viewport` to a child that has the size `viewSize`. */
  contentStyle: AnimatedStyle<ViewStyle>
}

export function usePinchZoom(viewSize: Size): PinchZoom {
  const viewport = useSharedValue(INITIAL_VIEWPORT)
  const previousFocalPoint = useSharedValue<Point | null>(null)

  const pinchGesture = useMemo(
    () =>
      Gesture.Pinch()
        .withTestId('pinch-zoom')
        .onChange(event => {
          // The focal point jumps to the remaining finger when the other one lifts.
          if (event.numberOfPointers < 2) return previousFocalPoint.set(null)
          const focalPoint = { x: event.focalX, y: event.focalY }
          const previous = previousFocalPoint.get() ?? focalPoint
          const offset = { x: focalPoint.x - previous.x, y: focalPoint.y - previous.y }
          const zoomed = zoomViewport(viewport.get(), event.scaleChange, previous, viewSize)
          viewport.set(panViewport(zoomed, offset, viewSize))
          previousFocalPoint.set(focalPoint)
        })
        .onFinalize(() => previousFocalPoint.set(null)),
    [previousFocalPoint, viewport, viewSize],
  )

  const contentStyle = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.get()
    // A view scales around its centre, whereas the viewport scales around the top-left corner.
    const translateX = x + (viewSize.width * (scale - 1)) / 2
    const translateY = y + (viewSize.height * (scale - 1)) / 2
    return { transform: [{ translateX }, { translateY }, { scale }] }
  })

  return { viewport, pinchGesture, contentStyle }
}
