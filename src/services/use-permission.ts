import { useCallback, useEffect, useState } from 'react'

import { subscribeToForeground } from './app-state'
import type { Permission, PermissionStatus } from './permission'
import { useServices } from './services-context'

interface PermissionState {
  /** Null until the first read completes. */
  status: PermissionStatus | null
  requestPermission(): Promise<PermissionStatus>
}

/** Tracks `permission`, which the user can also change in system settings. */
export function usePermission(permission: Permission): PermissionState {
  const { appState } = useServices()
  const [status, setStatus] = useState<PermissionStatus | null>(null)

  useEffect(() => {
    const refreshStatus = (): void => void permission.getPermissionStatus().then(setStatus)
    refreshStatus()
    return subscribeToForeground(appState, refreshStatus)
  }, [appState, permission])

  const requestPermission = useCallback(async () => {
    const requestedStatus = await permission.requestPermission()
    setStatus(requestedStatus)
    return requestedStatus
  }, [permission])

  return { status, requestPermission }
}
