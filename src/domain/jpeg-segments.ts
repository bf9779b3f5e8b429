const START_OF_SCAN_MARKER = 0xffda
const MARKER_BYTE_LENGTH = 2
/** The marker and the length field. */
export const SEGMENT_HEADER_BYTE_LENGTH = 4

interface JpegSegment {
  marker: number
  startOffset: number
  endOffset: number
}

/** Lists the segments before the first scan. In a partial file the last may end past `bytes`. */
export function listJpegSegments(bytes: Uint8Array): JpegSegment[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
  const segments: JpegSegment[] = []
  let startOffset = MARKER_BYTE_LENGTH
  while (startOffset + SEGMENT_HEADER_BYTE_LENGTH <= bytes.length && bytes[startOffset] === 0xff) {
    const marker = view.getUint16(startOffset)
    if (marker === START_OF_SCAN_MARKER) break
    const endOffset =
      startOffset + MARKER_BYTE_LENGTH + view.getUint16(startOffset + MARKER_BYTE_LENGTH)
    segments.push({ marker, startOffset, endOffset })
    startOffset = endOffset
  }
  return segments
}
