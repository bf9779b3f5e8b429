import type { DocumentCrop } from '@/domain/document-format'
import { rotateQuad } from '@/domain/quad'
import { getDotProduct } from '@/domain/vector'
import type { CardScanner, RgbaImage } from '@/services/card-scanner'

import { BYTES_PER_PIXEL } from './skia-image'

/** Coarse enough to ignore small errors in the corners, and to compare in plain JavaScript. */
const THUMBNAIL_SIZE = { width: 40, height: 26 }
const MIN_SAME_SIDE_CORRELATION = 0.55

export interface CroppedPhoto {
  photo: RgbaImage
  crop: DocumentCrop
}

/** Returns the horizontal gradient of a landscape thumbnail, which uneven light barely changes. */
async function computeGradient(
  cardScanner: CardScanner,
  { photo, crop }: CroppedPhoto,
): Promise<number[]> {
  const quad = rotateQuad(crop.quad, crop.orientation === 'portrait' ? 1 : 0)
  const { pixels, width, height } = await cardScanner.rectifyImage(photo, quad, THUMBNAIL_SIZE, 0)
  const getGreen = (x: number, y: number): number => pixels[(y * width + x) * BYTES_PER_PIXEL + 1]!

  const gradient: number[] = []
  // The outermost pixels can contain the table.
  for (let y = 1; y < height - 1; y++) {
    for (let x = 2; x < width - 2; x++) gradient.push(getGreen(x + 1, y) - getGreen(x - 1, y))
  }
  return gradient
}

/** Returns true when both crops show the same printed side, either way up. */
export async function isSameSide(
  cardScanner: CardScanner,
  first: CroppedPhoto,
  second: CroppedPhoto,
): Promise<boolean> {
  const gradient = await computeGradient(cardScanner, first)
  const otherGradient = await computeGradient(cardScanner, second)
  const invertedGradient = otherGradient.map(value => -value).reverse()
  const dotProduct = Math.max(
    getDotProduct(gradient, otherGradient),
    getDotProduct(gradient, invertedGradient),
  )
  const normProduct = Math.hypot(...gradient) * Math.hypot(...otherGradient)
  return dotProduct > MIN_SAME_SIDE_CORRELATION * normProduct
}
