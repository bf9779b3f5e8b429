import { useEffect, useState } from 'react'

import type { StoredSide } from '@/domain/document'
import { readStoredJpeg } from '@/imaging/stored-jpeg'
import { useServices } from '@/services/services-context'

/** Returns the URI of the side's image at once, and null after its file has proved unreadable. */
export function useSideUri(side: StoredSide | null): string | null {
  const { imageFiles } = useServices()
  const [unreadableFileName, setUnreadableFileName] = useState<string | null>(null)
  const fileName = side?.fileName

  useEffect(() => {
    if (fileName === undefined) return
    readStoredJpeg(imageFiles, fileName).then(
      bytes => bytes === null && setUnreadableFileName(fileName),
      () => setUnreadableFileName(fileName),
    )
  }, [fileName, imageFiles])

  if (fileName === undefined || fileName === unreadableFileName) return null
  return imageFiles.getFileUri(fileName)
}
