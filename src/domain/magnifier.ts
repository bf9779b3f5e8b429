import { getDistance, type Point, type Size } from './geometry'
import type { PhotoTransform } from './photo-transform'

export const MAGNIFIER_RADIUS_PT = 56

const MAGNIFICATION = 3
const VIEW_MARGIN_PT = 12
/** The magnifier changes side once the finger is this close to its rim. */
const FINGER_CLEARANCE_PT = 56

/**
 * Returns the magnifier's centre: a top corner of the view, where no hand covers it. It starts on
 * the side away from the finger, and stays at `previousCenter` until the finger comes near.
 */
export function getMagnifierCenter(
  touchPoint: Point,
  previousCenter: Point | null,
  viewSize: Size,
): Point {
  'worklet'
  const minDistance = MAGNIFIER_RADIUS_PT + FINGER_CLEARANCE_PT
  if (previousCenter && getDistance(previousCenter, touchPoint) >= minDistance) {
    return previousCenter
  }
  const inset = VIEW_MARGIN_PT + MAGNIFIER_RADIUS_PT
  return { x: touchPoint.x < viewSize.width / 2 ? viewSize.width - inset : inset, y: inset }
}

/** Returns `transform` magnified, with `photoPoint` at the origin. */
export function magnifyTransform(transform: PhotoTransform, photoPoint: Point): PhotoTransform {
  'worklet'
  return {
    photoX: photoPoint.x,
    photoY: photoPoint.y,
    viewX: 0,
    viewY: 0,
    scale: transform.scale * MAGNIFICATION,
    angleRadians: transform.angleRadians,
  }
}
