import { useMemo } from 'react'
import type { TapGesture } from 'react-native-gesture-handler'
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated'

import { getSideSizeMm, type SideLayout } from '@/domain/document-format'
import { fitRect, type Rect, type Size } from '@/domain/geometry'
import { createRedaction } from '@/domain/redaction'
import { getSidePoint } from '@/domain/redaction-drag'
import { applyViewport } from '@/domain/viewport'
import { createDoubleTapZoom } from '@/ui/double-tap-zoom'
import { usePinchZoom } from '@/ui/use-pinch-zoom'

/** The horizontal padding keeps the side clear of Android's back gesture. */
const PADDING = { x: 24, y: 12 }

export interface SideZoom extends ReturnType<typeof usePinchZoom> {
  doubleTapGesture: TapGesture
  /** Where the side is in the view before zooming. */
  sideRect: Rect
  /** Where the side is in the view now. */
  zoomedSideRect: DerivedValue<Rect>
  /** Returns the part of the side that is on screen, in fractions of the side's size. */
  getVisibleArea(): Rect
}

function fitSideRect(layout: SideLayout, { width, height }: Size): Rect {
  const paddedSize = { width: width - 2 * PADDING.x, height: height - 2 * PADDING.y }
  const rect = fitRect(getSideSizeMm(layout), paddedSize)
  return { ...rect, x: rect.x + PADDING.x, y: rect.y + PADDING.y }
}

/** Centres a side in a view of `viewSize`, which the user can pinch and double-tap. */
export function useSideZoom(layout: SideLayout, viewSize: Size): SideZoom {
  const pinchZoom = usePinchZoom(viewSize)
  const { viewport } = pinchZoom
  const sideRect = useMemo(() => fitSideRect(layout, viewSize), [layout, viewSize])

  const zoomedSideRect = useDerivedValue(() => {
    const { scale } = viewport.get()
    const { x, y } = applyViewport(sideRect, viewport.get())
    return { x, y, width: sideRect.width * scale, height: sideRect.height * scale }
  })

  function getVisibleArea(): Rect {
    const rect = zoomedSideRect.get()
    const bottomRight = { x: viewSize.width, y: viewSize.height }
    return createRedaction(getSidePoint({ x: 0, y: 0 }, rect), getSidePoint(bottomRight, rect))
  }

  const doubleTapGesture = createDoubleTapZoom(viewport, viewSize)
  return { ...pinchZoom, doubleTapGesture, sideRect, zoomedSideRect, getVisibleArea }
}
