import type { ReactNode } from 'react'
import { Pressable } from 'react-native'
import { tv } from 'tailwind-variants/lite'

import type { ColorName } from '@/theme/colors'

import { Icon, type IconComponent } from './Icon'

const ICON_COLORS = {
  neutral: 'foreground',
  primary: 'on-primary',
  plain: 'muted',
} satisfies Record<string, ColorName>

const getClassName = tv({
  base: 'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
  variants: {
    variant: { neutral: 'bg-fill', primary: 'bg-primary', plain: '' },
    isDisabled: { true: 'opacity-40' },
  },
})

interface IconButtonProps {
  icon: IconComponent
  /** Read by screen readers, and not shown. */
  label: string
  onPress(): void
  variant?: keyof typeof ICON_COLORS
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role='button'
      aria-label={label}
      disabled={isDisabled}
      onPress={() => void onPress()}
      className={getClassName({ variant, isDisabled })}
    >
      <Icon
        icon={icon}
        color={ICON_COLORS[variant]}
        size={variant === 'plain' ? 18 : 22}
        weight={variant === 'neutral' ? 'regular' : 'bold'}
      />
    </Pressable>
  )
}
