import { clampPoint, getBoundingRect, getDistanceToRect, getRectCenter } from './bounds'
import {
  fitRect,
  getDistance,
  mapQuad,
  type Point,
  type Quad,
  type Rect,
  type Size,
} from './geometry'
import { CORNER_INDICES, getSide } from './quad'
import {
  getHandlePosition,
  HANDLE_TARGET_SIZE_PT,
  isCornerOfHandle,
  type QuadHandle,
} from './quad-handles'
import { subtractPoints } from './vector'
import {
  applyViewport,
  INITIAL_VIEWPORT,
  panViewport,
  type Viewport,
  zoomViewport,
} from './viewport'

const BACK_GESTURE_WIDTH_PT = 24
const HORIZONTAL_INSET_PT = BACK_GESTURE_WIDTH_PT + HANDLE_TARGET_SIZE_PT / 2
const VERTICAL_INSET_PT = 36
/** A handle may leave the handle area by this much, so that a fine adjustment moves no photo. */
const AREA_TOLERANCE_PT = 12
/** Below this length, the targets of a side's two corners overlap. */
const MIN_SIDE_LENGTH_PT = HANDLE_TARGET_SIZE_PT

export interface EditorLayout {
  viewSize: Size
  /** Where a handle's whole target is in the view and clear of the system's back gesture. */
  handleArea: Rect
}

/** `coveredHeightPt` is the height of any controls over the bottom of the view. */
export function getHandleArea({ width, height }: Size, coveredHeightPt = 0): Rect {
  return {
    x: HORIZONTAL_INSET_PT,
    y: VERTICAL_INSET_PT,
    width: Math.max(width - 2 * HORIZONTAL_INSET_PT, HANDLE_TARGET_SIZE_PT),
    height: Math.max(height - 2 * VERTICAL_INSET_PT - coveredHeightPt, HANDLE_TARGET_SIZE_PT),
  }
}

/** Returns the viewport in which `unzoomedQuad` fills the handle area. */
export function frameQuad(unzoomedQuad: Quad, { viewSize, handleArea }: EditorLayout): Viewport {
  const quadRect = getBoundingRect(unzoomedQuad)
  const center = getRectCenter(quadRect)
  const scale = fitRect(quadRect, handleArea).width / quadRect.width
  const zoomed = zoomViewport(INITIAL_VIEWPORT, scale, center, viewSize)
  return panViewport(zoomed, subtractPoints(getRectCenter(handleArea), center), viewSize)
}

function isNearRect(point: Point, rect: Rect): boolean {
  return getDistanceToRect(point, rect) <= AREA_TOLERANCE_PT
}

/**
 * Returns the viewport to use after `handle` has moved. With the whole outline in view, it frames
 * the outline again if a handle became hard to reach. Zoomed in on a part, it only follows `handle`.
 */
export function revealHandle(
  viewport: Viewport,
  unzoomedQuad: Quad,
  handle: QuadHandle,
  layout: EditorLayout,
): Viewport {
  const { viewSize, handleArea } = layout
  const viewQuad = mapQuad(unzoomedQuad, corner => applyViewport(corner, viewport))
  const isOutlineInView = viewQuad
    .filter((_, index) => !isCornerOfHandle(index, handle))
    .every(corner => isNearRect(corner, { x: 0, y: 0, ...viewSize }))

  if (isOutlineInView) {
    const isEveryHandleReachable =
      viewQuad.every(corner => isNearRect(corner, handleArea)) &&
      CORNER_INDICES.every(index => getDistance(...getSide(viewQuad, index)) >= MIN_SIDE_LENGTH_PT)
    return isEveryHandleReachable ? viewport : frameQuad(unzoomedQuad, layout)
  }

  const position = getHandlePosition(viewQuad, handle)
  if (isNearRect(position, handleArea)) return viewport
  return panViewport(viewport, subtractPoints(clampPoint(position, handleArea), position), viewSize)
}
