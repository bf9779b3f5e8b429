import { useEffect, useState } from 'react'

import { type DocumentSide, getDocumentSides, type WalletDocument } from '@/domain/document'
import { decodeImage } from '@/imaging/skia-image'
import type { SourceSide } from '@/imaging/stamped-side'
import type { FileStorage } from '@/services/file-storage'
import { useServices } from '@/services/services-context'

export interface LoadedSide extends SourceSide {
  sourceUri: string
}

/** Rejects when the side's file is missing or is not an image. */
async function loadSide(
  imageFiles: FileStorage,
  { fileName, ...side }: DocumentSide,
): Promise<LoadedSide> {
  const sourceBytes = await imageFiles.readFile(fileName)
  decodeImage(sourceBytes).dispose()
  return { ...side, sourceBytes, sourceUri: imageFiles.getFileUri(fileName) }
}

/** Returns the sides of `document` that can be shared, or null while they load. */
export function useSourceSides(document: WalletDocument): readonly LoadedSide[] | null {
  const { imageFiles } = useServices()
  const [sides, setSides] = useState<LoadedSide[] | null>(null)

  useEffect(() => {
    const loads = getDocumentSides(document).map(side => loadSide(imageFiles, side))
    void Promise.allSettled(loads).then(results =>
      setSides(results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : []))),
    )
  }, [document, imageFiles])

  return sides
}
