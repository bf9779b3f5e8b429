import type { ReactNode } from 'react'
import { PixelRatio, View } from 'react-native'
import { clsx } from 'tailwind-variants/lite'

import { MAX_COMPACT_FONT_SCALE } from '@/theme/typography'
import { Icon, type IconComponent } from '@/ui/Icon'
import { Text } from '@/ui/Text'

interface DetailRowProps {
  label: string
  value: string
  hint?: string
  icon?: IconComponent
}

/** With large text the value goes below its label, so that a number fits on one line. */
export function DetailRow({ label, value, hint, icon }: DetailRowProps): ReactNode {
  const isInline = PixelRatio.getFontScale() <= MAX_COMPACT_FONT_SCALE
  return (
    <View className={isInline ? 'min-h-11 flex-row items-center gap-4 py-1' : 'py-2.5'}>
      <View>
        <Text color='muted'>{label}</Text>
        {hint !== undefined && (
          <Text variant='caption' color='muted' className='-mt-0.5'>
            {hint}
          </Text>
        )}
      </View>
      <View className={clsx('flex-row items-center gap-2', isInline && 'flex-1')}>
        <Text variant='label' className={clsx('min-w-0 flex-1', isInline && 'text-right')}>
          {value}
        </Text>
        {icon && <Icon icon={icon} color='primary' size={20} />}
      </View>
    </View>
  )
}
