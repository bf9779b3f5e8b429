import type { ComponentType, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, { FadeInDown } from 'react-native-reanimated'

import { MAX_COMPACT_FONT_SCALE } from '@/theme/typography'
import { Text } from '@/ui/Text'
import { useLayoutSize } from '@/ui/use-layout-size'

import type { SceneName } from '../ad-timeline'
import { ARTWORK_SIZE } from '../artwork/artwork-styles'
import { BrandArtwork } from '../artwork/BrandArtwork'
import { DocumentsArtwork } from '../artwork/DocumentsArtwork'
import { LockArtwork } from '../artwork/LockArtwork'
import { PdfArtwork } from '../artwork/PdfArtwork'
import { RemindersArtwork } from '../artwork/RemindersArtwork'
import { Sprite } from '../artwork/Sprite'

const ARTWORKS: Record<SceneName, ComponentType> = {
  documents: DocumentsArtwork,
  reminders: RemindersArtwork,
  lock: LockArtwork,
  pdf: PdfArtwork,
  brand: BrandArtwork,
}

const BACKDROP_CIRCLE_SCALES = [0.86, 1.18, 1.5]

/** Plays once after mounting, so the parent sets `name` as its key. */
export function AdScene({ name }: { name: SceneName }): ReactNode {
  const { t } = useTranslation()
  const [size, handleLayout] = useLayoutSize()
  const scale = size && Math.min(size.width, size.height) / ARTWORK_SIZE
  const Artwork = ARTWORKS[name]

  return (
    <View className='flex-1 gap-5 px-5 py-4' style={{ pointerEvents: 'none' }}>
      <View aria-hidden onLayout={handleLayout} className='flex-1 items-center justify-center'>
        {scale !== null && (
          <View
            className='absolute'
            style={{ width: ARTWORK_SIZE, height: ARTWORK_SIZE, transform: [{ scale }] }}
          >
            {BACKDROP_CIRCLE_SCALES.map(circleScale => (
              <Sprite
                key={circleScale}
                from={{ scale: circleScale * 0.7 }}
                to={{ scale: circleScale }}
                durationMs={2800}
              >
                <View className='h-full w-full rounded-full bg-white/5' />
              </Sprite>
            ))}
            <Artwork />
          </View>
        )}
      </View>
      <Animated.View entering={FadeInDown}>
        <Text
          role='heading'
          variant='display'
          color='white'
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className='text-center'
        >
          {t(`ads.scenes.${name}.title`)}
        </Text>
        <Text
          color='primary-subtle'
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className='mt-2 min-h-11 max-w-[280px] self-center text-center'
        >
          {t(`ads.scenes.${name}.message`)}
        </Text>
      </Animated.View>
    </View>
  )
}
