import type { ReactNode } from 'react'
import { View } from 'react-native'

import { PRO_FEATURES } from '@/domain/pro-features'
import { FEATURE_ICONS } from '@/pages/paywall/feature-icons'
import { AppIcon } from '@/ui/AppIcon'

import { SHADOW_STYLE } from './artwork-styles'
import { IconDisc } from './IconDisc'
import { Sprite } from './Sprite'

const FEATURE_POSITIONS = {
  documents: { x: -112, y: -82 },
  reminders: { x: 82, y: -112 },
  lock: { x: 112, y: 82 },
  pdf: { x: -82, y: 112 },
}

export function BrandArtwork(): ReactNode {
  return (
    <>
      {PRO_FEATURES.map((feature, index) => (
        <Sprite
          key={feature}
          from={{ x: 0, y: 0, scale: 0.4 }}
          to={FEATURE_POSITIONS[feature]}
          delayMs={500 + index * 220}
        >
          <IconDisc icon={FEATURE_ICONS[feature]} size={60} />
        </Sprite>
      ))}
      <Sprite from={{ scale: 0.3, degrees: -20 }} durationMs={900}>
        <View className='rounded-[35px] bg-white p-1.5' style={SHADOW_STYLE}>
          <AppIcon size={128} />
        </View>
      </Sprite>
    </>
  )
}
