import type { ReactNode } from 'react'
import { View } from 'react-native'

import { FEATURE_ICONS } from '@/pages/paywall/feature-icons'
import { Icon } from '@/ui/Icon'

import { SHADOW_STYLE } from './artwork-styles'
import { CardDrawing } from './CardDrawing'
import { Sprite } from './Sprite'

/** From back to front. */
const CARDS = [
  { backgroundColor: 'badge-danger', color: 'white', y: -84, degrees: -5 },
  { backgroundColor: 'success-subtle', color: 'success', y: -54, degrees: 4 },
  { backgroundColor: 'badge-warning', color: 'on-badge-warning', y: -22, degrees: -3 },
  { backgroundColor: 'success', color: 'white', y: 10, degrees: 2 },
  { backgroundColor: 'white', color: 'brand', y: 44, degrees: -1 },
] as const

export function DocumentsArtwork(): ReactNode {
  return (
    <>
      {CARDS.map(({ y, degrees, ...colors }, index) => (
        <Sprite
          key={y}
          from={{ x: degrees * 30, y: y - 110, degrees: degrees * 6 }}
          to={{ y, degrees }}
          delayMs={200 + index * 300}
        >
          <CardDrawing width={196 + index * 8} {...colors} />
        </Sprite>
      ))}
      <Sprite from={{ y: 140 }} to={{ y: 100 }}>
        <View
          className='h-[108px] w-[264px] rounded-b-[36px] rounded-t-2xl bg-foreground p-2'
          style={SHADOW_STYLE}
        >
          <View className='flex-1 items-center justify-center rounded-b-[28px] rounded-t-lg border border-dashed border-white/30'>
            <Icon icon={FEATURE_ICONS.documents} color='white' size={56} weight='bold' />
          </View>
        </View>
      </Sprite>
    </>
  )
}
