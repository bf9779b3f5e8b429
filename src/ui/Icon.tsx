import type { Icon as PhosphorIcon, IconWeight } from 'phosphor-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { ColorName } from '@/theme/colors'
import { usePalette } from '@/theme/ThemeScope'

export type IconComponent = PhosphorIcon

interface IconProps {
  icon: IconComponent
  color?: ColorName
  size?: number
  weight?: IconWeight
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 22,
  weight = 'regular',
}: IconProps): ReactNode {
  const palette = usePalette()
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} weight={weight} />
    </View>
  )
}
