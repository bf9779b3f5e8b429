import type { Point, Quad } from '@/domain/geometry'

/** A 3x3 matrix in row-major order. */
type Homography = [number, number, number, number, number, number, number, number, number]

/** Returns the homography that maps the unit square to the quad (Heckbert, 1989). */
export function computeHomography([topLeft, topRight, bottomRight, bottomLeft]: Quad): Homography {
  const right = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y }
  const bottom = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y }
  const skew = { x: topLeft.x - topRight.x - bottom.x, y: topLeft.y - topRight.y - bottom.y }
  const determinant = right.x * bottom.y - right.y * bottom.x
  const perspectiveX = (skew.x * bottom.y - skew.y * bottom.x) / determinant
  const perspectiveY = (right.x * skew.y - right.y * skew.x) / determinant
  return [
    topRight.x * (1 + perspectiveX) - topLeft.x,
    bottomLeft.x * (1 + perspectiveY) - topLeft.x,
    topLeft.x,
    topRight.y * (1 + perspectiveX) - topLeft.y,
    bottomLeft.y * (1 + perspectiveY) - topLeft.y,
    topLeft.y,
    perspectiveX,
    perspectiveY,
    1,
  ]
}

/** Maps a point of the unit square to the corresponding point of `quad`. */
export function mapUnitPoint(quad: Quad, { x, y }: Point): Point {
  const matrix = computeHomography(quad)
  const divisor = matrix[6] * x + matrix[7] * y + matrix[8]
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / divisor,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / divisor,
  }
}
