import { type ReactNode, useEffect, useState } from 'react'

import { getDocumentSides, type WalletDocument } from '@/domain/document'
import { DocumentNotFound } from '@/pages/components/DocumentNotFound'
import type { RootScreenProps } from '@/route-types'
import { createShareJobStore } from '@/store/share-job-store'
import { useDocument, useStores } from '@/store/stores-context'

import { ShareComposer } from './components/ShareComposer'
import { SidesUnavailable } from './components/SidesUnavailable'
import { ShareJobContext } from './share-job-context'
import { useSourceSides } from './use-source-sides'

function ShareJob({ document }: { document: WalletDocument }): ReactNode {
  const { exportStore } = useStores()
  const [jobStore] = useState(createShareJobStore)
  const sides = useSourceSides(document)

  useEffect(() => {
    return () => exportStore.getState().releaseExports()
  }, [exportStore])

  if (sides?.length === 0) return <SidesUnavailable />
  return (
    <ShareJobContext value={jobStore}>
      <ShareComposer document={document} sides={sides ?? []} />
    </ShareJobContext>
  )
}

export function ShareScreen({ route }: RootScreenProps<'Share'>): ReactNode {
  const document = useDocument(route.params.documentId)
  if (!document) return <DocumentNotFound />
  // A rescan starts a new job, because the old boxes would cover the wrong areas.
  const fileNames = getDocumentSides(document).map(side => side.fileName)
  return <ShareJob key={fileNames.join()} document={document} />
}
