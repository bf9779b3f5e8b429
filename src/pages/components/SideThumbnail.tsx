import { type ReactNode, useMemo } from 'react'

import type { DocumentSide } from '@/domain/document'
import type { Size } from '@/domain/geometry'
import { getImageUri } from '@/pages/get-image-uri'
import { useServices } from '@/services/services-context'
import { SideImage } from '@/ui/SideImage'

export function SideThumbnail({ side, maxSize }: { side: DocumentSide; maxSize: Size }): ReactNode {
  const { imageFiles } = useServices()
  const uri = useMemo(() => getImageUri(imageFiles, side.fileName), [imageFiles, side.fileName])
  return <SideImage uri={uri} layout={side} maxSize={maxSize} isThumbnail />
}
