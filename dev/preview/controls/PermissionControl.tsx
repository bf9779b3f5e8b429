import type { FakePermission } from '@dev/fakes/fake-permission'
import type { ReactNode } from 'react'

import { SelectControl } from './controls'

export function PermissionControl({
  label,
  permission,
}: {
  label: string
  permission: FakePermission
}): ReactNode {
  return (
    <SelectControl
      label={label}
      state={permission.state}
      field='status'
      options={['requestable', 'granted', 'denied']}
    />
  )
}
