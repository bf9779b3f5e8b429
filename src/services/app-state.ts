import type { Unsubscribe } from './unsubscribe'

/** `inactive` occurs only on iOS: in the app switcher, and under a system dialog. */
export type AppStatus = 'active' | 'inactive' | 'background'

export interface AppState {
  getStatus(): AppStatus
  onStatusChange(listener: (status: AppStatus) => void): Unsubscribe
}

export function subscribeToForeground(appState: AppState, listener: () => void): Unsubscribe {
  return appState.onStatusChange(status => {
    if (status === 'active') listener()
  })
}
