import { clampPoint } from './bounds'
import { mapQuad, type Quad } from './geometry'
import { getMaxCornerDistance, getSide } from './quad'
import { replaceSide } from './quad-drag'
import type { QuadHandle } from './quad-handles'
import { isChangeAllowed, type QuadLimits } from './quad-limits'
import { interpolatePoints } from './vector'

const CORNER_SEARCH_LENGTH_RATIO = 0.25
const MIN_SNAP_DISTANCE_PX = 0.5
/** Two sides that meet at a flat angle can intersect far from where either was released. */
const MAX_SNAP_DISTANCE_TO_RADIUS_RATIO = 2

export interface SnapRequest {
  quad: Quad
  handle: QuadHandle
  searchRadiusPx: number
}

/**
 * Returns the quad along whose sides to search for edges. For a corner it is the quad shrunk towards
 * that corner, so that the corner snaps even while its neighbours are still far from the card.
 */
export function getSearchQuad({ quad, handle }: SnapRequest): Quad {
  if (handle.kind === 'edge') return quad
  return mapQuad(quad, corner =>
    interpolatePoints(quad[handle.index], corner, CORNER_SEARCH_LENGTH_RATIO),
  )
}

/**
 * Moves the request's handle, and nothing else, to its position in `refinedQuad`. Returns null
 * when no edge is near, or when the result would break `limits`.
 */
export function snapHandle(
  { quad, handle, searchRadiusPx }: SnapRequest,
  refinedQuad: Quad,
  limits: QuadLimits,
): Quad | null {
  const snappedQuad =
    handle.kind === 'edge'
      ? replaceSide(quad, handle.index, getSide(refinedQuad, handle.index), limits.bounds)
      : mapQuad(quad, (corner, index) =>
          index === handle.index ? clampPoint(refinedQuad[index], limits.bounds) : corner,
        )
  const distancePx = getMaxCornerDistance(quad, snappedQuad)
  const isNear = distancePx <= searchRadiusPx * MAX_SNAP_DISTANCE_TO_RADIUS_RATIO
  const hasMoved = distancePx >= MIN_SNAP_DISTANCE_PX
  return hasMoved && isNear && isChangeAllowed(quad, snappedQuad, limits) ? snappedQuad : null
}
