import { getSideSizeMm } from '@/domain/document-format'
import { createFullImageQuad, mapQuad, type Point, type Quad, type Size } from '@/domain/geometry'
import { rotatePoint } from '@/domain/vector'

import { type SpecimenName, SPECIMENS } from '../specimen-catalog'
import { mapUnitPoint } from './homography'

export interface Pose {
  /** The specimen's centre, in fractions of the image's width and height. */
  center?: Point
  /** The specimen's width before rotation and tilt, divided by the image's width. */
  widthRatio: number
  /** Clockwise rotation in the plane of the table. */
  rotationDegrees?: number
  /** The angle between the camera's axis and the normal of the table. */
  tiltDegrees?: number
  /** The direction in which the table recedes: 0 is the top of the image, 90 its right. */
  tiltDirectionDegrees?: number
}

/** A phone's main camera: 26 mm on a 36 mm frame. */
const FOCAL_LENGTH_TO_LONG_SIDE_RATIO = 26 / 36
const RADIANS_PER_DEGREE = Math.PI / 180
const LOWER_HALF_OF_UNIT_SQUARE: Quad = [
  { x: 0, y: 0.5 },
  { x: 1, y: 0.5 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
]

/** Returns the specimen's corners as a pinhole camera that points at its centre sees them. */
export function projectQuad(specimen: SpecimenName, imageSize: Size, pose: Pose): Quad {
  const {
    center = { x: 0.5, y: 0.5 },
    widthRatio,
    rotationDegrees = 0,
    tiltDegrees = 0,
    tiltDirectionDegrees = 0,
  } = pose
  const sizeMm = getSideSizeMm(SPECIMENS[specimen].layout)
  const width = widthRatio * imageSize.width
  const height = (width * sizeMm.height) / sizeMm.width
  const focalLengthPx =
    Math.max(imageSize.width, imageSize.height) * FOCAL_LENGTH_TO_LONG_SIDE_RATIO
  const tilt = tiltDegrees * RADIANS_PER_DEGREE

  return mapQuad(createFullImageQuad({ width, height }), corner => {
    const centered = { x: corner.x - width / 2, y: corner.y - height / 2 }
    // In this frame the tilt axis is the x axis.
    const { x, y } = rotatePoint(
      centered,
      (rotationDegrees - tiltDirectionDegrees) * RADIANS_PER_DEGREE,
    )
    const scale = focalLengthPx / (focalLengthPx - y * Math.sin(tilt))
    const offset = rotatePoint(
      { x: x * scale, y: y * Math.cos(tilt) * scale },
      tiltDirectionDegrees * RADIANS_PER_DEGREE,
    )
    return { x: center.x * imageSize.width + offset.x, y: center.y * imageSize.height + offset.y }
  })
}

/** Returns the corners of the data page, given the corners of `passport-spread`. */
export function getDataPageQuad(spreadQuad: Quad): Quad {
  return mapQuad(LOWER_HALF_OF_UNIT_SQUARE, corner => mapUnitPoint(spreadQuad, corner))
}
