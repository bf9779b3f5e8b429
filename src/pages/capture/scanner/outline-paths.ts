import { getDistance, type Point, type Quad } from '@/domain/geometry'
import { CORNER_INDICES, getCorner } from '@/domain/quad'
import { interpolatePoints } from '@/domain/vector'

const CORNER_RADIUS_PT = 13
const BRACKET_LENGTH_PT = 34

function formatPoint({ x, y }: Point): string {
  'worklet'
  return `${x.toFixed(2)} ${y.toFixed(2)}`
}

/** Returns SVG path data, without its first command, that runs `armLength` along both sides. */
function createCornerSegment(quad: Quad, index: number, armLength: number): string {
  'worklet'
  const corner = getCorner(quad, index)
  const formatArmPoint = (direction: -1 | 1, distance: number): string => {
    const neighbor = getCorner(quad, index + direction)
    const ratio = Math.min(distance / getDistance(corner, neighbor), 0.5)
    return formatPoint(interpolatePoints(corner, neighbor, ratio))
  }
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
  const segments = CORNER_INDICES.map(index => createCornerSegment(quad, index, BRACKET_LENGTH_PT))
  return `M${segments.join('M')}`
}
