import { clampNumber, type Point, type Size } from './geometry'

/** Maps unzoomed view coordinates to zoomed ones: zoomed = unzoomed × scale + (x, y). */
export interface Viewport extends Point {
  scale: number
}

export const INITIAL_VIEWPORT: Viewport = { x: 0, y: 0, scale: 1 }

const MAX_SCALE = 6

export function applyViewport(point: Point, { x, y, scale }: Viewport): Point {
  'worklet'
  return { x: point.x * scale + x, y: point.y * scale + y }
}

export function invertViewport(point: Point, { x, y, scale }: Viewport): Point {
  'worklet'
  return { x: (point.x - x) / scale, y: (point.y - y) / scale }
}

/** Moves the content by `offset`, as far as it still covers the whole view. */
export function panViewport({ x, y, scale }: Viewport, offset: Point, viewSize: Size): Viewport {
  'worklet'
  return {
    x: clampNumber(x + offset.x, viewSize.width * (1 - scale), 0),
    y: clampNumber(y + offset.y, viewSize.height * (1 - scale), 0),
    scale,
  }
}

/** Multiplies the scale by `scaleFactor`, keeping the content under `focalPoint` in position. */
export function zoomViewport(
  viewport: Viewport,
  scaleFactor: number,
  focalPoint: Point,
  viewSize: Size,
): Viewport {
  'worklet'
  const scale = clampNumber(viewport.scale * scaleFactor, 1, MAX_SCALE)
  const anchor = invertViewport(focalPoint, viewport)
  return panViewport({ x: -anchor.x * scale, y: -anchor.y * scale, scale }, focalPoint, viewSize)
}
