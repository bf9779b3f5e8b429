import type { DocumentCrop } from '@/domain/document-format'
import { clampNumber, mapQuad, type Quad, type Rect, type Size } from '@/domain/geometry'
import { getQuadSize } from '@/domain/quad'
import { addPoints } from '@/domain/vector'
import type { CardScanner, RgbaImage } from '@/services/card-scanner'

import { BYTES_PER_PIXEL } from './skia-image'

/** Perspective makes two cards of equal size differ by up to this factor in one photo. */
const MAX_SIZE_RATIO = 1.35

function measureSides(quad: Quad): { longPx: number; shortPx: number } {
  const { width, height } = getQuadSize(quad)
  return { longPx: Math.max(width, height), shortPx: Math.min(width, height) }
}

/** Returns 1 for quads of equal size, and otherwise the largest factor between their sides. */
function getSizeRatio(first: Quad, second: Quad): number {
  const longRatio = measureSides(first).longPx / measureSides(second).longPx
  const shortRatio = measureSides(first).shortPx / measureSides(second).shortPx
  return Math.max(longRatio, 1 / longRatio, shortRatio, 1 / shortRatio)
}

/** Returns the middle two of four coordinates, as whole pixels from 0 to `maximum`. */
function getInnerRange(coordinates: number[], maximum: number): [number, number] {
  const [, start = 0, end = 0] = coordinates
    .map(coordinate => Math.round(clampNumber(coordinate, 0, maximum)))
    .sort((first, second) => first - second)
  return [start, end]
}

/** Returns the regions on the four sides of `quad`. Each holds at most one of its corners. */
function getSurroundingRegions(quad: Quad, { width, height }: Size): Rect[] {
  const [left, right] = getInnerRange(
    quad.map(corner => corner.x),
    width,
  )
  const [top, bottom] = getInnerRange(
    quad.map(corner => corner.y),
    height,
  )
  return [
    { x: 0, y: bottom, width, height: height - bottom },
    { x: right, y: 0, width: width - right, height },
    { x: 0, y: 0, width, height: top },
    { x: 0, y: 0, width: left, height },
  ]
}

function copyRegion(image: RgbaImage, { x, y, width, height }: Rect): RgbaImage {
  const rowByteLength = width * BYTES_PER_PIXEL
  const pixels = new Uint8Array(rowByteLength * height)
  for (let rowIndex = 0; rowIndex < height; rowIndex++) {
    const offset = ((y + rowIndex) * image.width + x) * BYTES_PER_PIXEL
    pixels.set(image.pixels.subarray(offset, offset + rowByteLength), rowIndex * rowByteLength)
  }
  return { width, height, pixels }
}

/** The detector takes an image with a card's proportions and no outline for a cropped scan. */
function isWholeRegion(quad: Quad, { width, height }: Size): boolean {
  return quad.every(({ x, y }) => (x <= 0 || x >= width) && (y <= 0 || y >= height))
}

/** Returns a card of about the size of `firstQuad` elsewhere in `photo`, or null. */
export async function detectSecondCard(
  scanner: CardScanner,
  photo: RgbaImage,
  firstQuad: Quad,
): Promise<DocumentCrop | null> {
  const minRegionSizePx = measureSides(firstQuad).shortPx / MAX_SIZE_RATIO
  for (const region of getSurroundingRegions(firstQuad, photo)) {
    if (Math.min(region.width, region.height) < minRegionSizePx) continue
    const crop = await scanner.detectQuad(copyRegion(photo, region))
    if (!crop || isWholeRegion(crop.quad, region)) continue
    if (getSizeRatio(crop.quad, firstQuad) > MAX_SIZE_RATIO) continue
    return { ...crop, quad: mapQuad(crop.quad, corner => addPoints(corner, region)) }
  }
  return null
}
