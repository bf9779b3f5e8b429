import { AlphaType, FilterMode, MipmapMode, type SkImage } from '@shopify/react-native-skia'

import { extractGamut, type GamutMatrix } from '@/domain/color-profile'
import type { Size } from '@/domain/geometry'
import type { RgbaImage } from '@/services/card-scanner'

import { decodeImage, getImageSize, readRgbaImage, renderImage, runAndDispose } from './skia-image'

export const MAX_WORKING_IMAGE_SIZE_PX = 3072

/** An upright, opaque photo with no side above `MAX_WORKING_IMAGE_SIZE_PX`. */
export interface WorkingImage extends RgbaImage {
  /** Set when the pixels are not sRGB. Only the much smaller rectified side is converted. */
  gamutMatrix?: GamutMatrix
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

/** Throws `ImageDecodeError` unless `bytes` is a JPEG or PNG. */
export function decodeWorkingImage(bytes: Uint8Array): WorkingImage {
  const gamut = extractGamut(bytes)
  const source = decodeImage(gamut?.untaggedBytes ?? bytes)
  const isOpaque = source.getImageInfo().alphaType === AlphaType.Opaque
  const isWithinLimit = Math.max(source.width(), source.height()) <= MAX_WORKING_IMAGE_SIZE_PX
  const image = isOpaque && isWithinLimit ? source : runAndDispose(source, normalizeImage)
  return { ...runAndDispose(image, readRgbaImage), gamutMatrix: gamut?.matrix }
}
