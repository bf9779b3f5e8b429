import { getBoundingRect } from './bounds'
import { createFullImageQuad, type Point, type Quad, type Rect, type Size } from './geometry'
import { CORNER_INDICES, type CornerIndex, getCorner, getSide } from './quad'
import { getSignedDistance, type Line } from './vector'

const MIN_ALTITUDE_TO_SHORT_SIDE_RATIO = 0.05
const ROUNDING_TOLERANCE = 1e-6

/** Both values are in the unit of the quad. */
export interface QuadLimits {
  bounds: Rect
  minAltitude: number
}

/** The bounds cover the photo and `knownCorners`, since a detected corner can lie outside it. */
export function getPhotoLimits(photoSize: Size, knownCorners: readonly Point[]): QuadLimits {
  return {
    bounds: getBoundingRect([...createFullImageQuad(photoSize), ...knownCorners]),
    minAltitude: MIN_ALTITUDE_TO_SHORT_SIDE_RATIO * Math.min(photoSize.width, photoSize.height),
  }
}

/** Returns the three lines between the other corners, each with corner `index` on its right. */
export function getOppositeLines(quad: Quad, index: CornerIndex): Line[] {
  'worklet'
  const diagonal: Line = [getCorner(quad, index + 1), getCorner(quad, index + 3)]
  return [getSide(quad, index + 1), getSide(quad, index + 2), diagonal]
}

/**
 * Returns the smallest distance from a corner to a line through two other corners. It is negative
 * for a concave or crossed quad, and near zero for a tiny, thin or almost triangular one.
 */
function getMinAltitude(quad: Quad): number {
  'worklet'
  const altitudes = CORNER_INDICES.flatMap(index =>
    getOppositeLines(quad, index).map(line => getSignedDistance(quad[index], line)),
  )
  return Math.min(...altitudes)
}

/** A detected or halved quad can start below the limit. It may then grow, but not shrink. */
export function getRequiredAltitude(quad: Quad, limits: QuadLimits): number {
  'worklet'
  return Math.min(limits.minAltitude, getMinAltitude(quad))
}

export function isChangeAllowed(quad: Quad, changedQuad: Quad, limits: QuadLimits): boolean {
  'worklet'
  return getMinAltitude(changedQuad) >= getRequiredAltitude(quad, limits) - ROUNDING_TOLERANCE
}
