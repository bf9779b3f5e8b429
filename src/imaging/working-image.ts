import {
  AlphaType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia'

import { extractGamut, type GamutMatrix } from '@/domain/color-profile'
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

function createGamutPaint(matrix: GamutMatrix): SkPaint {
  const { ColorFilter } = Skia
  const colorMatrix = [...matrix.flatMap(row => [...row, 0, 0]), ...[0, 0, 0, 1, 0]]
  const toLinearSrgb = ColorFilter.MakeCompose(
    ColorFilter.MakeMatrix(colorMatrix),
    ColorFilter.MakeSRGBToLinearGamma(),
  )
  const paint = Skia.Paint()
  paint.setColorFilter(ColorFilter.MakeCompose(ColorFilter.MakeLinearToSRGBGamma(), toLinearSrgb))
  return paint
}

/** Reduces `source` to the size limit, converts it to sRGB and flattens it on white. */
function normalizeImage(source: SkImage, gamutMatrix?: GamutMatrix): SkImage {
  const size = getWorkingSize(getImageSize(source))
  return runAndDispose(gamutMatrix ? createGamutPaint(gamutMatrix) : Skia.Paint(), paint =>
    renderImage(size, canvas => {
      canvas.scale(size.width / source.width(), size.height / source.height())
      canvas.drawImageOptions(source, 0, 0, FilterMode.Linear, MipmapMode.Nearest, paint)
    }),
  )
}

/** Throws `ImageDecodeError` unless `bytes` is a JPEG or PNG. The caller disposes `skImage`. */
export function decodeWorkingImage(bytes: Uint8Array): WorkingImage {
  // On a phone, Skia's surfaces have no colour space, so drawing does not convert to sRGB.
  const gamut = extractGamut(bytes)
  const source = decodeImage(gamut?.untaggedBytes ?? bytes)
  const isNormalized =
    !gamut &&
    source.getImageInfo().alphaType === AlphaType.Opaque &&
    Math.max(source.width(), source.height()) <= MAX_WORKING_IMAGE_SIZE_PX
  const skImage = isNormalized
    ? source
    : runAndDispose(source, () => normalizeImage(source, gamut?.matrix))
  return { skImage, rgba: readRgbaImage(skImage) }
}
