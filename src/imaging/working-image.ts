import { FilterMode, MipmapMode, type SkImage } from '@shopify/react-native-skia'

import type { Size } from '@/domain/geometry'
import type { RgbaImage } from '@/services/card-scanner'

import { decodeImage, getImageSize, readRgbaImage, renderImage, runAndDispose } from './skia-image'

export const MAX_WORKING_IMAGE_SIZE_PX = 3072

/** An upright, opaque photo: `skImage` for drawing, and the same pixels for the card scanner. */
export interface WorkingImage {
  skImage: SkImage
  rgba: RgbaImage
}

function getWorkingSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_WORKING_IMAGE_SIZE_PX / Math.max(width, height))
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  }
}

/** Reduces `source` to the size limit and flattens it on white. The caller disposes `skImage`. */
export function createWorkingImage(source: SkImage): WorkingImage {
  const size = getWorkingSize(getImageSize(source))
  const skImage = renderImage(size, canvas => {
    canvas.scale(size.width / source.width(), size.height / source.height())
    canvas.drawImageOptions(source, 0, 0, FilterMode.Linear, MipmapMode.Nearest)
  })
  return { skImage, rgba: readRgbaImage(skImage) }
}

/** Throws `ImageDecodeError` unless `bytes` is a JPEG or PNG. The caller disposes `skImage`. */
export function decodeWorkingImage(bytes: Uint8Array): WorkingImage {
  return runAndDispose(decodeImage(bytes), createWorkingImage)
}
