import { Circle, Group, Line } from '@shopify/react-native-skia'
import type { ReactNode } from 'react'
import {
  type DerivedValue,
  Easing,
  type SharedValue,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated'

import { clampNumber, getDistance, type Quad } from '@/domain/geometry'
import { getSide } from '@/domain/quad'
import { getHandlePosition, isSameHandle, type QuadHandle } from '@/domain/quad-handles'
import { getLineAngle } from '@/domain/vector'
import { ANIMATION_DURATIONS_MS } from '@/theme/dimensions'

import { DRAWING_COLORS } from '../../drawing-colors'
import type { Drag } from '../use-quad-drag'

const RING_RADIUS_PT = 11
const BAR_ENDS = { p1: { x: -11, y: 0 }, p2: { x: 11, y: 0 } }
/** A dark border keeps the white shapes visible on a white card or table. */
const BORDER_OPACITY = 0.35
/** On a shorter side the bar shrinks, so that it does not touch the rings. */
const FULL_BAR_SIDE_LENGTH_PT = 100
const MIN_BAR_SCALE = 0.5
const PRESSED_SCALE = 1.35
const PRESS_TIMING = { duration: ANIMATION_DURATIONS_MS.short }

const easeWithOvershoot = Easing.out(Easing.back(2))

function CornerRing(): ReactNode {
  const { black, primary, white } = DRAWING_COLORS
  const circle = { cx: 0, cy: 0, r: RING_RADIUS_PT }
  return (
    <>
      <Circle {...circle} color={primary} opacity={0.35} />
      <Circle {...circle} style='stroke' strokeWidth={5} color={black} opacity={BORDER_OPACITY} />
      <Circle {...circle} style='stroke' strokeWidth={3} color={white} />
    </>
  )
}

function EdgeBar(): ReactNode {
  const { black, white } = DRAWING_COLORS
  return (
    <Group style='stroke' strokeCap='round'>
      <Line {...BAR_ENDS} strokeWidth={9} color={black} opacity={BORDER_OPACITY} />
      <Line {...BAR_ENDS} strokeWidth={7} color={white} />
    </Group>
  )
}

interface HandleDrawingProps {
  handle: QuadHandle
  viewQuad: DerivedValue<Quad>
  drag: SharedValue<Drag | null>
  entranceProgress: SharedValue<number>
}

export function HandleDrawing({
  handle,
  viewQuad,
  drag,
  entranceProgress,
}: HandleDrawingProps): ReactNode {
  const pressScale = useDerivedValue(() =>
    withTiming(isSameHandle(handle, drag.get()?.handle) ? PRESSED_SCALE : 1, PRESS_TIMING),
  )
  const transform = useDerivedValue(() => {
    const { x, y } = getHandlePosition(viewQuad.get(), handle)
    const side = getSide(viewQuad.get(), handle.index)
    const barScale = clampNumber(
      getDistance(side[0], side[1]) / FULL_BAR_SIDE_LENGTH_PT,
      MIN_BAR_SCALE,
      1,
    )
    const restScale = handle.kind === 'edge' ? barScale : 1
    return [
      { translateX: x },
      { translateY: y },
      { rotate: getLineAngle(side) },
      { scale: restScale * pressScale.get() * easeWithOvershoot(entranceProgress.get()) },
    ]
  })

  return (
    <Group transform={transform}>{handle.kind === 'corner' ? <CornerRing /> : <EdgeBar />}</Group>
  )
}
