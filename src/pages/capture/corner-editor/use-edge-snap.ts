import { useEffect, useEffectEvent } from 'react'

import type { Quad } from '@/domain/geometry'
import type { QuadLimits } from '@/domain/quad-limits'
import { getSearchQuad, snapHandle, type SnapRequest } from '@/domain/quad-snap'
import type { RgbaImage } from '@/services/card-scanner'
import { useServices } from '@/services/services-context'
import { useRecordError } from '@/store/stores-context'
import { playSnapHaptic } from '@/ui/haptics'

interface EdgeSnapOptions {
  request: SnapRequest | undefined
  image: RgbaImage
  limits: QuadLimits
  onSnap(quad: Quad): void
}

/** Searches `image` for each new request. A result that arrives after a later change is dropped. */
export function useEdgeSnap({ request, image, limits, onSnap }: EdgeSnapOptions): void {
  const { cardScanner } = useServices()
  const recordError = useRecordError()
  const reportSnap = useEffectEvent(onSnap)

  useEffect(() => {
    if (!request) return
    let isCurrent = true
    cardScanner
      .refineQuad(image, getSearchQuad(request), request.searchRadiusPx)
      .then(refinedQuad => {
        const snappedQuad = snapHandle(request, refinedQuad, limits)
        if (!isCurrent || !snappedQuad) return
        playSnapHaptic()
        reportSnap(snappedQuad)
      })
      // The handle stays where the user released it.
      .catch(error => recordError('refineQuad', error))
    return () => {
      isCurrent = false
    }
  }, [cardScanner, image, limits, recordError, request])
}
