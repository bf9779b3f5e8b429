import type { ReactNode } from 'react'

import type { ServicesProps } from '../services-props'
import { AuthenticationPrompt } from './AuthenticationPrompt'
import { BackgroundOverlay } from './BackgroundOverlay'
import { DatePickerPrompt } from './DatePickerPrompt'
import { PermissionPrompt } from './PermissionPrompt'
import { PhotoPickerSheet } from './PhotoPickerSheet'
import { PurchaseDialog } from './PurchaseDialog'
import { ShareSheet } from './ShareSheet'

export function SystemOverlays({ services }: ServicesProps): ReactNode {
  return (
    <>
      <PermissionPrompt
        title='Allow Stampfold to use the camera?'
        permission={services.camera.permission}
      />
      <PermissionPrompt
        title='Allow Stampfold to send notifications?'
        permission={services.notifications.permission}
      />
      <DatePickerPrompt services={services} />
      <ShareSheet services={services} />
      <PhotoPickerSheet photoPicker={services.photoPicker} />
      <AuthenticationPrompt services={services} />
      <BackgroundOverlay services={services} />
      <PurchaseDialog services={services} />
    </>
  )
}
