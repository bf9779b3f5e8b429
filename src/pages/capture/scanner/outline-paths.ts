import { clampNumber, getDistance, mapQuad, type Point, type Quad } from '@/domain/geometry'
import { CORNER_INDICES, getCorner } from '@/domain/quad'
import { interpolatePoints } from '@/domain/vector'

const CORNER_RADIUS_PT = 13
const BRACKET_LENGTH_PT = 34
/** White brackets would not show on the edge of a white card. */
const BRACKET_OUTSET_PT = 9

function formatPoint({ x, y }: Point): string {
  'worklet'
  return `${x.toFixed(2)} ${y.toFixed(2)}`
}

/** Moves at most half of the way. A negative `distance` moves away from `target`. */
function movePointTowards(point: Point, target: Point, distance: number): Point {
  'worklet'
  // The ratio is infinite for coincident points, and native Skia throws on a path with NaN.
  const ratio = clampNumber(distance / getDistance(point, target), -0.5, 0.5)
  return interpolatePoints(point, target, ratio)
}

/** Returns SVG path data, without its first command, that runs `armLength` along both sides. */
function createCornerSegment(quad: Quad, index: number, armLength: number): string {
  'worklet'
  const corner = getCorner(quad, index)
  const formatArmPoint = (direction: -1 | 1, distance: number): string =>
    formatPoint(movePointTowards(corner, getCorner(quad, index + direction), distance))
  return [
    formatArmPoint(-1, armLength),
    `L${formatArmPoint(-1, CORNER_RADIUS_PT)}`,
    `Q${formatPoint(corner)} ${formatArmPoint(1, CORNER_RADIUS_PT)}`,
    `L${formatArmPoint(1, armLength)}`,
  ].join('')
}

export function createRoundedQuadPath(quad: Quad): string {
  'worklet'
  const segments = CORNER_INDICES.map(index => createCornerSegment(quad, index, CORNER_RADIUS_PT))
  return `M${segments.join('L')}Z`
}

export function createBracketsPath(quad: Quad): string {
  'worklet'
  const outerQuad = mapQuad(quad, (corner, index) => {
    const shiftedCorner = movePointTowards(corner, getCorner(quad, index - 1), -BRACKET_OUTSET_PT)
    return movePointTowards(shiftedCorner, getCorner(quad, index + 1), -BRACKET_OUTSET_PT)
  })
  const segments = CORNER_INDICES.map(index =>
    createCornerSegment(outerQuad, index, BRACKET_LENGTH_PT),
  )
  return `M${segments.join('M')}`
}
