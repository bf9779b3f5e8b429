import { readFileSync } from 'node:fs'

import { PDFiumLibrary } from '@hyzyla/pdfium'

import { MM_PER_INCH } from '@/domain/document-format'
import type { RgbaImage } from '@/services/card-scanner'

const POINTS_PER_INCH = 72
const RASTER_DENSITY_DPI = 600
const MM_PER_PIXEL = MM_PER_INCH / RASTER_DENSITY_DPI

type ColorPredicate = (red: number, green: number, blue: number) => boolean

/** Renders the first page with PDFium, the PDF engine of Chrome and Android. */
export async function rasterizePdf(pdfBytes: Uint8Array) {
  const wasmBinary = new Uint8Array(readFileSync(require.resolve('@hyzyla/pdfium/pdfium.wasm')))
    .buffer
  const library = await PDFiumLibrary.init({ wasmBinary })
  const page = (await library.loadDocument(pdfBytes)).getPage(0)
  const { width, height, data } = await page.render({ scale: RASTER_DENSITY_DPI / POINTS_PER_INCH })
  return { width, height, pixels: data }
}

/**
 * Returns the bounds, in millimetres, of each run of adjacent rows that have pixels for which
 * `isMatch` is true.
 */
export function findRegionsMm({ width, height, pixels }: RgbaImage, isMatch: ColorPredicate) {
  const regions: { left: number; top: number; right: number; bottom: number }[] = []
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offset = (y * width + x) * 4
      if (!isMatch(pixels[offset]!, pixels[offset + 1]!, pixels[offset + 2]!)) continue
      const region = regions.at(-1)
      if (!region || region.bottom < y) {
        regions.push({ left: x, top: y, right: x + 1, bottom: y + 1 })
        continue
      }
      if (x < region.left) region.left = x
      if (x >= region.right) region.right = x + 1
      region.bottom = y + 1
    }
  }
  return regions.map(({ left, top, right, bottom }) => ({
    x: left * MM_PER_PIXEL,
    y: top * MM_PER_PIXEL,
    width: (right - left) * MM_PER_PIXEL,
    height: (bottom - top) * MM_PER_PIXEL,
  }))
}

/** Matches a side of the colour `lime`, also under the stamp, but not its footer band. */
export const isGreen: ColorPredicate = (red, green, blue) => green > blue + 60 && green > red - 60

/** Asserts that `actualMm` is within 0.2 mm of `expectedMm`. */
export function expectLengthMm(actualMm: number | undefined, expectedMm: number) {
  expect(actualMm).toBeGreaterThan(expectedMm - 0.2)
  expect(actualMm).toBeLessThan(expectedMm + 0.2)
}
