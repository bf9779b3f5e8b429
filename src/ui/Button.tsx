import type { ReactNode } from 'react'
import { Pressable } from 'react-native'
import { tv } from 'tailwind-variants/lite'

import type { ColorName } from '@/theme/colors'

import { Icon, type IconComponent } from './Icon'
import { Spinner } from './Spinner'
import { Text } from './Text'

const LABEL_COLORS = {
  primary: 'on-primary',
  subtle: 'primary',
  neutral: 'foreground',
  danger: 'white',
  plain: 'primary',
} satisfies Record<string, ColorName>

const getClassName = tv({
  base: 'flex-row items-center justify-center gap-2 rounded-control px-4 py-2 active:opacity-70',
  variants: {
    variant: {
      primary: 'bg-primary',
      subtle: 'bg-primary-subtle',
      neutral: 'bg-fill',
      danger: 'bg-badge-danger',
      plain: '',
    },
    size: { large: 'min-h-14', small: 'min-h-11' },
    isDisabled: { true: 'opacity-40' },
  },
})

interface ButtonProps {
  label: string
  onPress(): void
  variant?: keyof typeof LABEL_COLORS
  size?: 'large' | 'small'
  icon?: IconComponent
  isDisabled?: boolean
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean
  className?: string
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps): ReactNode {
  const color = LABEL_COLORS[variant]
  return (
    <Pressable
      role='button'
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => void onPress()}
      className={getClassName({ variant, size, isDisabled, className })}
    >
      {isLoading && <Spinner color={color} />}
      {!isLoading && icon && <Icon icon={icon} color={color} size={20} weight='bold' />}
      <Text
        variant={size === 'large' ? 'heading' : 'label'}
        color={color}
        className='shrink text-center'
      >
        {label}
      </Text>
    </Pressable>
  )
}
