import { addDays } from 'date-fns/addDays'
import { startOfDay } from 'date-fns/startOfDay'
import { useCallback, useSyncExternalStore } from 'react'

import { formatLocalDate } from '@/domain/local-date'
import { subscribeToForeground } from '@/services/app-state'
import type { Services } from '@/services/services'
import { useServices } from '@/services/services-context'
import { combineSubscriptions, type Unsubscribe } from '@/services/unsubscribe'

function subscribeToDateChange({ appState, clock }: Services, listener: () => void): Unsubscribe {
  let timer = startMidnightTimer()

  function startMidnightTimer(): ReturnType<typeof setTimeout> {
    const now = clock.getNow()
    return setTimeout(notifyListener, startOfDay(addDays(now, 1)).getTime() - now.getTime())
  }

  function notifyListener(): void {
    clearTimeout(timer)
    timer = startMidnightTimer()
    listener()
  }

  // Timers pause in the background, where the time zone can also change.
  return combineSubscriptions(subscribeToForeground(appState, notifyListener), () =>
    clearTimeout(timer),
  )
}

/** Returns the local date as yyyy-MM-dd. It updates at midnight and on return to the app. */
export function useToday(): string {
  const services = useServices()
  const subscribe = useCallback(
    (listener: () => void) => subscribeToDateChange(services, listener),
    [services],
  )
  return useSyncExternalStore(subscribe, () => formatLocalDate(services.clock.getNow()))
}
