import { millisecondsInSecond } from 'date-fns/constants'
import { useEffect, useState } from 'react'

import { useAppStatus } from '@/services/use-app-status'
import { useLockStore } from '@/store/stores-context'

/** Counts up to `durationSeconds`, and pauses while the app is locked or not active. */
export function useWatchedSeconds(durationSeconds: number): number {
  const isAppActive = useAppStatus() === 'active'
  const isLocked = useLockStore(state => state.isLocked)
  const [watchedSeconds, setWatchedSeconds] = useState(0)
  const isRunning = isAppActive && !isLocked && watchedSeconds < durationSeconds

  useEffect(() => {
    if (!isRunning) return
    const timer = setInterval(() => setWatchedSeconds(seconds => seconds + 1), millisecondsInSecond)
    return () => clearInterval(timer)
  }, [isRunning])

  return Math.min(watchedSeconds, durationSeconds)
}
