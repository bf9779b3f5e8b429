import { hasSignatureAt, includesSignature } from './bytes'
import { listJpegSegments } from './jpeg-segments'

const CHUNK_BYTE_LENGTH = 65_536

const PNG_COLOR_TYPE_OFFSET = 25
const PNG_ALPHA_FLAG = 0x04
const PNG_END_SIGNATURE = 'IEND'
const JPEG_END_SIGNATURE = '\xff\xd9'
/** The auxiliary image types that hold the alpha channel in HEIC and in AVIF. */
const HEIF_ALPHA_SIGNATURES = ['hevc:2015:auxid:1', 'auxiliary:alpha']

type ReadBytes = (offset: number, byteCount: number) => Uint8Array

interface ImageFileInfo {
  encoding: 'jpeg' | 'png' | 'other'
  canHaveAlpha: boolean
  /** Detected for JPEG and PNG, whose decoders return a partial image without an error. */
  isTruncated: boolean
}

function canHaveAlpha(header: Uint8Array): boolean {
  if (hasSignatureAt(header, '\x89PNG', 0)) {
    const hasAlphaChannel = ((header[PNG_COLOR_TYPE_OFFSET] ?? 0) & PNG_ALPHA_FLAG) !== 0
    return hasAlphaChannel || includesSignature(header, 'tRNS')
  }
  if (hasSignatureAt(header, 'WEBP', 8)) {
    return includesSignature(header, 'ALPH') || includesSignature(header, 'VP8L')
  }
  if (hasSignatureAt(header, 'ftyp', 4)) {
    return HEIF_ALPHA_SIGNATURES.some(signature => includesSignature(header, signature))
  }
  return hasSignatureAt(header, 'GIF8', 0)
}

/** Searches backwards from the end, since a motion photo has a video after the image. */
function hasEndSignature(
  readBytes: ReadBytes,
  signature: string,
  startOffset: number,
  byteLength: number,
): boolean {
  for (let endOffset = byteLength; endOffset > startOffset; endOffset -= CHUNK_BYTE_LENGTH) {
    const offset = Math.max(startOffset, endOffset - CHUNK_BYTE_LENGTH - signature.length)
    if (includesSignature(readBytes(offset, endOffset - offset), signature)) return true
  }
  return false
}

/** Inspects the content in chunks, because a file's name and MIME type can be wrong. */
export function inspectImageFile(readBytes: ReadBytes, byteLength: number): ImageFileInfo {
  const header = readBytes(0, CHUNK_BYTE_LENGTH)
  if (hasSignatureAt(header, '\xff\xd8\xff', 0)) {
    // The search excludes the segments, where the EXIF thumbnail has its own end marker.
    const scanOffset = listJpegSegments(header).at(-1)?.endOffset ?? 0
    const isTruncated = !hasEndSignature(readBytes, JPEG_END_SIGNATURE, scanOffset, byteLength)
    return { encoding: 'jpeg', canHaveAlpha: false, isTruncated }
  }
  if (hasSignatureAt(header, '\x89PNG', 0)) {
    const isTruncated = !hasEndSignature(readBytes, PNG_END_SIGNATURE, 0, byteLength)
    return { encoding: 'png', canHaveAlpha: canHaveAlpha(header), isTruncated }
  }
  return { encoding: 'other', canHaveAlpha: canHaveAlpha(header), isTruncated: false }
}
