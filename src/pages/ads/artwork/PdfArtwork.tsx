import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FEATURE_ICONS } from '@/pages/paywall/feature-icons'
import { Text } from '@/ui/Text'

import { SHADOW_STYLE } from './artwork-styles'
import { CardDrawing } from './CardDrawing'
import { IconDisc } from './IconDisc'
import { Sprite } from './Sprite'

export function PdfArtwork(): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Sprite from={{ y: 70, degrees: 6 }} to={{ degrees: -4 }}>
        <View className='h-[288px] w-[210px] rounded-xl bg-white' style={SHADOW_STYLE} />
        <Sprite from={{ x: -150, degrees: -24 }} to={{ y: -62 }} delayMs={350}>
          <CardDrawing width={164} backgroundColor='primary-subtle' />
        </Sprite>
        <Sprite from={{ x: 150, degrees: 24 }} to={{ y: 62 }} delayMs={600}>
          <CardDrawing width={164} backgroundColor='primary-subtle' />
        </Sprite>
      </Sprite>
      <Sprite from={{ scale: 2.6 }} to={{ degrees: -18 }} delayMs={1250} durationMs={400}>
        <View className='rounded-xl border-4 border-badge-danger bg-white px-5 py-1'>
          <Text variant='display' color='badge-danger' allowFontScaling={false}>
            {t('ads.artwork.stamp')}
          </Text>
        </View>
      </Sprite>
      <Sprite from={{ scale: 0.3, degrees: -40 }} to={{ x: 108, y: 112 }} delayMs={1700}>
        <IconDisc icon={FEATURE_ICONS.pdf} size={76} />
      </Sprite>
    </>
  )
}
