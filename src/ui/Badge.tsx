import type { ReactNode } from 'react'
import { View } from 'react-native'
import { tv } from 'tailwind-variants/lite'

import type { ColorName } from '@/theme/colors'

import { Text } from './Text'

const LABEL_COLORS = {
  neutral: 'muted',
  primary: 'primary',
  warning: 'on-badge-warning',
  danger: 'white',
} satisfies Record<string, ColorName>

const getClassName = tv({
  base: 'rounded-xl px-2.5 py-[3px]',
  variants: {
    tone: {
      neutral: 'bg-fill',
      primary: 'bg-primary-subtle',
      warning: 'bg-badge-warning',
      danger: 'bg-badge-danger',
    },
  },
})

interface BadgeProps {
  label: string
  tone?: keyof typeof LABEL_COLORS
  className?: string
}

export function Badge({ label, tone = 'neutral', className }: BadgeProps): ReactNode {
  return (
    <View className={getClassName({ tone, className })}>
      <Text variant='badge' color={LABEL_COLORS[tone]}>
        {label}
      </Text>
    </View>
  )
}
