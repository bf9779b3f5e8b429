import { inspectImageFile } from '@/domain/image-file'
import type { FileStorage } from '@/services/file-storage'

/**
 * Resolves to null when the file is missing, is not a JPEG or is truncated. A decoder would return
 * part of a truncated image without an error.
 */
export async function readStoredJpeg(
  imageFiles: FileStorage,
  fileName: string,
): Promise<Uint8Array | null> {
  if (!imageFiles.hasFile(fileName)) return null
  const bytes = await imageFiles.readFile(fileName)
  const { encoding, isTruncated } = inspectImageFile(
    (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
    bytes.length,
  )
  return encoding === 'jpeg' && !isTruncated ? bytes : null
}
