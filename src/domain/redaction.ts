import { clampNumber, type Point, type Rect, type Size } from './geometry'

/** An area to fill with black, in fractions of its side's width and height. */
export type Redaction = Rect

/** About 1 mm on a card. A smaller box would be hard to see and to select. */
const MIN_REDACTION_SIZE = 0.02

/** Moves `redaction` by `offset`, as far as it stays on the side. */
export function moveRedaction({ x, y, width, height }: Redaction, offset: Point): Redaction {
  'worklet'
  return {
    x: clampNumber(x + offset.x, 0, 1 - width),
    y: clampNumber(y + offset.y, 0, 1 - height),
    width,
    height,
  }
}

/** Returns the part of the side between two opposite corners, which may be in any order. */
export function createRedaction(start: Point, end: Point): Redaction {
  'worklet'
  const x = Math.max(Math.min(start.x, end.x), 0)
  const y = Math.max(Math.min(start.y, end.y), 0)
  const right = Math.min(Math.max(start.x, end.x), 1)
  const bottom = Math.min(Math.max(start.y, end.y), 1)
  const width = Math.max(right - x, MIN_REDACTION_SIZE)
  const height = Math.max(bottom - y, MIN_REDACTION_SIZE)
  return { x: Math.min(x, 1 - width), y: Math.min(y, 1 - height), width, height }
}

/** Moves the bottom-right corner of `redaction` by `offset`, keeping its top-left corner. */
export function resizeRedaction(redaction: Redaction, offset: Point): Redaction {
  const { x, y, width, height } = redaction
  return createRedaction(redaction, {
    x: x + Math.max(width + offset.x, 0),
    y: y + Math.max(height + offset.y, 0),
  })
}

/** Converts `redaction` to the coordinates in which its side occupies `sideRect`. */
export function getRedactionRect({ x, y, width, height }: Redaction, sideRect: Rect): Rect {
  'worklet'
  return {
    x: sideRect.x + x * sideRect.width,
    y: sideRect.y + y * sideRect.height,
    width: width * sideRect.width,
    height: height * sideRect.height,
  }
}

/** Returns every pixel that `redaction` touches, so that no pixel is only partly covered. */
export function getRedactionPixelRect(redaction: Redaction, sideSizePx: Size): Rect {
  const rect = getRedactionRect(redaction, { x: 0, y: 0, ...sideSizePx })
  const x = Math.floor(rect.x)
  const y = Math.floor(rect.y)
  const right = Math.min(Math.ceil(rect.x + rect.width), sideSizePx.width)
  const bottom = Math.min(Math.ceil(rect.y + rect.height), sideSizePx.height)
  return { x, y, width: right - x, height: bottom - y }
}
