import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import type { ServicesProps } from '../services-props'
import { SystemSheet } from './SystemSheet'

export function PurchaseDialog({ services }: ServicesProps): ReactNode {
  const dialog = useStore(services.billing.state, state => state.dialog)
  if (!dialog) return null
  const actions = (
    <>
      <button onClick={() => dialog.resolve('cancelled')}>Cancel</button>
      <button onClick={() => dialog.resolve('refused')}>Refuse</button>
      <button onClick={() => dialog.resolve('completed')}>Pay</button>
    </>
  )
  return (
    <SystemSheet title='Confirm purchase' actions={actions}>
      {dialog.productId}
    </SystemSheet>
  )
}
