import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'
import type { ReactNode } from 'react'

import { restartApp } from '../phone-state'
import type { ServicesProps } from '../services-props'
import { CheckboxControl, ControlSection, SelectControl } from './controls'

export function PhoneControls({ services }: ServicesProps): ReactNode {
  const { appState, authentication, backButton, clock, network } = services

  function simulateBackground(durationMs: number): void {
    appState.state.setState({ status: 'background' })
    clock.advanceTime(durationMs)
    // The timer lets React render the background state first.
    setTimeout(() => appState.state.setState({ status: 'active' }))
  }

  return (
    <ControlSection title='Phone'>
      <CheckboxControl label='Offline' state={network.state} field='isOffline' />
      <CheckboxControl label='Has a passcode' state={authentication.state} field='hasPasscode' />
      <SelectControl
        label='App state'
        state={appState.state}
        field='status'
        options={['active', 'inactive', 'background']}
      />
      <button onClick={() => simulateBackground(61_000)}>Background for 61 s</button>
      <button onClick={() => simulateBackground(30 * millisecondsInDay)}>
        Background for 30 days
      </button>
      <button onClick={() => simulateBackground(-millisecondsInHour)}>
        Set the clock back 1 hour
      </button>
      <button onClick={backButton.simulatePress}>Android back (sheets and steps)</button>
      <button onClick={restartApp}>Restart the app</button>
    </ControlSection>
  )
}
