import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon, type IconComponent } from '@/ui/Icon'

import { SHADOW_STYLE } from './artwork-styles'

const ICON_SCALE = 0.56

export function IconDisc({ icon, size }: { icon: IconComponent; size: number }): ReactNode {
  return (
    <View
      className='items-center justify-center rounded-full bg-badge-warning'
      style={[SHADOW_STYLE, { width: size, height: size }]}
    >
      <Icon icon={icon} color='on-badge-warning' size={size * ICON_SCALE} weight='bold' />
    </View>
  )
}
