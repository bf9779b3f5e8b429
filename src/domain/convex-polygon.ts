import { clampNumber, getDistance, type Point } from './geometry'
import {
  getSignedDistance,
  interpolatePoints,
  intersectLines,
  type Line,
  subtractPoints,
} from './vector'

export type Polygon = readonly Point[]

export function getSides(polygon: Polygon): Line[] {
  'worklet'
  return polygon.map((start, index) => [start, polygon[(index + 1) % polygon.length] ?? start])
}

/** Returns the part of `polygon` that lies on the right of `line`. */
export function clipPolygon(polygon: Polygon, line: Line): Polygon {
  'worklet'
  const clipped: Point[] = []
  for (const side of getSides(polygon)) {
    const isStartInside = getSignedDistance(side[0], line) >= 0
    const isEndInside = getSignedDistance(side[1], line) >= 0
    if (isStartInside) clipped.push(side[0])
    if (isStartInside !== isEndInside) clipped.push(intersectLines(side, line))
  }
  return clipped
}

function projectOntoSegment(point: Point, [start, end]: Line): Point {
  'worklet'
  const direction = subtractPoints(end, start)
  const offset = subtractPoints(point, start)
  const squaredLength = direction.x ** 2 + direction.y ** 2
  if (squaredLength === 0) return start
  const ratio = (offset.x * direction.x + offset.y * direction.y) / squaredLength
  return interpolatePoints(start, end, clampNumber(ratio, 0, 1))
}

/** Returns undefined for an empty polygon. */
export function findNearestBorderPoint(polygon: Polygon, point: Point): Point | undefined {
  'worklet'
  return getSides(polygon)
    .map(side => projectOntoSegment(point, side))
    .sort((first, second) => getDistance(first, point) - getDistance(second, point))[0]
}
