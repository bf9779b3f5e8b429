import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'

import type { Size } from '@/domain/geometry'
import { panViewport } from '@/domain/viewport'

import { createDoubleTapZoom } from './double-tap-zoom'
import { usePinchZoom } from './use-pinch-zoom'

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

  const doubleTapGesture = createDoubleTapZoom(viewport, size)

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
