import { useCallback } from 'react'

import { useServices } from '@/services/services-context'
import { useRecordError } from '@/store/stores-context'

type AdOutcome = 'rewarded' | 'closedEarly' | 'unavailable'

/** Returns a function that loads and shows one rewarded ad. It never rejects. */
export function useRewardedAd(): () => Promise<AdOutcome> {
  const { ads } = useServices()
  const recordError = useRecordError()

  return useCallback(async () => {
    try {
      if (!(await ads.loadRewarded())) return 'unavailable'
      return (await ads.showRewarded()) === 'rewarded' ? 'rewarded' : 'closedEarly'
    } catch (error) {
      recordError('watchAd', error)
      return 'unavailable'
    }
  }, [ads, recordError])
}
