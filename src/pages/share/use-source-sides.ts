import { useEffect, useState } from 'react'

import { type DocumentSide, getDocumentSides, type WalletDocument } from '@/domain/document'
import { decodeImage } from '@/imaging/skia-image'
import type { SourceSide } from '@/imaging/stamped-side'
import { readStoredJpeg } from '@/imaging/stored-jpeg'
import type { FileStorage } from '@/services/file-storage'
import { useServices } from '@/services/services-context'

export interface LoadedSide extends SourceSide {
  sourceUri: string
}

/** Rejects when the side's file is missing or damaged. */
async function loadSide(
  imageFiles: FileStorage,
  { fileName, ...side }: DocumentSide,
): Promise<LoadedSide> {
  const sourceBytes = await readStoredJpeg(imageFiles, fileName)
  if (!sourceBytes) throw new Error(`fileName ${fileName} is not a complete JPEG`)
  decodeImage(sourceBytes).dispose()
  return { ...side, sourceBytes, sourceUri: imageFiles.getFileUri(fileName) }
}

/**
 * Returns the sides of `document` that can be shared, or null while they load. They load only once,
 * so that no side can join the copy after the redaction step.
 */
export function useSourceSides(document: WalletDocument): readonly LoadedSide[] | null {
  const { imageFiles } = useServices()
  const [documentSides] = useState(() => getDocumentSides(document))
  const [sides, setSides] = useState<LoadedSide[] | null>(null)

  useEffect(() => {
    const loads = documentSides.map(side => loadSide(imageFiles, side))
    void Promise.allSettled(loads).then(results =>
      setSides(results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : []))),
    )
  }, [documentSides, imageFiles])

  return sides
}
