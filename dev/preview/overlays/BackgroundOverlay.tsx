import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import type { ServicesProps } from '../services-props'
import { SystemSheet } from './SystemSheet'

export function BackgroundOverlay({ services: { appState } }: ServicesProps): ReactNode {
  const status = useStore(appState.state, state => state.status)
  if (status !== 'background') return null
  return (
    <SystemSheet
      title='Stampfold is in the background'
      actions={
        <button onClick={() => appState.state.setState({ status: 'active' })}>
          Return to Stampfold
        </button>
      }
    >
      Change the phone’s settings in the control panel.
    </SystemSheet>
  )
}
