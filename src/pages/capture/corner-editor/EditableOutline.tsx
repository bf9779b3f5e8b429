import { Canvas } from '@shopify/react-native-skia'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'

import { getBoundingRect, getRectCorners } from '@/domain/bounds'
import type { Quad, Size } from '@/domain/geometry'
import { IDENTITY_TRANSFORM } from '@/domain/photo-transform'
import { getHandleArea } from '@/domain/quad-framing'
import { HANDLE_TARGET_SIZE_PT } from '@/domain/quad-handles'

import { CornerTargets } from './components/CornerTargets'
import { OutlineDrawing } from './drawing/OutlineDrawing'
import { useEntrance } from './use-entrance'
import { useQuadDrag } from './use-quad-drag'

interface EditableOutlineProps {
  size: Size
  /** In view points. */
  quad: Quad
  /** Called once per drag, on release. */
  onChange(quad: Quad): void
}

/** The outline and its handles with no photo, to lay over the live camera. Fills its parent. */
export function EditableOutline({ size, quad, onChange }: EditableOutlineProps): ReactNode {
  const entrance = useEntrance()
  const transform = useSharedValue(IDENTITY_TRANSFORM)
  const bounds = getBoundingRect([...getRectCorners(getHandleArea(size)), ...quad])
  const { dragGesture, drag, currentQuad, nudgeCorner } = useQuadDrag({
    quad,
    limits: { bounds, minAltitude: HANDLE_TARGET_SIZE_PT },
    transform,
    onMove: move => onChange(move.quad),
  })

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} className='absolute inset-0 overflow-hidden'>
        <Canvas style={size}>
          <OutlineDrawing viewQuad={currentQuad} drag={drag} entrance={entrance} />
        </Canvas>
        <CornerTargets viewQuad={currentQuad} onNudge={nudgeCorner} />
      </View>
    </GestureDetector>
  )
}
