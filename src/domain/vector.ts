import { getDistance, type Point } from './geometry'

/** The infinite line through two points, directed from `start` to `end`. */
export type Line = readonly [start: Point, end: Point]

export function addPoints(first: Point, second: Point): Point {
  'worklet'
  return { x: first.x + second.x, y: first.y + second.y }
}

export function subtractPoints(first: Point, second: Point): Point {
  'worklet'
  return { x: first.x - second.x, y: first.y - second.y }
}

export function scalePoint({ x, y }: Point, factor: number): Point {
  'worklet'
  return { x: x * factor, y: y * factor }
}

/** Rotates around the origin. The y axis points down, so a positive angle turns clockwise. */
export function rotatePoint({ x, y }: Point, angleRadians: number): Point {
  'worklet'
  const cosine = Math.cos(angleRadians)
  const sine = Math.sin(angleRadians)
  return { x: x * cosine - y * sine, y: x * sine + y * cosine }
}

export function interpolatePoints(start: Point, end: Point, ratio: number): Point {
  'worklet'
  return addPoints(start, scalePoint(subtractPoints(end, start), ratio))
}

export function getLineAngle([start, end]: Line): number {
  'worklet'
  return Math.atan2(end.y - start.y, end.x - start.x)
}

/** Returns a positive distance on the right of the line, which is the inside of a quad's side. */
export function getSignedDistance(point: Point, [start, end]: Line): number {
  'worklet'
  const direction = subtractPoints(end, start)
  const offset = subtractPoints(point, start)
  return (direction.x * offset.y - direction.y * offset.x) / getDistance(start, end)
}

export function translateLine([start, end]: Line, offset: Point): Line {
  'worklet'
  return [addPoints(start, offset), addPoints(end, offset)]
}

/** Returns non-finite coordinates for parallel lines. */
export function intersectLines([start, end]: Line, other: Line): Point {
  'worklet'
  const startDistance = getSignedDistance(start, other)
  const endDistance = getSignedDistance(end, other)
  return interpolatePoints(start, end, startDistance / (startDistance - endDistance))
}

/** `first` and `second` have the same length. */
export function getDotProduct(first: readonly number[], second: readonly number[]): number {
  return first.reduce((sum, value, index) => sum + value * second[index]!, 0)
}
