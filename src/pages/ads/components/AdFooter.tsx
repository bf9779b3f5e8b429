import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf'
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'

import { MAX_COMPACT_FONT_SCALE } from '@/theme/typography'
import { Button } from '@/ui/Button'
import { Icon } from '@/ui/Icon'
import { Text } from '@/ui/Text'

interface AdFooterProps {
  remainingSeconds: number
  onContinue(): void
}

/** The countdown, which turns into the button that collects the reward. */
export function AdFooter({ remainingSeconds, onContinue }: AdFooterProps): ReactNode {
  const { t } = useTranslation()
  const hasEnded = remainingSeconds === 0
  useEffect(() => {
    if (hasEnded) AccessibilityInfo.announceForAccessibility(t('ads.ended'))
  }, [hasEnded, t])

  if (hasEnded)
    return (
      <Button label={t('ads.continue')} icon={FilePdfIcon} variant='subtle' onPress={onContinue} />
    )
  return (
    <View className='min-h-14 flex-row items-center justify-center gap-2 rounded-control bg-white/10 px-4'>
      <Icon icon={TimerIcon} color='white' size={20} />
      <Text
        variant='label'
        color='white'
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className='shrink'
      >
        {t('ads.countdown', { seconds: remainingSeconds })}
      </Text>
    </View>
  )
}
