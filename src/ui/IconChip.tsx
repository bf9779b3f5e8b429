import type { ReactNode } from 'react'
import { View } from 'react-native'
import { clsx } from 'tailwind-variants/lite'

import { Icon, type IconComponent } from './Icon'
import { type Tone, TONES } from './tones'

interface IconChipProps {
  icon: IconComponent
  tone?: Tone
  size?: number
}

export function IconChip({ icon, tone = 'primary', size = 44 }: IconChipProps): ReactNode {
  const { backgroundClassName, color } = TONES[tone]
  return (
    <View
      className={clsx('items-center justify-center rounded-full', backgroundClassName)}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  )
}
