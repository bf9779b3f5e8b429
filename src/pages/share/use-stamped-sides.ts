import { useEffect, useMemo, useState } from 'react'

import type { SourceSide, StampedSide } from '@/imaging/stamped-side'
import { useServices } from '@/services/services-context'
import { useRecordError } from '@/store/stores-context'

import { useShareJob } from './share-job-context'
import { createStampRenderer, type StampRequest } from './stamp-renderer'
import { createLocalizedStampText } from './stamp-text'

interface RenderResult {
  requests: readonly StampRequest[]
  /** Null when rendering failed. */
  stampedSides: readonly StampedSide[] | null
}

interface StampedSidesState {
  /** Null unless they were rendered from the current state of the job. */
  stampedSides: readonly StampedSide[] | null
  hasFailed: boolean
  retryRendering(): void
}

/** Renders `sides` with the job's redactions and stamp, while `isEnabled`. */
export function useStampedSides(
  sides: readonly SourceSide[],
  stampDate: string,
  isEnabled: boolean,
): StampedSidesState {
  const { fontFiles } = useServices()
  const recordError = useRecordError()
  const purpose = useShareJob(job => job.purpose)
  const recipientName = useShareJob(job => job.recipientName)
  const sideStates = useShareJob(job => job.sides)
  const [renderSide] = useState(() => createStampRenderer(fontFiles))
  const [result, setResult] = useState<RenderResult | null>(null)

  const requests = useMemo(() => {
    if (!isEnabled || purpose === null) return null
    const text = createLocalizedStampText(purpose, recipientName, stampDate)
    return sides.map(side => ({ side, redactions: sideStates[side.name].redactions, text }))
  }, [isEnabled, purpose, recipientName, sides, sideStates, stampDate])
  const currentResult = result?.requests === requests ? result : null

  useEffect(() => {
    if (!requests || currentResult) return
    Promise.all(requests.map(renderSide)).then(
      stampedSides => setResult({ requests, stampedSides }),
      error => {
        recordError('renderSide', error)
        setResult({ requests, stampedSides: null })
      },
    )
  }, [currentResult, recordError, renderSide, requests])

  return {
    stampedSides: currentResult?.stampedSides ?? null,
    hasFailed: currentResult?.stampedSides === null,
    retryRendering: () => setResult(null),
  }
}
