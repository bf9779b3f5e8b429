import { Canvas, FilterMode, MipmapMode } from '@shopify/react-native-skia'
import { type ReactNode, useMemo } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useDerivedValue } from 'react-native-reanimated'

import { getRectCorners } from '@/domain/bounds'
import type { Size } from '@/domain/geometry'
import { convertQuadToView } from '@/domain/photo-transform'
import { alignQuad, interpolateQuads } from '@/domain/quad'
import { getHandleArea } from '@/domain/quad-framing'
import type { QuadLimits } from '@/domain/quad-limits'
import type { RgbaImage } from '@/services/card-scanner'

import { Magnifier } from '../drawing/Magnifier'
import { OutlineDrawing } from '../drawing/OutlineDrawing'
import { PhotoDrawing } from '../drawing/PhotoDrawing'
import type { EditorState, HandleMove } from '../editor-state'
import { useEntrance } from '../use-entrance'
import { usePhotoTransform } from '../use-photo-transform'
import { useQuadDrag } from '../use-quad-drag'
import { useSkiaImage } from '../use-skia-image'
import { CornerTargets } from './CornerTargets'
import { NoDetectionHint } from './NoDetectionHint'
import { TopLabel } from './TopLabel'

/**
 * Mipmaps keep small print from aliasing while the photo is reduced. Skia's JavaScript renderer
 * draws an `ImageShader` black with `MipmapMode.Linear`.
 */
const MIPMAP_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Nearest }

interface EditorCanvasProps {
  photo: RgbaImage
  state: EditorState
  limits: QuadLimits
  viewSize: Size
  /** The height of any controls over the bottom of the view. */
  coveredHeightPt: number
  onMove(move: HandleMove): void
}

/** The zoomable photo with its outline, handles and magnifier. */
export function EditorCanvas({
  photo,
  state,
  limits,
  viewSize,
  coveredHeightPt,
  onMove,
}: EditorCanvasProps): ReactNode {
  const { quad, isPlaceholder } = state.outline
  const image = useSkiaImage(photo)
  const layout = useMemo(
    () => ({ viewSize, handleArea: getHandleArea(viewSize, coveredHeightPt) }),
    [coveredHeightPt, viewSize],
  )
  const entrance = useEntrance()
  const { outlineProgress, handleProgress } = entrance
  const { transform, fittedTransform, pinchGesture, panPhoto } = usePhotoTransform(
    state,
    limits.bounds,
    layout,
    entrance,
  )
  const { dragGesture, drag, currentQuad, nudgeCorner } = useQuadDrag({
    quad,
    limits,
    transform,
    onMove,
    onBackgroundDrag: panPhoto,
  })

  // The entrance moves the outline in from the photo's border.
  const borderQuad = alignQuad(getRectCorners(limits.bounds), quad)
  const startQuad = convertQuadToView(borderQuad, fittedTransform)
  const viewQuad = useDerivedValue(() => {
    const endQuad = convertQuadToView(currentQuad.get(), transform.get())
    return interpolateQuads(startQuad, endQuad, outlineProgress.get())
  })

  return (
    <GestureDetector gesture={Gesture.Simultaneous(dragGesture, pinchGesture)}>
      <View collapsable={false} className='absolute inset-0 overflow-hidden'>
        <Canvas style={viewSize}>
          <PhotoDrawing image={image} transform={transform} sampling={MIPMAP_SAMPLING} />
          <OutlineDrawing viewQuad={viewQuad} drag={drag} entrance={entrance} />
          <Magnifier
            image={image}
            quad={currentQuad}
            transform={transform}
            drag={drag}
            viewSize={viewSize}
          />
        </Canvas>
        <TopLabel viewQuad={viewQuad} drag={drag} entranceProgress={handleProgress} />
        {isPlaceholder && <NoDetectionHint drag={drag} />}
        <CornerTargets viewQuad={viewQuad} onNudge={nudgeCorner} />
      </View>
    </GestureDetector>
  )
}
