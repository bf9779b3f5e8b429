import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Point, Quad } from '@/domain/geometry'
import {
  convertOffsetToPhoto,
  convertQuadToView,
  type PhotoTransform,
} from '@/domain/photo-transform'
import type { CornerIndex } from '@/domain/quad'
import { moveHandle } from '@/domain/quad-drag'
import { findHandleAt, type QuadHandle } from '@/domain/quad-handles'
import type { QuadLimits } from '@/domain/quad-limits'

import type { HandleMove } from './editor-state'
import { useQuadTransition } from './use-quad-transition'

const SNAP_RADIUS_PT = 12

export interface Drag {
  handle: QuadHandle
  touchPoint: Point
  startQuad: Quad
  /** Null until the finger moves. */
  movedQuad: Quad | null
}

interface QuadDragOptions {
  quad: Quad
  limits: QuadLimits
  transform: DerivedValue<PhotoTransform>
  /** Called once per drag, on release, and once per nudge. */
  onMove(move: HandleMove): void
  /** A worklet. Receives each step of a one-finger drag that holds no handle. */
  onBackgroundDrag?(viewOffset: Point): void
}

interface QuadDrag {
  dragGesture: PanGesture
  drag: SharedValue<Drag | null>
  /** `quad`, with the running drag or animation applied. */
  currentQuad: DerivedValue<Quad>
  nudgeCorner(index: CornerIndex, viewOffset: Point): void
}

/** Moves the handles of `quad` on the UI thread, with no React render before the release. */
export function useQuadDrag(options: QuadDragOptions): QuadDrag {
  const { quad, limits, transform, onMove, onBackgroundDrag } = options
  const { animatedQuad, getTargetQuad, jumpToQuad } = useQuadTransition(quad)
  const drag = useSharedValue<Drag | null>(null)
  const currentQuad = useDerivedValue(() => drag.get()?.movedQuad ?? animatedQuad.get())

  const dragGesture = Gesture.Pan()
    .withTestId('outline-drag')
    .minDistance(0)
    .onBegin(({ x, y }) => {
      const touchPoint = { x, y }
      const handle = findHandleAt(
        convertQuadToView(animatedQuad.get(), transform.get()),
        touchPoint,
      )
      if (handle) drag.set({ handle, touchPoint, startQuad: getTargetQuad(), movedQuad: null })
    })
    .onChange(event => {
      // A second finger starts a pinch, which reverts the drag.
      if (event.numberOfPointers > 1) return drag.set(null)
      const activeDrag = drag.get()
      if (!activeDrag) return onBackgroundDrag?.({ x: event.changeX, y: event.changeY })
      if (event.changeX === 0 && event.changeY === 0) return

      const viewOffset = { x: event.translationX, y: event.translationY }
      const offset = convertOffsetToPhoto(viewOffset, transform.get())
      const movedQuad = moveHandle(activeDrag.startQuad, activeDrag.handle, offset, limits)
      drag.set({ ...activeDrag, movedQuad, touchPoint: { x: event.x, y: event.y } })
    })
    .onFinalize((_, isReleased) => {
      const endedDrag = drag.get()
      drag.set(null)
      if (!isReleased || !endedDrag?.movedQuad) return
      jumpToQuad(endedDrag.movedQuad)
      const searchRadiusPx = SNAP_RADIUS_PT / transform.get().scale
      scheduleOnRN(onMove, { quad: endedDrag.movedQuad, handle: endedDrag.handle, searchRadiusPx })
    })

  function nudgeCorner(index: CornerIndex, viewOffset: Point): void {
    const handle: QuadHandle = { kind: 'corner', index }
    const offset = convertOffsetToPhoto(viewOffset, transform.get())
    onMove({ quad: moveHandle(quad, handle, offset, limits), handle })
  }

  return { dragGesture, drag, currentQuad, nudgeCorner }
}
