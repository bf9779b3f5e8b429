import { getRectCenter } from './bounds'
import { fitRect, mapQuad, type Point, type Quad, type Rect } from './geometry'
import { addPoints, rotatePoint, scalePoint } from './vector'
import { applyViewport, type Viewport } from './viewport'

/**
 * Maps photo pixels to view points: (photoX, photoY) appears at (viewX, viewY), and the photo is
 * scaled and rotated around it. The fields are plain numbers, so that Reanimated can animate them.
 */
export interface PhotoTransform {
  photoX: number
  photoY: number
  viewX: number
  viewY: number
  scale: number
  angleRadians: number
}

export const IDENTITY_TRANSFORM: PhotoTransform = {
  photoX: 0,
  photoY: 0,
  viewX: 0,
  viewY: 0,
  scale: 1,
  angleRadians: 0,
}

/** Turns `photoRect` clockwise by `quarterTurnCount`, and fits it in the middle of `viewRect`. */
export function fitPhoto(
  photoRect: Rect,
  quarterTurnCount: number,
  viewRect: Rect,
): PhotoTransform {
  const { width, height } = photoRect
  const turnedSize = quarterTurnCount % 2 === 0 ? photoRect : { width: height, height: width }
  const photoCenter = getRectCenter(photoRect)
  const viewCenter = getRectCenter(viewRect)
  return {
    photoX: photoCenter.x,
    photoY: photoCenter.y,
    viewX: viewCenter.x,
    viewY: viewCenter.y,
    scale: fitRect(turnedSize, viewRect).width / turnedSize.width,
    angleRadians: (quarterTurnCount * Math.PI) / 2,
  }
}

export function zoomTransform(transform: PhotoTransform, viewport: Viewport): PhotoTransform {
  'worklet'
  const { x, y } = applyViewport({ x: transform.viewX, y: transform.viewY }, viewport)
  return { ...transform, viewX: x, viewY: y, scale: transform.scale * viewport.scale }
}

export function convertPointToView({ x, y }: Point, transform: PhotoTransform): Point {
  'worklet'
  const { photoX, photoY, viewX, viewY, scale, angleRadians } = transform
  const offset = rotatePoint({ x: x - photoX, y: y - photoY }, angleRadians)
  return addPoints({ x: viewX, y: viewY }, scalePoint(offset, scale))
}

export function convertQuadToView(quad: Quad, transform: PhotoTransform): Quad {
  'worklet'
  return mapQuad(quad, corner => convertPointToView(corner, transform))
}

export function convertOffsetToPhoto(viewOffset: Point, transform: PhotoTransform): Point {
  'worklet'
  return scalePoint(rotatePoint(viewOffset, -transform.angleRadians), 1 / transform.scale)
}
