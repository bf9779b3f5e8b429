import { ImageFormat, type SkImage } from '@shopify/react-native-skia'

import { SIDE_DENSITY_DPI } from '@/domain/document-format'

const JPEG_QUALITY = 92

const START_OF_IMAGE = [0xff, 0xd8]
const FIRST_APP_MARKER = 0xffe0
const LAST_APP_MARKER = 0xffef
const MARKER_BYTE_LENGTH = 2

const DENSITY_BYTES = [SIDE_DENSITY_DPI >> 8, SIDE_DENSITY_DPI & 0xff]
const JFIF_SEGMENT = [
  ...[0xff, 0xe0, 0, 16], // APP0 marker and segment length
  ...[0x4a, 0x46, 0x49, 0x46, 0, 1, 1], // "JFIF" and version 1.01
  ...[1, ...DENSITY_BYTES, ...DENSITY_BYTES], // horizontal and vertical dots per inch
  ...[0, 0], // no thumbnail
]

/** Returns the offset after the leading APPn segments, which hold JFIF, EXIF and ICC data. */
function findMetadataEnd(jpegBytes: Uint8Array): number {
  const view = new DataView(jpegBytes.buffer, jpegBytes.byteOffset, jpegBytes.byteLength)
  let offset = START_OF_IMAGE.length
  while (view.getUint16(offset) >= FIRST_APP_MARKER && view.getUint16(offset) <= LAST_APP_MARKER) {
    offset += MARKER_BYTE_LENGTH + view.getUint16(offset + MARKER_BYTE_LENGTH)
  }
  return offset
}

/** Encodes `image` as a JPEG whose only metadata is a density of 300 dpi. */
export function encodeJpeg(image: SkImage): Uint8Array {
  const encodedBytes: Uint8Array | null = image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY)
  if (!encodedBytes)
    throw new Error(`cannot encode a JPEG of ${image.width()}x${image.height()} px`)

  const header = [...START_OF_IMAGE, ...JFIF_SEGMENT]
  const body = encodedBytes.subarray(findMetadataEnd(encodedBytes))
  const jpegBytes = new Uint8Array(header.length + body.length)
  jpegBytes.set(header)
  jpegBytes.set(body, header.length)
  return jpegBytes
}

export function encodeJpegDataUri(image: SkImage): string {
  return `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY)}`
}
