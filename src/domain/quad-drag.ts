import { clampPoint, getRectCorners } from './bounds'
import { clipPolygon, findNearestBorderPoint, type Polygon } from './convex-polygon'
import { getDistance, mapQuad, type Point, type Quad, type Rect } from './geometry'
import { type CornerIndex, getSide } from './quad'
import { isCornerOfHandle, type QuadHandle } from './quad-handles'
import {
  getOppositeLines,
  getRequiredAltitude,
  isChangeAllowed,
  type QuadLimits,
} from './quad-limits'
import {
  addPoints,
  getLineAngle,
  getSignedDistance,
  intersectLines,
  type Line,
  rotatePoint,
  scalePoint,
  subtractPoints,
  translateLine,
} from './vector'

const BISECTION_STEP_COUNT = 16

/** A triangle on `base` has no altitude under `altitude` if its apex is right of these lines. */
function getApexConstraints(base: Line, altitude: number): Line[] {
  'worklet'
  const [start, end] = base
  const direction = subtractPoints(end, start)
  const minBaseAngle = Math.asin(Math.min(1, altitude / getDistance(start, end)))
  return [
    translateLine(base, rotatePoint({ x: 0, y: altitude }, getLineAngle(base))),
    [start, addPoints(start, rotatePoint(direction, minBaseAngle))],
    [end, addPoints(end, rotatePoint(direction, -minBaseAngle))],
  ]
}

/** Takes the allowed position nearest to the target, so that the corner slides along a limit. */
function moveCorner(quad: Quad, index: CornerIndex, offset: Point, limits: QuadLimits): Quad {
  'worklet'
  const altitude = getRequiredAltitude(quad, limits)
  const constraints = getOppositeLines(quad, index).flatMap(base =>
    getApexConstraints(base, altitude),
  )
  const target = addPoints(quad[index], offset)
  let position = clampPoint(target, limits.bounds)
  if (constraints.some(line => getSignedDistance(position, line) < 0)) {
    const allowedRegion = constraints.reduce<Polygon>(clipPolygon, getRectCorners(limits.bounds))
    position = findNearestBorderPoint(allowedRegion, target) ?? quad[index]
  }
  return mapQuad(quad, (corner, cornerIndex) => (cornerIndex === index ? position : corner))
}

/** Puts side `index` on `line`. Its corners follow the adjacent sides, and then `bounds`. */
export function replaceSide(quad: Quad, index: CornerIndex, line: Line, bounds: Rect): Quad {
  'worklet'
  return mapQuad(quad, (corner, cornerIndex) => {
    if (!isCornerOfHandle(cornerIndex, { kind: 'edge', index })) return corner
    const adjacentSide = getSide(quad, cornerIndex === index ? index - 1 : index + 1)
    return clampPoint(intersectLines(adjacentSide, line), bounds)
  })
}

/** Translates a side by the largest part of `offset` that the limits allow. */
function moveEdge(quad: Quad, index: CornerIndex, offset: Point, limits: QuadLimits): Quad {
  'worklet'
  const translateSide = (ratio: number): Quad => {
    const line = translateLine(getSide(quad, index), scalePoint(offset, ratio))
    return replaceSide(quad, index, line, limits.bounds)
  }
  if (isChangeAllowed(quad, translateSide(1), limits)) return translateSide(1)

  let allowedRatio = 0
  for (let step = 1; step <= BISECTION_STEP_COUNT; step++) {
    const ratio = allowedRatio + 0.5 ** step
    if (isChangeAllowed(quad, translateSide(ratio), limits)) allowedRatio = ratio
  }
  return translateSide(allowedRatio)
}

/** Moves `handle` by `offset`. The result is convex, clockwise and within `limits`. */
export function moveHandle(
  quad: Quad,
  { kind, index }: QuadHandle,
  offset: Point,
  limits: QuadLimits,
): Quad {
  'worklet'
  if (kind === 'corner') return moveCorner(quad, index, offset, limits)
  return moveEdge(quad, index, offset, limits)
}
