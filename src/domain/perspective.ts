import { getDistance, type Point, type Quad } from './geometry'
import { type CornerIndex, getCorner } from './quad'
import { interpolatePoints, intersectLines } from './vector'

/**
 * Returns a corner's depth from the camera, where the document's centre has depth 1. A rectangle's
 * diagonals bisect each other, so any other ratio in the photo is due to perspective.
 */
export function getCornerDepth(quad: Quad, index: CornerIndex): number {
  const center = intersectLines([quad[0], quad[2]], [quad[1], quad[3]])
  const oppositeCorner = getCorner(quad, index + 2)
  return (2 * getDistance(center, oppositeCorner)) / getDistance(quad[index], oppositeCorner)
}

/** `ratio` is measured on the document, not in the photo. It extrapolates outside 0 to 1. */
export function interpolateCorners(
  quad: Quad,
  startIndex: CornerIndex,
  endIndex: CornerIndex,
  ratio: number,
): Point {
  const startWeight = (1 - ratio) * getCornerDepth(quad, startIndex)
  const endWeight = ratio * getCornerDepth(quad, endIndex)
  return interpolatePoints(quad[startIndex], quad[endIndex], endWeight / (startWeight + endWeight))
}
