import { Skia } from '@shopify/react-native-skia'

import { type EncodedSides, getDocumentSides, type WalletDocument } from '@/domain/document'
import { type DocumentFormat, getSideSizePx } from '@/domain/document-format'
import type { Size } from '@/domain/geometry'
import type { FileStorage } from '@/services/file-storage'

import { encodeJpeg } from './jpeg'
import { decodeImage, ImageDecodeError, renderImage, runAndDispose } from './skia-image'
import { readStoredJpeg } from './stored-jpeg'

/** The B and C parameters of the cubic filter that keeps text sharpest. */
const CATMULL_ROM_PARAMETERS = [0, 0.5] as const

function resizeJpeg(jpegBytes: Uint8Array, size: Size): Uint8Array {
  const resizedImage = runAndDispose(decodeImage(jpegBytes), image => {
    const source = Skia.XYWHRect(0, 0, image.width(), image.height())
    const destination = Skia.XYWHRect(0, 0, size.width, size.height)
    return renderImage(size, canvas =>
      canvas.drawImageRectCubic(image, source, destination, ...CATMULL_ROM_PARAMETERS),
    )
  })
  return runAndDispose(resizedImage, encodeJpeg)
}

/**
 * Returns the sides that must be replaced for `document` to have `format`. They are stretched, not
 * cropped: a scan in the wrong format was stretched to it, and this restores its proportions.
 * A missing or corrupt side is omitted, so that it does not block an edit.
 */
export async function convertStoredSides(
  imageFiles: FileStorage,
  document: WalletDocument,
  format: DocumentFormat,
): Promise<Partial<EncodedSides>> {
  if (format === document.format) return {}

  const convertedSides: Partial<EncodedSides> = {}
  for (const { name, fileName, orientation } of getDocumentSides(document)) {
    const storedBytes = await readStoredJpeg(imageFiles, fileName)
    if (!storedBytes) continue
    try {
      const jpegBytes = resizeJpeg(storedBytes, getSideSizePx({ format, orientation }))
      convertedSides[name] = { jpegBytes, orientation }
    } catch (error) {
      if (!(error instanceof ImageDecodeError)) throw error
    }
  }
  return convertedSides
}
