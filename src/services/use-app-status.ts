import { useSyncExternalStore } from 'react'

import type { AppStatus } from './app-state'
import { useServices } from './services-context'

export function useAppStatus(): AppStatus {
  const { appState } = useServices()
  return useSyncExternalStore(appState.onStatusChange, appState.getStatus)
}
