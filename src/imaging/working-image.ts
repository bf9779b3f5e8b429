import { AlphaType, FilterMode, MipmapMode, type SkImage } from '@shopify/react-native-skia'

import { extractGamut, type GamutMatrix } from '@/domain/color-profile'
import type { Size } from '@/domain/geometry'
import type { RgbaImage } from '@/services/card-scanner'

import { decodeImage, getImageSize, readRgbaImage, renderImage, runAndDispose } from './skia-image'

export const MAX_WORKING_IMAGE_SIZE_PX = 3072

export interface PhotoPixels extends RgbaImage {
  /** Set when the pixels are not sRGB. Only the much smaller rectified side is converted. */
  gamutMatrix?: GamutMatrix
}

/** An upright, opaque photo: `skImage` for drawing, and the same pixels for the card scanner. */
export interface WorkingImage {
  skImage: SkImage
  rgba: PhotoPixels
}

function getWorkingSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_WORKING_IMAGE_SIZE_PX / Math.max(width, height))
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  }
}

/** Reduces `source` to the size limit and flattens it on white. */
function normalizeImage(source: SkImage): SkImage {
  const size = getWorkingSize(getImageSize(source))
  return renderImage(size, canvas => {
    canvas.scale(size.width / source.width(), size.height / source.height())
    canvas.drawImageOptions(source, 0, 0, FilterMode.Linear, MipmapMode.Nearest)
  })
}

/** Throws `ImageDecodeError` unless `bytes` is a JPEG or PNG. The caller disposes `skImage`. */
export function decodeWorkingImage(bytes: Uint8Array): WorkingImage {
  const gamut = extractGamut(bytes)
  const source = decodeImage(gamut?.untaggedBytes ?? bytes)
  const isOpaque = source.getImageInfo().alphaType === AlphaType.Opaque
  const isWithinLimit = Math.max(source.width(), source.height()) <= MAX_WORKING_IMAGE_SIZE_PX
  const skImage = isOpaque && isWithinLimit ? source : runAndDispose(source, normalizeImage)
  return { skImage, rgba: { ...readRgbaImage(skImage), gamutMatrix: gamut?.matrix } }
}
