import type { ReactNode } from 'react'
import { View } from 'react-native'

import { FEATURE_ICONS } from '@/pages/paywall/feature-icons'
import { Icon } from '@/ui/Icon'

import { SHADOW_STYLE } from './artwork-styles'
import { CardDrawing } from './CardDrawing'
import { Sprite } from './Sprite'

export function LockArtwork(): ReactNode {
  return (
    <>
      <Sprite from={{ x: -130, degrees: -30 }} to={{ x: -62, y: 22, degrees: -13 }}>
        <CardDrawing width={176} />
      </Sprite>
      <Sprite from={{ x: 130, degrees: 30 }} to={{ x: 62, y: 22, degrees: 13 }} delayMs={120}>
        <CardDrawing width={176} backgroundColor='success-subtle' color='success' />
      </Sprite>
      <Sprite from={{ y: -104 }} to={{ y: -58 }} delayMs={950} durationMs={900}>
        <View className='h-[140px] w-[112px] rounded-[56px] border-[17px] border-border' />
      </Sprite>
      <Sprite from={{ scale: 0.4 }} to={{ y: 44 }} delayMs={550}>
        <View
          className='h-[144px] w-[164px] rounded-[36px] bg-badge-warning'
          style={SHADOW_STYLE}
        />
      </Sprite>
      <Sprite from={{ scale: 1.7 }} to={{ y: 44 }} delayMs={1400}>
        <Icon icon={FEATURE_ICONS.lock} color='on-badge-warning' size={96} />
      </Sprite>
    </>
  )
}
