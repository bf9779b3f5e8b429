import { useEffect, useEffectEvent, useRef, useState } from 'react'

import { useServices } from '@/services/services-context'
import { useRecordError } from '@/store/stores-context'

import { startForegroundTimeout } from './foreground-timeout'

const STORE_TIMEOUT_MS = 15_000

export type StoreFailure = 'offline' | 'unreachable' | 'timeout'

interface StoreRequest<Result> {
  isLoading: boolean
  /** Does nothing while a request is loading. */
  sendRequest(request: () => Promise<Result>): Promise<void>
}

/**
 * Sends one request to the store at a time. A timeout does not abort the request: `onOutcome` is
 * called again with its late outcome, unless a newer request has been sent.
 */
export function useStoreRequest<Result>(
  operation: string,
  onOutcome: (outcome: Result | StoreFailure) => void,
): StoreRequest<Result> {
  const { appState, network } = useServices()
  const recordError = useRecordError()
  const [isLoading, setIsLoading] = useState(false)
  // The second tap of a double tap can arrive before `isLoading` has rendered.
  const isLoadingRef = useRef(false)
  const latestRequestIdRef = useRef(0)

  function reportOutcome(outcome: Result | StoreFailure): void {
    isLoadingRef.current = false
    setIsLoading(false)
    onOutcome(outcome)
  }

  const reportTimeout = useEffectEvent(() => reportOutcome('timeout'))
  useEffect(() => {
    if (isLoading) return startForegroundTimeout(appState, STORE_TIMEOUT_MS, () => reportTimeout())
  }, [appState, isLoading])

  async function getOutcome(request: () => Promise<Result>): Promise<Result | StoreFailure> {
    try {
      return (await network.isConnected()) ? await request() : 'offline'
    } catch (error) {
      recordError(operation, error)
      return 'unreachable'
    }
  }

  async function sendRequest(request: () => Promise<Result>): Promise<void> {
    if (isLoadingRef.current) return
    isLoadingRef.current = true
    setIsLoading(true)
    const requestId = ++latestRequestIdRef.current
    const outcome = await getOutcome(request)
    if (requestId === latestRequestIdRef.current) reportOutcome(outcome)
  }

  return { isLoading, sendRequest }
}
