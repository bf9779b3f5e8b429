import type { Quad } from '@/domain/geometry'

/** Returns SVG path data, which unlike an `SkPath` needs no disposal. */
export function createQuadPath(quad: Quad): string {
  'worklet'
  return `M${quad.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}Z`
}
