import { Fill, Group, Path } from '@shopify/react-native-skia'
import type { ReactNode } from 'react'
import {
  type DerivedValue,
  interpolate,
  type SharedValue,
  useDerivedValue,
} from 'react-native-reanimated'

import type { Quad } from '@/domain/geometry'
import { QUAD_HANDLES } from '@/domain/quad-handles'

import { DRAWING_COLORS } from '../../drawing-colors'
import type { Entrance } from '../use-entrance'
import type { Drag } from '../use-quad-drag'
import { HandleDrawing } from './HandleDrawing'
import { createQuadPath } from './quad-path'

const DIM_OPACITY = 0.58
/** The card is tinted for a moment as the outline reaches it. */
const PEAK_TINT_OPACITY = 0.3

interface OutlineDrawingProps {
  viewQuad: DerivedValue<Quad>
  drag: SharedValue<Drag | null>
  entrance: Entrance
}

/** Draws the outline and its handles, and dims the rest of the canvas. */
export function OutlineDrawing({ viewQuad, drag, entrance }: OutlineDrawingProps): ReactNode {
  const { outlineProgress, handleProgress } = entrance
  const path = useDerivedValue(() => createQuadPath(viewQuad.get()))
  const dimOpacity = useDerivedValue(() => DIM_OPACITY * outlineProgress.get())
  const tintOpacity = useDerivedValue(() =>
    interpolate(handleProgress.get(), [0, 0.25, 1], [0, PEAK_TINT_OPACITY, 0]),
  )

  return (
    <>
      <Group clip={path} invertClip>
        <Fill color={DRAWING_COLORS.background} opacity={dimOpacity} />
      </Group>
      <Group color={DRAWING_COLORS.primary}>
        <Path path={path} opacity={tintOpacity} />
        <Path path={path} style='stroke' strokeWidth={2} strokeJoin='round' />
      </Group>
      {QUAD_HANDLES.map(handle => (
        <HandleDrawing
          key={`${handle.kind}-${handle.index}`}
          handle={handle}
          viewQuad={viewQuad}
          drag={drag}
          entranceProgress={handleProgress}
        />
      ))}
    </>
  )
}
