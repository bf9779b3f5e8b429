import { LinearGradient } from 'expo-linear-gradient'
import { StatusBar } from 'expo-status-bar'
import { XIcon } from 'phosphor-react-native/src/icons/X'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { RewardedResult } from '@/services/ads'
import { usePalette } from '@/theme/ThemeScope'
import { Badge } from '@/ui/Badge'
import { IconButton } from '@/ui/IconButton'
import { useBackButton } from '@/ui/use-back-button'
import { useBottomPadding } from '@/ui/use-bottom-padding'

import { AD_DURATION_SECONDS, getSceneName } from '../ad-timeline'
import { useWatchedSeconds } from '../use-watched-seconds'
import { AdFooter } from './AdFooter'
import { AdProgress } from './AdProgress'
import { AdScene } from './AdScene'

export function RewardedAd({ onClose }: { onClose(result: RewardedResult): void }): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const paddingTop = useSafeAreaInsets().top
  const paddingBottom = useBottomPadding()
  const watchedSeconds = useWatchedSeconds(AD_DURATION_SECONDS)
  const remainingSeconds = AD_DURATION_SECONDS - watchedSeconds
  const sceneName = getSceneName(watchedSeconds)
  const closeAd = (): void => onClose(remainingSeconds === 0 ? 'rewarded' : 'failed')
  useBackButton(true, closeAd)

  return (
    <View
      role='dialog'
      aria-label={t('ads.label')}
      onAccessibilityEscape={closeAd}
      className='flex-1 overflow-hidden bg-brand'
      style={{ paddingTop, paddingBottom }}
    >
      <StatusBar style='light' />
      <LinearGradient
        colors={[palette['brand-light'], palette.brand, palette['brand-dark']]}
        locations={[0, 0.35, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View className='z-10 flex-row items-center gap-3 px-4 py-2'>
        <Badge label={t('ads.label')} tone='primary' />
        <AdProgress watchedSeconds={watchedSeconds} />
        <IconButton icon={XIcon} label={t('ads.close')} onPress={closeAd} />
      </View>
      <AdScene key={sceneName} name={sceneName} />
      <View className='px-4 pt-2'>
        <AdFooter remainingSeconds={remainingSeconds} onContinue={closeAd} />
      </View>
    </View>
  )
}
