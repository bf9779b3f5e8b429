import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { RewardedResult } from '@/services/ads'
import { Button } from '@/ui/Button'
import { Text } from '@/ui/Text'
import { useBackButton } from '@/ui/use-back-button'

import { AD_DURATION_SECONDS, getSceneName } from '../ad-timeline'
import { useWatchedSeconds } from '../use-watched-seconds'

export function RewardedAd({ onClose }: { onClose(result: RewardedResult): void }): ReactNode {
  const { t } = useTranslation()
  const watchedSeconds = useWatchedSeconds(AD_DURATION_SECONDS)
  const seconds = AD_DURATION_SECONDS - watchedSeconds
  const closeAd = (): void => onClose(seconds === 0 ? 'rewarded' : 'failed')
  useBackButton(true, closeAd)

  return (
    <View className='flex-1 justify-center gap-4 bg-background p-4'>
      <Text variant='display'>{t(`ads.scenes.${getSceneName(watchedSeconds)}.title`)}</Text>
      {seconds > 0 ? (
        <Text>{t('ads.countdown', { seconds })}</Text>
      ) : (
        <Button label={t('ads.continue')} onPress={closeAd} />
      )}
      <Button label={t('ads.close')} variant='neutral' onPress={closeAd} />
    </View>
  )
}
