import type { ReactNode } from 'react'

import { App } from '@/App'

import { ControlPanel } from './controls/ControlPanel'
import { createPreviewServices } from './create-preview-services'
import { SystemOverlays } from './overlays/SystemOverlays'
import { PhoneFrame } from './PhoneFrame'

export async function createPreview(): Promise<() => ReactNode> {
  const services = await createPreviewServices()
  return function Preview() {
    return (
      <div className='preview'>
        <PhoneFrame overlays={<SystemOverlays services={services} />}>
          <App services={services} />
        </PhoneFrame>
        <ControlPanel services={services} />
      </div>
    )
  }
}
