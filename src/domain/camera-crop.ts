import { getBoundingRect, getRectCorners } from './bounds'
import { getQuadOrientation } from './crop'
import type { DocumentCrop, DocumentFormat } from './document-format'
import type { Quad, Size } from './geometry'
import { getMovementRatio } from './outline-tracking'
import { alignQuad } from './quad'

/** Allows for the hand's movement during the shutter lag, and for handles placed roughly. */
const MAX_OFFSET_TO_DIAGONAL_RATIO = 0.06

export interface CameraCrop {
  crop: DocumentCrop
  shouldAdjustCorners: boolean
}

interface CameraCropInput {
  photoSize: Size
  detectedCrop: DocumentCrop | null
  /** The outline that was on the screen, in photo pixels. */
  shownQuad: Quad
  /** True when `shownQuad` is only the centred guide, and says nothing about the document. */
  isGuide: boolean
  shownFormat: DocumentFormat
  /** A format that the user or the document has fixed. It overrides the detected one. */
  fixedFormat: DocumentFormat | null
}

/** Accepts the photo's detection if it is the object that the user saw outlined. */
export function selectCameraCrop({
  photoSize,
  detectedCrop,
  shownQuad,
  isGuide,
  shownFormat,
  fixedFormat,
}: CameraCropInput): CameraCrop {
  if (detectedCrop) {
    const offsetRatio = getMovementRatio(detectedCrop.quad, shownQuad, photoSize)
    if (isGuide || offsetRatio <= MAX_OFFSET_TO_DIAGONAL_RATIO) {
      const crop = { ...detectedCrop, format: fixedFormat ?? detectedCrop.format }
      return { crop, shouldAdjustCorners: false }
    }
  }
  // The corners of a live outline are numbered for the sideways frame buffer.
  const quad = alignQuad(shownQuad, getRectCorners(getBoundingRect(shownQuad)))
  const crop = { quad, format: shownFormat, orientation: getQuadOrientation(quad, photoSize) }
  return { crop, shouldAdjustCorners: true }
}
