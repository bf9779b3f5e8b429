import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { withTiming } from 'react-native-reanimated'

import type { Size } from '@/domain/geometry'
import { INITIAL_VIEWPORT, panViewport, zoomViewport } from '@/domain/viewport'
import { ANIMATION_DURATIONS_MS } from '@/theme/dimensions'

import { usePinchZoom } from './use-pinch-zoom'

const DOUBLE_TAP_SCALE = 2.5

interface ZoomableViewProps {
  size: Size
  children: ReactNode
}

/** Centres `children`, which the user can pinch, drag and double-tap. */
export function ZoomableView({ size, children }: ZoomableViewProps): ReactNode {
  const { viewport, pinchGesture, contentStyle } = usePinchZoom(size)

  const panGesture = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      viewport.set(panViewport(viewport.get(), { x: changeX, y: changeY }, size))
    })

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const zoomedIn = zoomViewport(INITIAL_VIEWPORT, DOUBLE_TAP_SCALE, { x, y }, size)
      const target = viewport.get().scale > 1 ? INITIAL_VIEWPORT : zoomedIn
      viewport.set(withTiming({ ...target }, { duration: ANIMATION_DURATIONS_MS.medium }))
    })

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture)}>
      <View collapsable={false} className='overflow-hidden' style={size}>
        <Animated.View style={[size, contentStyle]}>
          <View className='flex-1 items-center justify-center'>{children}</View>
        </Animated.View>
      </View>
    </GestureDetector>
  )
}
