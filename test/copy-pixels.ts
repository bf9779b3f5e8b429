import type { Rect } from '@/domain/geometry'
import type { RgbaImage } from '@/services/card-scanner'

import { getAreaPixels } from './image-pixels'

const CARD_HEIGHT_PX = 638

/** The limit, out of 255, for the JPEG ringing in the outermost 2 px of a black box. */
export const MAX_ENCODED_BLACK_LEVEL = 80

/** `area` is in fractions of the landscape card at the top of `copy`. */
function getCardPixels(copy: RgbaImage, area: Rect) {
  return getAreaPixels({ ...copy, height: CARD_HEIGHT_PX }, area)
}

/** Returns the brightest channel value inside `area` of the first card. */
export function getMaxCardLevel(copy: RgbaImage, area: Rect) {
  const channelValues = getCardPixels(copy, area).flat()
  return Math.max(...new Set(channelValues))
}

/** Returns the fraction of the first card's middle that has the red tint of the stamp. */
export function getWatermarkRatio(copy: RgbaImage) {
  const pixels = getCardPixels(copy, { x: 0.35, y: 0.35, width: 0.3, height: 0.25 })
  return pixels.filter(([red, green]) => red > green + 25).length / pixels.length
}

/** Returns the fraction of light pixels in the dark band below the first card. */
export function getFooterTextRatio(copy: RgbaImage) {
  const pixels = getCardPixels(copy, { x: 0, y: 1, width: 1, height: 0.11 })
  return pixels.filter(([red]) => red > 128).length / pixels.length
}
