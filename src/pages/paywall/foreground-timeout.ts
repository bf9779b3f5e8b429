import type { AppState, AppStatus } from '@/services/app-state'
import type { Unsubscribe } from '@/services/unsubscribe'

/**
 * Calls `onTimeout` once, after the app has been active for `durationMs` without interruption.
 * A store's dialog makes the app inactive on iOS and backgrounds it on Android, so the time that
 * the user spends there never counts. Returns a function that cancels the timeout.
 */
export function startForegroundTimeout(
  appState: AppState,
  durationMs: number,
  onTimeout: () => void,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined
  const unsubscribe = appState.onStatusChange(restartTimer)

  function cancelTimeout(): void {
    clearTimeout(timer)
    unsubscribe()
  }

  function restartTimer(status: AppStatus): void {
    clearTimeout(timer)
    if (status !== 'active') return
    timer = setTimeout(() => {
      cancelTimeout()
      onTimeout()
    }, durationMs)
  }

  restartTimer(appState.getStatus())
  return cancelTimeout
}
