import type { ReactNode } from 'react'

import type { DocumentSide } from '@/domain/document'
import type { Size } from '@/domain/geometry'
import { useSideUri } from '@/pages/use-side-uri'
import { SideImage } from '@/ui/SideImage'

export function SideThumbnail({ side, maxSize }: { side: DocumentSide; maxSize: Size }): ReactNode {
  const uri = useSideUri(side)
  return <SideImage uri={uri} layout={side} maxSize={maxSize} isThumbnail />
}
