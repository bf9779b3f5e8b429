import './controls.css'

import { type ReactNode, useState } from 'react'

import type { ServicesProps } from '../services-props'
import { BillingControls } from './BillingControls'
import { CameraControls } from './CameraControls'
import { NotificationControls } from './NotificationControls'
import { PhoneControls } from './PhoneControls'
import { PhotoPickerControls } from './PhotoPickerControls'
import { SharingControls } from './SharingControls'
import { StorageControls } from './StorageControls'

export function ControlPanel({ services }: ServicesProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <button className='panel-toggle' aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        Controls
      </button>
      <aside className='panel' data-open={isOpen}>
        <h1>Stampfold preview</h1>
        <p>These controls set the simulated phone.</p>
        <StorageControls services={services} />
        <PhoneControls services={services} />
        <CameraControls camera={services.camera} />
        <SharingControls services={services} />
        <PhotoPickerControls photoPicker={services.photoPicker} />
        <BillingControls services={services} />
        <NotificationControls services={services} />
      </aside>
    </>
  )
}
