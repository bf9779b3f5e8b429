import { Circle, Fill, Group, Path, type SkImage } from '@shopify/react-native-skia'
import type { ReactNode } from 'react'
import {
  type DerivedValue,
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

import type { Point, Quad, Size } from '@/domain/geometry'
import { getMagnifierCenter, MAGNIFIER_RADIUS_PT, magnifyTransform } from '@/domain/magnifier'
import { convertQuadToView, type PhotoTransform } from '@/domain/photo-transform'
import { getHandlePosition, type QuadHandle } from '@/domain/quad-handles'
import { ANIMATION_DURATIONS_MS } from '@/theme/dimensions'

import { DRAWING_COLORS } from '../../drawing-colors'
import type { Drag } from '../use-quad-drag'
import { PhotoDrawing } from './PhotoDrawing'
import { createQuadPath } from './quad-path'

const CATMULL_ROM_SAMPLING = { B: 0, C: 0.5 }
const TIMING = { duration: ANIMATION_DURATIONS_MS.short }

const LENS_CIRCLE = { cx: 0, cy: 0, r: MAGNIFIER_RADIUS_PT }
const LENS_CLIP = {
  rect: {
    x: -MAGNIFIER_RADIUS_PT,
    y: -MAGNIFIER_RADIUS_PT,
    width: 2 * MAGNIFIER_RADIUS_PT,
    height: 2 * MAGNIFIER_RADIUS_PT,
  },
  rx: MAGNIFIER_RADIUS_PT,
  ry: MAGNIFIER_RADIUS_PT,
}
/** The gap in the middle leaves the exact point visible. */
const CROSSHAIR_PATH = 'M-12 0H-3M3 0H12M0 -12V-3M0 3V12'

function LensFrame(): ReactNode {
  return (
    <Group style='stroke' strokeCap='round'>
      <Group color={DRAWING_COLORS.black} opacity={0.5}>
        <Path path={CROSSHAIR_PATH} strokeWidth={3.5} />
        <Circle {...LENS_CIRCLE} strokeWidth={5} />
      </Group>
      <Group color={DRAWING_COLORS.white}>
        <Path path={CROSSHAIR_PATH} strokeWidth={1.5} />
        <Circle {...LENS_CIRCLE} strokeWidth={3} />
      </Group>
    </Group>
  )
}

interface MagnifierProps {
  image: SkImage
  quad: DerivedValue<Quad>
  transform: DerivedValue<PhotoTransform>
  drag: SharedValue<Drag | null>
  viewSize: Size
}

/** Shows the photo around the handle that is held, undimmed, from the full-size image. */
export function Magnifier({ image, quad, transform, drag, viewSize }: MagnifierProps): ReactNode {
  // Both values outlast the drag, for the closing animation.
  const handle = useSharedValue<QuadHandle>({ kind: 'corner', index: 0 })
  const center = useSharedValue<Point>({ x: 0, y: 0 })
  useAnimatedReaction(
    () => drag.get(),
    (activeDrag, previousDrag) => {
      if (!activeDrag) return
      const previousCenter = previousDrag ? center.get() : null
      handle.set(activeDrag.handle)
      center.set(getMagnifierCenter(activeDrag.touchPoint, previousCenter, viewSize))
    },
  )

  const lensScale = useDerivedValue(() => withTiming(drag.get() ? 1 : 0, TIMING))
  const lensTransform = useDerivedValue(() => [
    { translateX: center.get().x },
    { translateY: center.get().y },
    { scale: lensScale.get() },
  ])
  const photoTransform = useDerivedValue(() =>
    magnifyTransform(transform.get(), getHandlePosition(quad.get(), handle.get())),
  )
  const outlinePath = useDerivedValue(() =>
    createQuadPath(convertQuadToView(quad.get(), photoTransform.get())),
  )

  return (
    <Group transform={lensTransform}>
      <Group clip={LENS_CLIP}>
        <Fill color={DRAWING_COLORS.background} />
        <PhotoDrawing image={image} transform={photoTransform} sampling={CATMULL_ROM_SAMPLING} />
        <Path path={outlinePath} style='stroke' strokeWidth={1.5} color={DRAWING_COLORS.primary} />
      </Group>
      <LensFrame />
    </Group>
  )
}
