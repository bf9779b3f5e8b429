import type { ReactNode } from 'react'
import { type AccessibilityProps, Pressable } from 'react-native'
import { clsx } from 'tailwind-variants/lite'

import { Text } from '@/ui/Text'

/** Above this scale, three buttons no longer fit a screen of 320 pt. */
const MAX_LABEL_FONT_SCALE = 1.15

interface PageButtonProps extends Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> {
  label: string
  /** The glyph before the label. */
  children: ReactNode
  onPress(): void
}

export function PageButton({ label, children, ...pressableProps }: PageButtonProps): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      className={clsx(
        'h-11 flex-row items-center gap-1.5 rounded-control border px-2 active:opacity-60',
        pressableProps['aria-checked'] ? 'border-primary bg-primary-subtle' : 'border-fill bg-fill',
      )}
    >
      {children}
      <Text variant='captionStrong' maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  )
}
