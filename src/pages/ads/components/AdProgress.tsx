import { millisecondsInSecond } from 'date-fns/constants'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

import { AD_DURATION_SECONDS } from '../ad-timeline'

export function AdProgress({ watchedSeconds }: { watchedSeconds: number }): ReactNode {
  const { t } = useTranslation()
  const progress = useSharedValue(0)
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }))

  // The bar moves towards the next second, so it stops by itself when the countdown pauses.
  useEffect(() => {
    const nextProgress = Math.min((watchedSeconds + 1) / AD_DURATION_SECONDS, 1)
    progress.set(
      withTiming(nextProgress, { duration: millisecondsInSecond, easing: Easing.linear }),
    )
  }, [progress, watchedSeconds])

  return (
    <View
      accessible
      role='progressbar'
      aria-label={t('ads.progress')}
      aria-valuemin={0}
      aria-valuemax={AD_DURATION_SECONDS}
      aria-valuenow={watchedSeconds}
      className='flex-1 overflow-hidden rounded-full bg-white/25'
    >
      <Animated.View style={[{ transformOrigin: 'left' }, fillStyle]}>
        <View className='h-1 bg-white' />
      </Animated.View>
    </View>
  )
}
