import type { ReactNode } from 'react'
import { Pressable } from 'react-native'
import { clsx } from 'tailwind-variants/lite'

import { MAX_COMPACT_FONT_SCALE } from '@/theme/typography'

import type { IconComponent } from './Icon'
import { IconChip } from './IconChip'
import { Text } from './Text'

interface ToolButtonProps {
  icon: IconComponent
  label: string
  onPress(): void
  isDisabled?: boolean
}

/** One of several equally wide tools in a row. */
export function ToolButton({
  icon,
  label,
  onPress,
  isDisabled = false,
}: ToolButtonProps): ReactNode {
  return (
    <Pressable
      role='button'
      disabled={isDisabled}
      onPress={() => void onPress()}
      className={clsx('flex-1 items-center gap-1 active:opacity-60', isDisabled && 'opacity-40')}
    >
      <IconChip icon={icon} tone='neutral' />
      <Text
        variant='caption'
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className='text-center'
      >
        {label}
      </Text>
    </Pressable>
  )
}
