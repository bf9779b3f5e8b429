import { type SkColorFilter, Skia } from '@shopify/react-native-skia'

import type { GamutMatrix } from '@/domain/color-profile'
import type { RgbaImage } from '@/services/card-scanner'

import { createSkiaImage, readRgbaImage, renderImage, runAndDispose } from './skia-image'

function createGamutFilter(matrix: GamutMatrix): SkColorFilter {
  const { ColorFilter } = Skia
  const colorMatrix = [...matrix.flatMap(row => [...row, 0, 0]), ...[0, 0, 0, 1, 0]]
  const toLinearSrgb = ColorFilter.MakeCompose(
    ColorFilter.MakeMatrix(colorMatrix),
    ColorFilter.MakeSRGBToLinearGamma(),
  )
  return ColorFilter.MakeCompose(ColorFilter.MakeLinearToSRGBGamma(), toLinearSrgb)
}

/**
 * On a phone, Skia's surfaces have no colour space, so drawing alone converts nothing. This assumes
 * sRGB's transfer curve, which is exact for Display P3 and close for Adobe RGB.
 */
export function convertToSrgb(image: RgbaImage, matrix: GamutMatrix): RgbaImage {
  const convertedImage = runAndDispose(Skia.Paint(), paint => {
    paint.setColorFilter(createGamutFilter(matrix))
    return runAndDispose(createSkiaImage(image), source =>
      renderImage(image, canvas => canvas.drawImage(source, 0, 0, paint)),
    )
  })
  return runAndDispose(convertedImage, readRgbaImage)
}
