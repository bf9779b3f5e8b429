import { getDistance, type Point, type Quad } from './geometry'
import { CORNER_INDICES, type CornerIndex, getCorner } from './quad'
import { interpolatePoints } from './vector'

/** An edge handle lies midway between corner `index` and the next corner. */
export interface QuadHandle {
  kind: 'corner' | 'edge'
  index: CornerIndex
}

export const QUAD_HANDLES = CORNER_INDICES.flatMap<QuadHandle>(index => [
  { kind: 'corner', index },
  { kind: 'edge', index },
])

export const HANDLE_TARGET_SIZE_PT = 48

/** The circle around a handle's square target. */
const HIT_RADIUS_PT = HANDLE_TARGET_SIZE_PT / Math.SQRT2

export function isSameHandle(handle: QuadHandle, other: QuadHandle | null | undefined): boolean {
  'worklet'
  return handle.kind === other?.kind && handle.index === other.index
}

export function isCornerOfHandle(cornerIndex: number, { kind, index }: QuadHandle): boolean {
  'worklet'
  return cornerIndex === index || (kind === 'edge' && cornerIndex === (index + 1) % 4)
}

export function getHandlePosition(quad: Quad, { kind, index }: QuadHandle): Point {
  'worklet'
  if (kind === 'corner') return quad[index]
  return interpolatePoints(quad[index], getCorner(quad, index + 1), 0.5)
}

/** Where targets overlap, the nearest handle wins, so none can cover another. */
export function findHandleAt(viewQuad: Quad, touchPoint: Point): QuadHandle | null {
  'worklet'
  let nearestHandle: QuadHandle | null = null
  let minDistance = HIT_RADIUS_PT
  for (const handle of QUAD_HANDLES) {
    const distance = getDistance(getHandlePosition(viewQuad, handle), touchPoint)
    if (distance <= minDistance) {
      nearestHandle = handle
      minDistance = distance
    }
  }
  return nearestHandle
}
