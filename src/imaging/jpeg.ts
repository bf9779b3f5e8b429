import { ImageFormat, type SkImage } from '@shopify/react-native-skia'

import { concatenateBytes } from '@/domain/bytes'
import { SIDE_DENSITY_DPI } from '@/domain/document-format'
import { listJpegSegments } from '@/domain/jpeg-segments'

const JPEG_QUALITY = 92

const START_OF_IMAGE = [0xff, 0xd8]
const FIRST_APP_MARKER = 0xffe0
const LAST_APP_MARKER = 0xffef

const DENSITY_BYTES = [SIDE_DENSITY_DPI >> 8, SIDE_DENSITY_DPI & 0xff]
const JFIF_SEGMENT = [
  ...[0xff, 0xe0, 0, 16], // APP0 marker and segment length
  ...[0x4a, 0x46, 0x49, 0x46, 0, 1, 1], // "JFIF" and version 1.01
  ...[1, ...DENSITY_BYTES, ...DENSITY_BYTES], // horizontal and vertical dots per inch
  ...[0, 0], // no thumbnail
]

/** Returns the offset after the leading APPn segments, which hold JFIF, EXIF and ICC data. */
function findMetadataEnd(jpegBytes: Uint8Array): number {
  const metadataSegments = listJpegSegments(jpegBytes).filter(
    ({ marker }) => marker >= FIRST_APP_MARKER && marker <= LAST_APP_MARKER,
  )
  return metadataSegments.at(-1)?.endOffset ?? START_OF_IMAGE.length
}

/** Encodes `image` as a JPEG whose only metadata is a density of 300 dpi. */
export function encodeJpeg(image: SkImage): Uint8Array {
  const encodedBytes: Uint8Array | null = image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY)
  if (!encodedBytes)
    throw new Error(`cannot encode a JPEG of ${image.width()}x${image.height()} px`)

  const body = encodedBytes.subarray(findMetadataEnd(encodedBytes))
  return concatenateBytes([...START_OF_IMAGE, ...JFIF_SEGMENT], body)
}

export function encodeJpegDataUri(image: SkImage): string {
  return `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY)}`
}
