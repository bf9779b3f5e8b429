import { useEffect, useMemo } from 'react'
import type { PinchGesture } from 'react-native-gesture-handler'
import { type DerivedValue, Easing, useDerivedValue, withTiming } from 'react-native-reanimated'

import type { Point, Rect } from '@/domain/geometry'
import {
  convertQuadToView,
  fitPhoto,
  type PhotoTransform,
  zoomTransform,
} from '@/domain/photo-transform'
import { type EditorLayout, frameQuad, revealHandle } from '@/domain/quad-framing'
import { INITIAL_VIEWPORT, panViewport, type Viewport } from '@/domain/viewport'
import { ANIMATION_DURATIONS_MS } from '@/theme/dimensions'
import { usePinchZoom } from '@/ui/use-pinch-zoom'

import type { EditorState } from './editor-state'
import type { Entrance } from './use-entrance'

const TIMING = { duration: ANIMATION_DURATIONS_MS.long, easing: Easing.out(Easing.cubic) }

interface PhotoView {
  transform: DerivedValue<PhotoTransform>
  /** Shows the whole photo, with no zoom. */
  fittedTransform: PhotoTransform
  pinchGesture: PinchGesture
  /** A worklet. */
  panPhoto(viewOffset: Point): void
}

/** Turns and zooms the photo, so that after each change the outline is upright and in reach. */
export function usePhotoTransform(
  { outline, movedHandle }: EditorState,
  photoBounds: Rect,
  layout: EditorLayout,
  { outlineProgress }: Entrance,
): PhotoView {
  const { viewSize, handleArea } = layout
  const { viewport, pinchGesture } = usePinchZoom(viewSize)
  const fittedTransform = useMemo(
    () => fitPhoto(photoBounds, outline.quarterTurnCount, handleArea),
    [handleArea, outline.quarterTurnCount, photoBounds],
  )

  useEffect(() => {
    function getTargetViewport(): Viewport {
      if (outline.isPlaceholder) return INITIAL_VIEWPORT
      const unzoomedQuad = convertQuadToView(outline.quad, fittedTransform)
      if (!movedHandle) return frameQuad(unzoomedQuad, layout)
      return revealHandle(viewport.get(), unzoomedQuad, movedHandle, layout)
    }
    viewport.set(withTiming({ ...getTargetViewport() }, TIMING))
  }, [fittedTransform, layout, movedHandle, outline, viewport])

  const unzoomedTransform = useDerivedValue(() => withTiming({ ...fittedTransform }, TIMING))
  const transform = useDerivedValue(() => {
    // The entrance zooms from the whole photo to the viewport.
    const progress = outlineProgress.get()
    const { x, y, scale } = viewport.get()
    const shownViewport = { x: x * progress, y: y * progress, scale: 1 + (scale - 1) * progress }
    return zoomTransform(unzoomedTransform.get(), shownViewport)
  })

  function panPhoto(viewOffset: Point): void {
    'worklet'
    viewport.set(panViewport(viewport.get(), viewOffset, viewSize))
  }

  return { transform, fittedTransform, pinchGesture, panPhoto }
}
