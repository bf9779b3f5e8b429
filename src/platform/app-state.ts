import { AppState as NativeAppState, type AppStateStatus } from 'react-native'

import type { AppState, AppStatus } from '@/services/app-state'

function convertStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive'
}

export function createDeviceAppState(): AppState {
  return {
    getStatus: () => convertStatus(NativeAppState.currentState),
    onStatusChange(listener) {
      const subscription = NativeAppState.addEventListener('change', status =>
        listener(convertStatus(status)),
      )
      return () => subscription.remove()
    },
  }
}
