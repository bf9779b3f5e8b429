import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft'
import { XIcon } from 'phosphor-react-native/src/icons/X'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MAX_COMPACT_FONT_SCALE } from '@/theme/typography'

import { IconButton } from './IconButton'
import { Text } from './Text'

interface ScreenHeaderProps {
  title?: string
  /** Shows a back arrow. */
  onBack?(): void
  /** Shows a cross. Pass either this or `onBack`. */
  onClose?(): void
  action?: ReactNode
}

export function ScreenHeader({ title, onBack, onClose, action }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View className='min-h-[60px] flex-row items-center justify-between gap-2 px-4 py-2'>
      <View className='w-11'>
        {onBack && <IconButton icon={CaretLeftIcon} label={t('common.goBack')} onPress={onBack} />}
        {onClose && <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />}
      </View>
      {title !== undefined && (
        <Text
          role='heading'
          variant='heading'
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className='flex-1 text-center'
        >
          {title}
        </Text>
      )}
      <View className='min-w-11'>{action}</View>
    </View>
  )
}

/** The header of a tab. */
export function LargeTitleHeader({
  title,
  action,
}: {
  title: string
  action?: ReactNode
}): ReactNode {
  return (
    <View className='min-h-[64px] flex-row items-center justify-between gap-3 px-4 pb-3 pt-2'>
      <Text role='heading' variant='display' maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {title}
      </Text>
      {action}
    </View>
  )
}
