import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import type { ServicesProps } from '../services-props'
import { CheckboxControl, ControlSection, SelectControl } from './controls'

export function SharingControls({ services }: ServicesProps): ReactNode {
  const { exportFiles, region, sharing } = services
  const fileCount = useStore(exportFiles.state, state => state.files.length)
  return (
    <ControlSection title='Sharing'>
      <SelectControl
        label='Region'
        state={region.state}
        field='regionCode'
        options={['GB', 'US']}
      />
      <CheckboxControl label='Share sheet fails' state={sharing.state} field='shouldFail' />
      <CheckboxControl label='Disk full for exports' state={exportFiles.state} field='isDiskFull' />
      <CheckboxControl
        label='Receiver reads later (Android)'
        state={sharing.state}
        field='canReceiverReadLater'
      />
      <p>Temporary files: {fileCount}</p>
    </ControlSection>
  )
}
