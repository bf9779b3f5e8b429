import { type ReactNode, useEffect, useState } from 'react'
import { View } from 'react-native'

import type { RewardedResult } from '@/services/ads'
import { useServices } from '@/services/services-context'
import { ThemeScope } from '@/theme/ThemeScope'

import { RewardedAd } from './components/RewardedAd'

interface Playback {
  resolve(result: RewardedResult): void
}

/** Plays the rewarded ad above `children`, and hides `children` from screen readers meanwhile. */
export function RewardedAdHost({ children }: { children: ReactNode }): ReactNode {
  const { ads } = useServices()
  const [playback, setPlayback] = useState<Playback | null>(null)
  useEffect(() => ads.registerPlayer(() => new Promise(resolve => setPlayback({ resolve }))), [ads])

  function closeAd(result: RewardedResult): void {
    playback?.resolve(result)
    setPlayback(null)
  }

  return (
    <>
      <View aria-hidden={playback !== null} collapsable={false} className='flex-1'>
        {children}
      </View>
      {playback && (
        <ThemeScope scheme='light' className='absolute inset-0'>
          <RewardedAd onClose={closeAd} />
        </ThemeScope>
      )}
    </>
  )
}
