import { type DocumentCrop, getSideSizeMm, MM_PER_INCH } from './document-format'
import { getQuadSize } from './quad'
import { MIN_READABLE_SHARPNESS } from './sharpness'

/** At this density a letter of 1 mm, the smallest print on an ID, is 6 pixels high. */
const MIN_READABLE_DENSITY_DPI = 150

export type QualityWarning = 'tooSmall' | 'blurred'

/** Returns the photo's pixels per inch of document, along the axis that has fewer. */
function getSourceDensityDpi(crop: DocumentCrop): number {
  const sizePx = getQuadSize(crop.quad)
  const sizeMm = getSideSizeMm(crop)
  return Math.min(sizePx.width / sizeMm.width, sizePx.height / sizeMm.height) * MM_PER_INCH
}

/** A small crop is also blurred once enlarged, so its size takes precedence as the cause. */
export function getQualityWarning(crop: DocumentCrop, sharpness: number): QualityWarning | null {
  if (getSourceDensityDpi(crop) < MIN_READABLE_DENSITY_DPI) return 'tooSmall'
  return sharpness < MIN_READABLE_SHARPNESS ? 'blurred' : null
}
