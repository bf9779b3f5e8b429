import { type AnalyzedFrame, type Framing, getFraming } from './camera-frame'
import type { Quad, Size } from './geometry'
import { alignQuad, getMaxCornerDistance } from './quad'
import { MIN_CAPTURE_SHARPNESS } from './sharpness'

const MAX_MOVEMENT_TO_DIAGONAL_RATIO = 0.02
/** Counted from the first missed frame, so one miss keeps the outline at any frame rate. */
const OUTLINE_TIMEOUT_MS = 300

/** The document's outline across frames, in frame pixels. */
export interface TrackedOutline {
  quad: Quad
  framing: Framing
  isSharp: boolean
  /** The quad at `stableStartTimeMs`. Movement is measured from it, so slow drift accumulates. */
  stableQuad: Quad
  stableStartTimeMs: number
  /** Null when the latest frame had a detection. */
  missStartTimeMs: number | null
}

/** Returns the largest distance between corresponding corners, divided by the image's diagonal. */
export function getMovementRatio(quad: Quad, reference: Quad, { width, height }: Size): number {
  return getMaxCornerDistance(alignQuad(quad, reference), reference) / Math.hypot(width, height)
}

function trackMiss(outline: TrackedOutline, timeMs: number): TrackedOutline | null {
  const missStartTimeMs = outline.missStartTimeMs ?? timeMs
  return timeMs - missStartTimeMs < OUTLINE_TIMEOUT_MS ? { ...outline, missStartTimeMs } : null
}

/** Returns the outline after `frame`, or null when it is lost. */
export function trackOutline(
  outline: TrackedOutline | null,
  frame: AnalyzedFrame,
  viewSize: Size,
): TrackedOutline | null {
  if (!frame.crop) return outline && trackMiss(outline, frame.timeMs)

  const { quad } = frame.crop
  const framing = getFraming(quad, frame, viewSize)
  const isStable =
    outline?.framing === framing &&
    getMovementRatio(quad, outline.stableQuad, frame) <= MAX_MOVEMENT_TO_DIAGONAL_RATIO
  return {
    quad,
    framing,
    isSharp: frame.sharpness >= MIN_CAPTURE_SHARPNESS,
    stableQuad: isStable ? outline.stableQuad : quad,
    stableStartTimeMs: isStable ? outline.stableStartTimeMs : frame.timeMs,
    missStartTimeMs: null,
  }
}
