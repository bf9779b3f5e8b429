import { concatenateBytes, hasSignatureAt } from './bytes'
import { listJpegSegments, SEGMENT_HEADER_BYTE_LENGTH } from './jpeg-segments'
import { getDotProduct } from './vector'

/** Begins the APP2 segment of a profile that is stored as chunk 1 of 1. */
const ICC_SEGMENT_SIGNATURE = 'ICC_PROFILE\x00\x01\x01'
const TAG_COUNT_OFFSET = 128
const TAG_TABLE_OFFSET = 132
const TAG_ENTRY_BYTE_LENGTH = 12
const XYZ_TAG_BYTE_LENGTH = 20
const FIXED_POINT_SCALE = 65_536
const IDENTITY_TOLERANCE = 0.01

type Vector3 = readonly [number, number, number]

/** Converts the D50 XYZ values of an ICC profile to linear sRGB. */
const XYZ_TO_SRGB_ROWS: Vector3[] = [
  [3.1339, -1.6169, -0.4906],
  [-0.9788, 1.9161, 0.0335],
  [0.0719, -0.229, 1.4052],
]

/** Three rows that convert linear RGB in a photo's gamut to linear sRGB. */
export type GamutMatrix = Vector3[]

/** Returns the XYZ value of one primary, or null when `profile` has no valid tag for it. */
function readPrimary(profile: Uint8Array, tagSignature: string): Vector3 | null {
  if (profile.length < TAG_TABLE_OFFSET) return null
  const view = new DataView(profile.buffer, profile.byteOffset, profile.byteLength)
  const tableEndOffset = TAG_TABLE_OFFSET + view.getUint32(TAG_COUNT_OFFSET) * TAG_ENTRY_BYTE_LENGTH
  if (tableEndOffset > profile.length) return null

  for (let offset = TAG_TABLE_OFFSET; offset < tableEndOffset; offset += TAG_ENTRY_BYTE_LENGTH) {
    if (!hasSignatureAt(profile, tagSignature, offset)) continue
    const tagOffset = view.getUint32(offset + tagSignature.length)
    if (tagOffset + XYZ_TAG_BYTE_LENGTH > profile.length) return null
    const readValue = (valueOffset: number): number =>
      view.getInt32(tagOffset + valueOffset) / FIXED_POINT_SCALE
    return [readValue(8), readValue(12), readValue(16)]
  }
  return null
}

/** Returns null for sRGB, and for a profile without primaries, such as greyscale or CMYK. */
function readGamutMatrix(profile: Uint8Array): GamutMatrix | null {
  const [red, green, blue] = ['rXYZ', 'gXYZ', 'bXYZ'].map(tag => readPrimary(profile, tag))
  if (!red || !green || !blue) return null
  const matrix: GamutMatrix = XYZ_TO_SRGB_ROWS.map(row => [
    getDotProduct(row, red),
    getDotProduct(row, green),
    getDotProduct(row, blue),
  ])
  const isIdentity = matrix.every((row, rowIndex) =>
    row.every((value, index) => Math.abs(value - Number(index === rowIndex)) < IDENTITY_TOLERANCE),
  )
  return isIdentity ? null : matrix
}

/**
 * For a JPEG in another gamut than sRGB, such as an iPhone's Display P3, returns the file without
 * its ICC profile and the matrix that replaces the profile. Returns null for any other file.
 */
export function extractGamut(
  bytes: Uint8Array,
): { untaggedBytes: Uint8Array; matrix: GamutMatrix } | null {
  const segment = listJpegSegments(bytes).find(({ startOffset }) =>
    hasSignatureAt(bytes, ICC_SEGMENT_SIGNATURE, startOffset + SEGMENT_HEADER_BYTE_LENGTH),
  )
  if (!segment) return null

  const { startOffset, endOffset } = segment
  const profileOffset = startOffset + SEGMENT_HEADER_BYTE_LENGTH + ICC_SEGMENT_SIGNATURE.length
  const matrix = readGamutMatrix(bytes.subarray(profileOffset, endOffset))
  if (!matrix) return null
  const untaggedBytes = concatenateBytes(bytes.subarray(0, startOffset), bytes.subarray(endOffset))
  return { untaggedBytes, matrix }
}
