import { lightFormat } from 'date-fns/lightFormat'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import type { ServicesProps } from '../services-props'
import { ControlSection } from './controls'
import { PermissionControl } from './PermissionControl'

export function NotificationControls({ services: { notifications } }: ServicesProps): ReactNode {
  const pending = useStore(notifications.state, state => state.pending)
  return (
    <ControlSection title='Notifications'>
      <PermissionControl label='Notification permission' permission={notifications.permission} />
      <p>{pending.length} pending. Click one to simulate a tap.</p>
      {pending.map(({ id, title, fireAt }) => (
        <button key={id} onClick={() => notifications.simulateTap(id)}>
          {lightFormat(fireAt, 'yyyy-MM-dd HH:mm')} · {title}
        </button>
      ))}
    </ControlSection>
  )
}
