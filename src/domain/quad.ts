import { getDistance, mapQuad, type Point, type Quad, type Size } from './geometry'
import { interpolatePoints, type Line } from './vector'

export const CORNER_INDICES = [0, 1, 2, 3] as const
export type CornerIndex = (typeof CORNER_INDICES)[number]

/** `index` wraps around in both directions. */
export function getCorner(quad: Quad, index: number): Point {
  'worklet'
  return quad[(((index % 4) + 4) % 4) as CornerIndex]
}

/** Returns the side from corner `index` to the next corner. Side 0 is the top. */
export function getSide(quad: Quad, index: number): Line {
  'worklet'
  return [getCorner(quad, index), getCorner(quad, index + 1)]
}

/** Returns the mean length of each pair of opposite sides. */
export function getQuadSize(quad: Quad): Size {
  const getLength = (index: number): number => getDistance(...getSide(quad, index))
  return { width: (getLength(0) + getLength(2)) / 2, height: (getLength(1) + getLength(3)) / 2 }
}

/** Compares the corners that have the same index. */
export function getMaxCornerDistance(first: Quad, second: Quad): number {
  return Math.max(...CORNER_INDICES.map(index => getDistance(first[index], second[index])))
}

/** Renumbers the corners, so that the rectified image turns clockwise. No corner moves. */
export function rotateQuad(quad: Quad, quarterTurnCount: number): Quad {
  'worklet'
  return mapQuad(quad, (_, index) => getCorner(quad, index - quarterTurnCount))
}

/** Renumbers the corners of `quad`, so that each is near the same corner of `reference`. */
export function alignQuad(quad: Quad, reference: Quad): Quad {
  'worklet'
  const totalDistances = CORNER_INDICES.map(quarterTurnCount =>
    rotateQuad(quad, quarterTurnCount).reduce(
      (sum, corner, index) => sum + getDistance(corner, getCorner(reference, index)),
      0,
    ),
  )
  return rotateQuad(quad, totalDistances.indexOf(Math.min(...totalDistances)))
}

export function interpolateQuads(start: Quad, end: Quad, ratio: number): Quad {
  'worklet'
  return mapQuad(start, (corner, index) => interpolatePoints(corner, end[index], ratio))
}
