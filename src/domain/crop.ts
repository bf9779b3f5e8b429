import { getRectCenter, getRectCorners } from './bounds'
import {
  type DocumentCrop,
  type DocumentFormat,
  getSideSizeMm,
  type SideOrientation,
} from './document-format'
import { fitRect, mapQuad, type Point, type Quad, type Size } from './geometry'
import { getCornerDepth } from './perspective'
import { type CornerIndex, rotateQuad } from './quad'
import { getLineAngle, interpolatePoints, scalePoint, subtractPoints } from './vector'

/** Typical of a phone's main camera. */
const FOCAL_LENGTH_TO_LONG_SIDE_RATIO = 0.72
const CENTERED_QUAD_TO_PHOTO_RATIO = 0.7

/** Returns the crop of the same region whose result is turned 90° clockwise. */
export function rotateCrop({ quad, format, orientation }: DocumentCrop): DocumentCrop {
  return {
    quad: rotateQuad(quad, 1),
    format,
    orientation: orientation === 'landscape' ? 'portrait' : 'landscape',
  }
}

/** Returns the clockwise quarter turns of the photo, 0 to 3, that bring the top of `quad` up. */
export function getQuarterTurnCount(quad: Quad): number {
  const leftMidpoint = interpolatePoints(quad[0], quad[3], 0.5)
  const rightMidpoint = interpolatePoints(quad[1], quad[2], 0.5)
  return (4 - Math.round(getLineAngle([leftMidpoint, rightMidpoint]) / (Math.PI / 2))) % 4
}

/** Returns a landscape rectangle with the proportions of `format`, in the middle of the photo. */
export function createCenteredQuad(photoSize: Size, format: DocumentFormat): Quad {
  const rect = fitRect(getSideSizeMm({ format, orientation: 'landscape' }), photoSize)
  return mapQuad(getRectCorners(rect), corner =>
    interpolatePoints(getRectCenter(rect), corner, CENTERED_QUAD_TO_PHOTO_RATIO),
  )
}

/** Compares the sides in camera space, because a tilt can make the long side look shorter. */
export function getQuadOrientation(quad: Quad, { width, height }: Size): SideOrientation {
  const focalLengthPx = FOCAL_LENGTH_TO_LONG_SIDE_RATIO * Math.max(width, height)
  const opticalCenter = { x: width / 2, y: height / 2 }

  function unprojectCorner(index: CornerIndex): Point & { z: number } {
    const depth = getCornerDepth(quad, index)
    const { x, y } = scalePoint(subtractPoints(quad[index], opticalCenter), depth)
    return { x, y, z: focalLengthPx * depth }
  }

  function measureSide(startIndex: CornerIndex, endIndex: CornerIndex): number {
    const start = unprojectCorner(startIndex)
    const end = unprojectCorner(endIndex)
    return Math.hypot(end.x - start.x, end.y - start.y, end.z - start.z)
  }

  return measureSide(0, 1) >= measureSide(0, 3) ? 'landscape' : 'portrait'
}
