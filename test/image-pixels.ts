import sharp from 'sharp'

import type { Rect } from '@/domain/geometry'
import type { RgbaImage } from '@/services/card-scanner'

/** Decodes with libvips, so that the app's own codec does not check its own output. */
export async function decodePixels(bytes: Uint8Array): Promise<RgbaImage> {
  const { data, info } = await sharp(Buffer.from(bytes))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
  return { width: info.width, height: info.height, pixels: new Uint8Array(data) }
}

/** Returns `format`, `width`, `height`, `density`, and `exif` or `icc` where present. */
export function readImageMetadata(bytes: Uint8Array) {
  return sharp(Buffer.from(bytes)).metadata()
}

/** Returns the red, green and blue values at the pixel coordinates (x, y). */
export function getPixel({ pixels, width }: RgbaImage, x: number, y: number) {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4
  return [pixels[offset], pixels[offset + 1], pixels[offset + 2]]
}

/** Returns every pixel inside `area`, which is given in fractions of the image's size. */
export function getAreaPixels(image: RgbaImage, area: Rect) {
  const right = Math.floor((area.x + area.width) * image.width)
  const bottom = Math.floor((area.y + area.height) * image.height)
  const areaPixels = []
  for (let y = Math.ceil(area.y * image.height); y < bottom; y++) {
    for (let x = Math.ceil(area.x * image.width); x < right; x++) {
      areaPixels.push(getPixel(image, x, y))
    }
  }
  return areaPixels
}

/** Returns the mean absolute difference per colour channel, from 0 to 255. */
export function getMeanDifference(actual: RgbaImage, expected: RgbaImage) {
  if (actual.width !== expected.width || actual.height !== expected.height) {
    throw new RangeError(
      `size ${actual.width}x${actual.height} differs from ${expected.width}x${expected.height}`,
    )
  }
  const { abs } = Math
  const differenceSum = actual.pixels.reduce(
    (sum, value, index) => sum + abs(value - (expected.pixels[index] ?? 0)),
    0,
  )
  return differenceSum / (actual.width * actual.height * 3)
}
