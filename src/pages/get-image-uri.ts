import type { FileStorage } from '@/services/file-storage'

/** Returns null when the file is missing. */
export function getImageUri(imageFiles: FileStorage, fileName: string): string | null {
  return imageFiles.hasFile(fileName) ? imageFiles.getFileUri(fileName) : null
}
