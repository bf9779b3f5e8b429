import { XIcon } from 'phosphor-react-native/src/icons/X'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { ANIMATION_DURATIONS_MS } from '@/theme/dimensions'
import { IconButton } from '@/ui/IconButton'
import { ScreenHeader } from '@/ui/ScreenHeader'

function ProgressSegment({ isFilled }: { isFilled: boolean }): ReactNode {
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(isFilled ? '100%' : '0%', { duration: ANIMATION_DURATIONS_MS.medium }),
  }))
  return (
    <View className='flex-1 overflow-hidden rounded-full bg-border'>
      <Animated.View style={fillStyle}>
        <View className='h-1 rounded-full bg-primary' />
      </Animated.View>
    </View>
  )
}

interface ComposerHeaderProps {
  /** Counts from 1. */
  stepNumber: number
  stepCount: number
  onBack(): void
  onClose(): void
}

export function ComposerHeader({
  stepNumber,
  stepCount,
  onBack,
  onClose,
}: ComposerHeaderProps): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      {stepNumber === 1 ? (
        <ScreenHeader title={t('share.title')} onClose={onClose} />
      ) : (
        <ScreenHeader
          title={t('share.title')}
          onBack={onBack}
          action={<IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />}
        />
      )}
      <View
        accessible
        role='progressbar'
        aria-label={t('share.progress', { number: stepNumber, total: stepCount })}
        className='flex-row gap-1.5 px-4 py-2'
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <ProgressSegment key={index} isFilled={index < stepNumber} />
        ))}
      </View>
    </>
  )
}
