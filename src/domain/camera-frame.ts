import { getRectCorners } from './bounds'
import type { DocumentCrop } from './document-format'
import { type FrameLayout, getVisibleRect } from './frame-mapping'
import type { Quad, Size } from './geometry'
import { CORNER_INDICES, getQuadSize, getSide } from './quad'
import { getSignedDistance } from './vector'

/** At this size a card is about 270 dpi in the working image, and a passport page 190 dpi. */
const MIN_LONG_SIDE_TO_FRAME_SHORT_SIDE_RATIO = 0.4
/** A card looks this elongated at a tilt of about 40°, where its depth blurs part of it. */
const MAX_APPARENT_ASPECT_RATIO = 2.1

/** All that reaches JavaScript of one camera frame. `crop` is in pixels of the unrotated buffer. */
export interface AnalyzedFrame extends FrameLayout {
  /** Read from a monotonic clock. */
  timeMs: number
  crop: DocumentCrop | null
  brightness: number
  sharpness: number
}

export type Framing = 'clipped' | 'tooSmall' | 'tilted' | 'acceptable'

function isQuadInside(quad: Quad, container: Quad): boolean {
  return quad.every(corner =>
    CORNER_INDICES.every(index => getSignedDistance(corner, getSide(container, index)) > 0),
  )
}

/** Classifies `quad`, in frame pixels, against the part of the frame that the user sees. */
export function getFraming(quad: Quad, frame: FrameLayout, viewSize: Size): Framing {
  if (!isQuadInside(quad, getRectCorners(getVisibleRect(frame, viewSize)))) return 'clipped'
  const { width, height } = getQuadSize(quad)
  const longSideLength = Math.max(width, height)
  const minLength = MIN_LONG_SIDE_TO_FRAME_SHORT_SIDE_RATIO * Math.min(frame.width, frame.height)
  if (longSideLength < minLength) return 'tooSmall'
  const aspectRatio = longSideLength / Math.min(width, height)
  return aspectRatio > MAX_APPARENT_ASPECT_RATIO ? 'tilted' : 'acceptable'
}
