import { getBoundingRect } from './bounds'
import { createFullImageQuad, mapQuad, type Quad, type Rect, type Size } from './geometry'
import {
  convertOffsetToPhoto,
  convertQuadToView,
  fitPhoto,
  type PhotoTransform,
} from './photo-transform'
import { addPoints } from './vector'

/** The clockwise quarter turns that make a buffer upright, by where the top of its scene points. */
const QUARTER_TURN_COUNTS = { up: 0, left: 1, down: 2, right: 3 }

/** The size of an unrotated frame buffer, and its orientation relative to the screen. */
export interface FrameLayout extends Size {
  orientation: keyof typeof QUARTER_TURN_COUNTS
}

function fitFrame({ width, height, orientation }: FrameLayout, target: Size): PhotoTransform {
  const targetRect = { x: 0, y: 0, width: target.width, height: target.height }
  return fitPhoto({ x: 0, y: 0, width, height }, QUARTER_TURN_COUNTS[orientation], targetRect)
}

/** The preview shows the frame upright and centred, scaled until it covers the view. */
function getPreviewTransform(frame: FrameLayout, viewSize: Size): PhotoTransform {
  const isSideways = frame.orientation === 'left' || frame.orientation === 'right'
  const { width, height } = isSideways ? { width: frame.height, height: frame.width } : frame
  const scale = Math.max(viewSize.width / width, viewSize.height / height)
  return { ...fitFrame(frame, viewSize), scale }
}

export function convertFrameQuadToView(quad: Quad, frame: FrameLayout, viewSize: Size): Quad {
  return convertQuadToView(quad, getPreviewTransform(frame, viewSize))
}

export function convertViewQuadToFrame(quad: Quad, frame: FrameLayout, viewSize: Size): Quad {
  const transform = getPreviewTransform(frame, viewSize)
  const { photoX, photoY, viewX, viewY } = transform
  return mapQuad(quad, ({ x, y }) => {
    const offset = convertOffsetToPhoto({ x: x - viewX, y: y - viewY }, transform)
    return addPoints({ x: photoX, y: photoY }, offset)
  })
}

/** The photo is upright. A frame with a different aspect ratio is a centred crop of it. */
export function convertFrameQuadToPhoto(quad: Quad, frame: FrameLayout, photoSize: Size): Quad {
  return convertQuadToView(quad, fitFrame(frame, photoSize))
}

/** Returns the part of the frame that the preview shows, in frame pixels. */
export function getVisibleRect(frame: FrameLayout, viewSize: Size): Rect {
  return getBoundingRect(convertViewQuadToFrame(createFullImageQuad(viewSize), frame, viewSize))
}
