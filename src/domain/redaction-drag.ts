// Touch handling for the redaction editor. It runs on the UI thread. Points and `sideRect` are in
// view coordinates with the zoom applied, so touch targets have the same size at every zoom level.
import { getDistanceToRect } from './bounds'
import { getDistance, type Point, type Rect } from './geometry'
import { createRedaction, getRedactionRect, moveRedaction, type Redaction } from './redaction'
import { replaceRedaction, type SideRedactions } from './side-redactions'

const TOUCH_RADIUS = 22
/** Inside a small box the handles yield, so that its middle can still be dragged. */
const INNER_HANDLE_TO_DIAGONAL_RATIO = 0.25

export type RedactionDrag = { start: Point; initial: SideRedactions } & (
  | { kind: 'draw' }
  | { kind: 'move'; index: number; redaction: Redaction }
  | { kind: 'resize'; index: number; movingCorner: Point; fixedCorner: Point }
)

/** Converts `point` to fractions of the side's width and height. */
export function getSidePoint(point: Point, sideRect: Rect): Point {
  'worklet'
  return { x: (point.x - sideRect.x) / sideRect.width, y: (point.y - sideRect.y) / sideRect.height }
}

/** Of several boxes that contain `point` it returns the smallest, so that each can be reached. */
function findNearestIndex(
  redactions: readonly Redaction[],
  point: Point,
  sideRect: Rect,
  maxDistance: number,
): number | null {
  'worklet'
  const candidates = redactions
    .map((redaction, index) => ({
      index,
      distance: getDistanceToRect(point, getRedactionRect(redaction, sideRect)),
      area: redaction.width * redaction.height,
    }))
    .filter(({ distance }) => distance <= maxDistance)
    .sort((first, second) => first.distance - second.distance || first.area - second.area)
  return candidates[0]?.index ?? null
}

export function findTappedIndex(
  redactions: readonly Redaction[],
  point: Point,
  sideRect: Rect,
): number | null {
  'worklet'
  return findNearestIndex(redactions, point, sideRect, TOUCH_RADIUS)
}

/** Returns null when `start` is neither on the selected box nor on one of its corner handles. */
function startSelectionDrag(
  initial: SideRedactions,
  start: Point,
  sideRect: Rect,
): RedactionDrag | null {
  'worklet'
  const index = initial.selectedIndex
  const redaction = index === null ? undefined : initial.redactions[index]
  if (index === null || !redaction) return null

  const rect = getRedactionRect(redaction, sideRect)
  const right = rect.x + rect.width
  const bottom = rect.y + rect.height
  const isLeft = start.x < rect.x + rect.width / 2
  const isTop = start.y < rect.y + rect.height / 2
  const movingCorner = { x: isLeft ? rect.x : right, y: isTop ? rect.y : bottom }
  const fixedCorner = { x: isLeft ? right : rect.x, y: isTop ? bottom : rect.y }

  const distanceToBox = getDistanceToRect(start, rect)
  const innerRadius = getDistance(movingCorner, fixedCorner) * INNER_HANDLE_TO_DIAGONAL_RATIO
  const handleRadius = distanceToBox > 0 ? TOUCH_RADIUS : Math.min(innerRadius, TOUCH_RADIUS)
  if (getDistance(start, movingCorner) <= handleRadius) {
    return { kind: 'resize', start, initial, index, movingCorner, fixedCorner }
  }
  const moveMargin = Math.max(TOUCH_RADIUS - Math.min(rect.width, rect.height) / 2, 0)
  return distanceToBox <= moveMargin ? { kind: 'move', start, initial, index, redaction } : null
}

/** A drag resizes from a handle, moves from inside a box, and draws from anywhere else. */
export function startDrag(initial: SideRedactions, start: Point, sideRect: Rect): RedactionDrag {
  'worklet'
  const selectionDrag = startSelectionDrag(initial, start, sideRect)
  if (selectionDrag) return selectionDrag
  const index = findNearestIndex(initial.redactions, start, sideRect, 0)
  const redaction = index === null ? undefined : initial.redactions[index]
  if (index === null || !redaction) return { kind: 'draw', start, initial }
  return { kind: 'move', start, initial, index, redaction }
}

function isOutsideSide(start: Point, end: Point): boolean {
  'worklet'
  return (
    Math.max(start.x, end.x) <= 0 ||
    Math.max(start.y, end.y) <= 0 ||
    Math.min(start.x, end.x) >= 1 ||
    Math.min(start.y, end.y) >= 1
  )
}

/** Returns the side's redactions when the finger of `drag` is at `point`. */
export function applyDrag(drag: RedactionDrag, point: Point, sideRect: Rect): SideRedactions {
  'worklet'
  const start = getSidePoint(drag.start, sideRect)
  const end = getSidePoint(point, sideRect)
  const offset = { x: end.x - start.x, y: end.y - start.y }
  const { redactions } = drag.initial

  switch (drag.kind) {
    case 'draw':
      if (isOutsideSide(start, end)) return { redactions, selectedIndex: null }
      // A new box stays unselected: its handles would catch the drag for the next line of text.
      return { redactions: [...redactions, createRedaction(start, end)], selectedIndex: null }
    case 'move':
      return replaceRedaction(redactions, drag.index, moveRedaction(drag.redaction, offset))
    case 'resize': {
      const { x, y } = getSidePoint(drag.movingCorner, sideRect)
      const fixedCorner = getSidePoint(drag.fixedCorner, sideRect)
      const resized = createRedaction(fixedCorner, { x: x + offset.x, y: y + offset.y })
      return replaceRedaction(redactions, drag.index, resized)
    }
  }
}
