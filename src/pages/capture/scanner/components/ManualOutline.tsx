import { type ReactNode, useEffect, useState } from 'react'

import type { Size } from '@/domain/geometry'
import { getMaxCornerDistance } from '@/domain/quad'

import { EditableOutline } from '../../corner-editor/EditableOutline'
import { useScannerStore } from '../scanner-context'
import { getHandleQuad } from '../view-quads'

/** The corner handles. They render again only when their quad moves, not on every frame. */
export function ManualOutline({ size }: { size: Size }): ReactNode {
  const store = useScannerStore()
  const [quad, setQuad] = useState(() => getHandleQuad(store.getState(), size))

  useEffect(
    () =>
      store.subscribe(state => {
        const nextQuad = getHandleQuad(state, size)
        if (getMaxCornerDistance(nextQuad, quad) > 0) setQuad(nextQuad)
      }),
    [quad, size, store],
  )

  return (
    <EditableOutline
      size={size}
      quad={quad}
      onChange={manualQuad => store.setState({ manualQuad })}
    />
  )
}
